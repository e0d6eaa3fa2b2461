import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { ERROR_CATALOGUE } from "../src/errors/index.js";

test("every error has a status and both wordings", () => {
  const incomplete = Object.entries(ERROR_CATALOGUE).filter(
    ([, { status, en, tr }]) => !(status && en && tr),
  );

  expect(incomplete).toEqual([]);
});

test("no two parts of the catalogue use one code", async () => {
  const folder = new URL("../src/errors/", import.meta.url);
  const files = readdirSync(folder).filter((file) => file !== "index.js");
  const modules = await Promise.all(files.map((file) => import(new URL(file, folder).href)));

  const codes = modules.flatMap((part) => [...new Set(Object.values(part).flatMap(Object.keys))]);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
