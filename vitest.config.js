import { defineConfig } from "vitest/config";

const project = (name, options) => ({
  test: { name, testTimeout: 60_000, hookTimeout: 60_000, ...options },
});

const API_TESTS = "backend/test/api/**/*.test.js";
const setupFiles = ["backend/test/support/setup.js"];

export default defineConfig({
  test: {
    projects: [
      project("unit", {
        include: [
          "{shared,board}/test/**/*.test.js",
          "{backend,dev,mobile}/test/unit/**/*.test.js",
        ],
        exclude: ["board/test/x11/**"],
      }),
      project("postgres", {
        include: [API_TESTS, "backend/test/postgres/**/*.test.js"],
        globalSetup: "backend/test/support/template-database.js",
        provide: { store: "postgres" },
        setupFiles,
      }),
      project("memory", { include: [API_TESTS], provide: { store: "memory" }, setupFiles }),
      project("browser", {
        include: ["dev/test/browser/**/*.test.js"],
        testTimeout: 180_000,
        hookTimeout: 180_000,
      }),
    ],
  },
});
