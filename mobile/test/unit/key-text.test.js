import { expect, test } from "vitest";
import { withAnswers, withCount, withQuestion } from "../../src/services/key-edits.js";
import { readKeyText } from "../../src/services/key-text.js";
import { each, lettersOf, NEW_KEY, questionsOf } from "../support/key-questions.js";

test.each([
  "ABDCE",
  "abdce",
  " a b d c e\n",
  "ABD CE",
  "ABD\r\nCE",
  "A, B, D, C, E.",
  "A-B-D-C-E",
  "A\tB\tD\tC\tE",
  "A\nB\nD\nC\nE",
  "A\n\nB\n\nD\n\nC\n\nE",
  "\uFEFFAB\u200BD\u00A0CE",
  "1-A 2-B 3-D 4-C 5-E",
  "1. a\n2. b\n3. d\n4. c\n5. e",
  "1)A, 2)B, 3)D, 4)C, 5)E",
  "01 – A 02 – B 03 – D 04 – C 05 – E",
  "1A2B3D4C5E",
  '"1";"A"\n"2";"B"\n"3";"D"\n"4";"C"\n"5";"E"',
  "1\tA\t4\tC\n2\tB\t5\tE\n3\tD",
  "1\t2\t3\nA\tB\tD\n4\t5\nC\tE",
  "9-A 1. Dönem 2. Yazılı\n\nSoru\tCevap\n1\tA\n2\tB\n3\tD\n4\tC\n5\tE",
])("%j reads as ABDCE", (text) => {
  expect(lettersOf(questionsOf(text))).toBe("ABDCE");
});

test.each([
  ["", "empty"],
  ["ABXDE", "foreign"],
  ["ABÇDE", "foreign"],
  ["AB*DE", "foreign"],
  ["1-A/B 2-C", "foreign"],
  ["A grubu\nABDCE", "foreign"],
  ["1-A 2-iptal\n3-B", "foreign"],
  ["AB-DE", "gap"],
  ["A B - D", "gap"],
  ["-A-B", "gap"],
  ["A\n-\nC", "gap"],
  ["A,,C", "gap"],
  ["A\t\tC", "gap"],
  ["\tB\tC", "gap"],
  ["A\tB\t\nD\tE\tA", "gap"],
  ["AB-\nDE", "gap"],
  ["A\nB\n\nD", "gap"],
  ["A BC D", "joined"],
  ["1-AB 2-C", "unpaired"],
  ["1- 2-BC 3-D", "unpaired"],
  ["1-\n2-BC", "unpaired"],
  ["1-5\nAB", "unpaired"],
  ["A1 B2", "unpaired"],
  ["1 2 3\nA B", "unpaired"],
  ["1-A 2-B 1-C", "repeated"],
  ["0-A", "outside"],
  ["121-A", "outside"],
])("%j is refused as %s", (text, reason) => {
  expect(readKeyText(text, NEW_KEY).problem).toMatchObject({ reason });
});

test("a refusal names the bad answer and not the title above it", () => {
  expect(readKeyText("Soru Cevap\n1 F\n2 B", NEW_KEY).problem.text).toBe("F");
});

test("more than 120 letters are refused", () => {
  expect(readKeyText("A".repeat(121), NEW_KEY).problem).toEqual({ reason: "outside" });
});

test("numbered answers leave the other questions as they are", () => {
  const questions = questionsOf("AAAA");
  const { answers } = readKeyText("2-B 6-C", { ...NEW_KEY, questions });

  expect(lettersOf(withAnswers(questions, answers))).toBe("ABAA-C");
});

test("letters start at the given question and skip written ones", () => {
  const questions = withQuestion(questionsOf("AAAA"), 3, { kind: "written" });

  expect(each(readKeyText("BC", { ...NEW_KEY, questions }, 2).answers, "no")).toEqual([2, 4]);
});

test("a letter for a written question is refused", () => {
  const key = { ...NEW_KEY, questions: withCount([], 2, "written") };

  expect(readKeyText("2-A", key).problem).toEqual({ reason: "written", no: 2 });
});

test("a key with results cannot grow", () => {
  const key = { questions: questionsOf("AB"), resultCount: 1 };

  expect(readKeyText("ABC", key).problem).toEqual({ reason: "fixed", no: 3 });
});
