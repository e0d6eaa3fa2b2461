import { totalPoints } from "@chalkbell/shared/scoring.js";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import {
  numberRuns,
  UNCHANGED,
  withCount,
  withLetters,
  withoutQuestion,
  withQuestion,
  withRange,
} from "../../src/services/key-edits.js";
import { each, questionsOf } from "../support/key-questions.js";

const FIRST_THREE = { from: 1, to: 3, points: null, pointsFor: "each", outcomeId: UNCHANGED };

test("a new key of any length is worth exactly 100", () => {
  const totals = range(1, 121).map((count) => totalPoints(withCount([], count)));

  expect(new Set(totals)).toEqual(new Set([100]));
});

test("a new written key is in whole points", () => {
  expect(each(withCount([], 3, "written"), "points")).toEqual([34, 33, 33]);
});

test("an added question is worth what the last one is", () => {
  expect(each(withCount(questionsOf("AB"), 3), "points")).toEqual([50, 50, 50]);
});

test("removing a question renumbers those after it", () => {
  expect(withoutQuestion(questionsOf("ABC"), 2)).toMatchObject([
    { no: 1, correct: "A" },
    { no: 2, correct: "C" },
  ]);
});

test("a further accepted answer does not displace the first", () => {
  const [question] = withLetters(questionsOf("C"), 1, ["A", "C"]);

  expect(question).toMatchObject({ correct: "C", alsoCorrect: ["A"] });
});

test("an answer leaves every other question the same object", () => {
  const before = questionsOf("ABC");

  const after = withLetters(before, 2, ["E"]);

  expect(after.map((question) => before.includes(question))).toEqual([true, false, true]);
});

test("a range's total is shared among its questions that count", () => {
  const questions = withQuestion(questionsOf("ABCD"), 2, { voided: true });

  const shared = withRange(questions, { ...FIRST_THREE, points: 30, pointsFor: "total" });

  expect(each(shared, "points")).toEqual([15, 25, 15, 25]);
});

test("a range's new subject clears only the outcomes of other subjects", () => {
  const questions = [
    { no: 1, subjectId: "maths", outcomeId: "sets" },
    { no: 2, subjectId: "physics", outcomeId: "force" },
  ];

  const changed = withRange(questions, { ...FIRST_THREE, subjectId: "maths" });

  expect(each(changed, "outcomeId")).toEqual(["sets", null]);
});

test("neighbouring numbers are worded as a run", () => {
  expect(numberRuns([4, 9, 10, 11].map((no) => ({ no })))).toBe("4, 9–11");
});
