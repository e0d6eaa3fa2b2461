import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { flattenObject, mapValues } from "es-toolkit";
import { expect, test } from "vitest";
import { en } from "../../src/i18n/en/index.js";
import { tr } from "../../src/i18n/tr/index.js";

const placeholders = (phrases) =>
  mapValues(flattenObject(phrases), (phrase) => new Set(String(phrase).match(/%\{\w+\}/g)));

function sourceOf(folder) {
  const root = path.join(import.meta.dirname, "../..", folder);
  const files = readdirSync(root, { recursive: true }).filter((file) => file.endsWith(".js"));
  return files.map((file) => readFileSync(path.join(root, file), "utf8")).join("\n");
}

test("every phrase is in both languages, with the same placeholders", () => {
  expect(placeholders(tr)).toEqual(placeholders(en));
});

test("every phrase that the code names exists", () => {
  const phrases = flattenObject(en);
  const keyPattern = new RegExp(
    `(?<!(?:useMay\\(|user, )")(?<=")(?:${Object.keys(en).join("|")})\\.[\\w.]+(?=")`,
    "g",
  );
  const named = (sourceOf("app") + sourceOf("src")).match(keyPattern);

  expect(named.filter((key) => !phrases[key] && !phrases[`${key}.other`])).toEqual([]);
});
