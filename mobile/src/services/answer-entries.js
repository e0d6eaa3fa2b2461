import { answerTo, BLANK, DOUBLE_MARK, isWritten } from "@chalkbell/shared/scoring.js";

// An entry is an answer while it is being edited. For a choice it is the letters marked, such as
// "B" or "BD", or "*" when the two letters are not known. For a written mark it is a number or null.

function entryFrom(question, answer = BLANK) {
  if (!isWritten(question)) return answer;
  return answer === BLANK ? null : Number(answer);
}

export function answerFrom(question, entry) {
  if (isWritten(question)) return entry === null ? BLANK : String(entry);
  return entry.length > 1 ? DOUBLE_MARK : entry;
}

/** With no result, or one that is a total alone, every entry is empty. */
export const entriesOfResult = (questions, result) =>
  questions.map((question) => entryFrom(question, answerTo(question, result?.answers ?? [])));

/** The reader leaves written questions blank, so their marks come from the `earlier` result. */
export function entriesOfReading(questions, { answers, doubts }, earlier) {
  const kept = entriesOfResult(questions, earlier);
  return questions.map((question) => {
    if (isWritten(question)) return answerTo(question, kept);
    const answer = answerTo(question, answers);
    const seen = doubts.find((doubt) => doubt.no === question.no)?.seen ?? [];
    return answer === DOUBLE_MARK && seen.length > 1 ? seen.join("") : answer;
  });
}

/** `[{ no, from, to }]`. A total alone has no answers to compare. */
export function changedAnswers(before, after) {
  if (before.length !== after.length) return [];
  return after
    .map((to, index) => ({ no: index + 1, from: before[index], to }))
    .filter(({ from, to }) => from !== to);
}
