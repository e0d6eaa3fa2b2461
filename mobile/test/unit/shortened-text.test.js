import { describe, expect, test } from "vitest";
import { listOfNames } from "../../src/components/name-list.js";
import { openingWords } from "../../src/components/outcome-text.js";
import { wordingFor } from "../../src/i18n/index.js";

const { say } = wordingFor("en", "UTC");

describe("a list of names", () => {
  test("is whole when it just fits", () => {
    expect(listOfNames(["9A", "9B", "9C"], say, 10)).toBe("9A, 9B, 9C");
  });

  test("counts the names that do not fit", () => {
    expect(listOfNames(["9A", "9B", "9C", "9D"], say, 9)).toBe("9A, 9B and 2 more");
  });

  test("keeps its first name, however long", () => {
    expect(listOfNames(["Conference Hall", "A101"], say, 5)).toBe("Conference Hall and 1 more");
  });
});

describe("an outcome in a list", () => {
  test("is whole when it is short", () => {
    expect(openingWords("Solves inequalities")).toBe("Solves inequalities");
  });

  test("is cut after a whole word when it is long", () => {
    expect(openingWords("eşitsizlik ".repeat(40))).toBe(`${"eşitsizlik ".repeat(18).trim()}…`);
  });
});
