import { expect, test } from "vitest";
import { dayWords } from "../../src/components/rules/day-words.js";
import { wordingFor } from "../../src/i18n/index.js";

test.each([
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[0, 5, 6], "Fri–Sun"],
  [[0, 6], "Sat, Sun"],
  [[1, 2, 4], "Mon, Tue, Thu"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
])("a rule's days %j read as %s", (days, words) => {
  expect(dayWords(days, wordingFor("en", "UTC"))).toBe(words);
});
