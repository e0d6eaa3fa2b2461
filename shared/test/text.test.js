import { expect, test } from "vitest";
import { compareNames, matchesSearch, nameKey, tidyLine } from "../src/text.js";

test.each([
  ["9-A", "9/a"],
  ["9A", "9 / A"],
  ["FİZİK", "fizik"],
  ["FIZIK", "Fizik"],
])("%s and %s are one name", (a, b) => {
  expect(nameKey(a)).toBe(nameKey(b));
});

test.each([
  ["10/I", "10/İ"],
  ["9/C", "9/Ç"],
  ["1-11", "11-1"],
])("%s and %s are different names", (a, b) => {
  expect(nameKey(a)).not.toBe(nameKey(b));
});

test("a line is stored composed, with single spaces and no control characters", () => {
  expect(tidyLine("  Ays\u0327e \t Demir\u0000\n")).toBe("Ayşe Demir");
});

test("a search typed without Turkish letters finds them", () => {
  expect(matchesSearch("ÇAĞLA IŞIK", "isik cag")).toBe(true);
});

test("classes sort by number, then by the Turkish alphabet", () => {
  expect(["10/İ", "10/I", "9/D", "9/Ç"].sort(compareNames)).toEqual(["9/Ç", "9/D", "10/I", "10/İ"]);
});
