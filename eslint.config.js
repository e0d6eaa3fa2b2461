import js from "@eslint/js";
import { importX } from "eslint-plugin-import-x";
import node from "eslint-plugin-n";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const WORKSPACES = ["mobile", "backend", "board", "shared", "dev"];
const PHONE_CODE = ["mobile/index.js", "mobile/app/**", "mobile/src/**"];
const REACT_CODE = [...PHONE_CODE, "mobile/test/**/*.js", "dev/preview/**/*.js"];

/** Shipped code imports only its own workspace and `shared`. Tests may import any. */
function oneWayImports(workspace) {
  const others = WORKSPACES.filter((name) => name !== workspace && name !== "shared");
  const pattern = {
    regex: `^(@chalkbell/|(\\.\\./)+)(${others.join("|")})/`,
    message: "Shipped code imports only its own workspace and shared.",
  };
  return {
    files: [`${workspace}/**/*.js`],
    ignores: [`${workspace}/test/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

const missingFromHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "supportedValuesOf" },
].map((entry) => ({ ...entry, message: "The phone's JavaScript engine may lack this." }));

export default [
  { ignores: ["**/dist/", "**/.expo/", "mobile/android/", "mobile/ios/", "dev/.state/"] },
  js.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: { "import-x/ignore": ["node_modules"] },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import-x/first": "error",
      "import-x/named": "error",
      "import-x/no-duplicates": "error",
    },
  },
  {
    ignores: [...REACT_CODE, "shared/src/**"],
    plugins: { n: node },
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { "n/no-missing-import": "error", "n/prefer-node-protocol": "error" },
  },
  { files: ["**/*.cjs"], languageOptions: { globals: globals.node } },
  {
    files: REACT_CODE,
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals["shared-node-browser"], require: "readonly", process: "readonly" },
    },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: [...PHONE_CODE, "shared/src/**"],
    rules: { "no-restricted-properties": ["error", ...missingFromHermes] },
  },
  {
    files: PHONE_CODE,
    ignores: ["mobile/src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]", message: "Take colours from the theme." },
      ],
    },
  },
  {
    files: ["mobile/test/**/*.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node, importInNode: "readonly" } },
  },
  { files: ["dev/preview/**/*.js"], languageOptions: { globals: globals.browser } },
  ...["mobile", "backend", "board", "shared"].map(oneWayImports),
];
