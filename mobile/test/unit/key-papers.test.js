import { expect, test } from "vitest";
import { editsOver, papersToEdit, successorOf } from "../../src/services/key-papers.js";
import { lettersOf, questionsOf } from "../support/key-questions.js";

const keyOf = (text) => ({ name: "", classIds: [], questions: questionsOf(text) });

test("classes without a key get an empty paper of their own", () => {
  const papers = papersToEdit({ classIds: ["9A", "10A"] }, [{ id: "first", classIds: ["9A"] }]);

  expect(papers[1]).toMatchObject({ classIds: ["10A"], questions: [] });
});

test("a deleted paper's edits go to what its classes now sit, and not to another's paper", () => {
  const papers = [{ id: "first", classIds: ["9A"] }, { classIds: ["10A"] }];

  expect(successorOf({ id: "deleted", classIds: ["10A"] }, papers)).toBe(papers[1]);
});

test("edits kept over a newer key leave a colleague's other questions alone", () => {
  const kept = editsOver(keyOf("ACC"), { base: keyOf("AAA"), edits: keyOf("BBA") });

  expect(lettersOf(kept.questions)).toBe("BBC");
});
