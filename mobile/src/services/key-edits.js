import { isWritten, toPoints, toUnits } from "@chalkbell/shared/scoring.js";
import { omitBy, range, without } from "es-toolkit";

// Each edit takes a key's questions and gives new ones. Those that it leaves alone stay the same
// objects, so that their rows are not drawn again.

const USUAL_TOTAL = 100;

/** For a field that a range edit leaves as it is. */
export const UNCHANGED = "unchanged";

export const isUnanswered = (question) => !isWritten(question) && !question.correct;

export const acceptedLetters = ({ correct, alsoCorrect }) =>
  correct ? [correct, ...alsoCorrect].sort() : [];

export const withQuestion = (questions, no, fields) =>
  questions.map((question) => (question.no === no ? { ...question, ...fields } : question));

/** Makes a question accept just these letters. Its first answer stays first. */
export const withLetters = (questions, no, letters) =>
  questions.map((question) => {
    if (question.no !== no) return question;
    const correct = letters.includes(question.correct) ? question.correct : (letters[0] ?? null);
    return { ...question, correct, alsoCorrect: without(letters, correct).sort() };
  });

export const withoutQuestion = (questions, no) =>
  questions
    .filter((question) => question.no !== no)
    .map((question) => (question.no > no ? { ...question, no: question.no - 1 } : question));

/** The first of `sharers` take what does not divide, so that the total is exact. */
function withSharedPoints(questions, sharers, total) {
  // Written marks are typed by hand, and nobody marks out of 16.6667.
  const staysWhole = sharers.every(isWritten) && Number.isInteger(total) && total >= sharers.length;
  const unitsPerStep = staysWhole ? toUnits(1) : 1;
  const steps = toUnits(total) / unitsPerStep;

  return questions.map((question) => {
    const place = sharers.indexOf(question);
    if (place < 0) return question;
    const share = Math.floor(steps / sharers.length) + (place < steps % sharers.length ? 1 : 0);
    return { ...question, points: toPoints(share * unitsPerStep) };
  });
}

/** A key's first questions share 100 points. Later ones take the last one's points and subject. */
export function withCount(questions, count, kind = "choice") {
  if (count <= questions.length) return questions.slice(0, count);
  const { points, subjectId = null } = questions.at(-1) ?? {};
  const added = range(questions.length + 1, count + 1).map((no) => ({
    no,
    kind,
    correct: null,
    alsoCorrect: [],
    points,
    voided: false,
    subjectId,
    outcomeId: null,
  }));
  if (questions.length === 0) return withSharedPoints(added, added, USUAL_TOTAL);
  return [...questions, ...added];
}

/** Takes readKeyText's answers, and adds questions to reach the last of them. */
export function withAnswers(questions, answers) {
  const letters = new Map(answers.map(({ no, letter }) => [no, letter]));
  return withCount(questions, Math.max(questions.length, ...letters.keys())).map((question) => {
    const correct = letters.get(question.no) ?? question.correct;
    return correct === question.correct ? question : { ...question, correct, alsoCorrect: [] };
  });
}

/** `points` is for "each" question or their "total", as `pointsFor` says. Null leaves them alone. */
export function withRange(questions, { from, to, points, pointsFor, ...fields }) {
  const isInRange = ({ no }) => from <= no && no <= to;
  const changes = omitBy(fields, (value) => value === UNCHANGED);
  if (points !== null && pointsFor === "each") changes.points = points;

  const changed = questions.map((question) => {
    if (!isInRange(question)) return question;
    const leavesSubject = "subjectId" in changes && changes.subjectId !== question.subjectId;
    return { ...question, ...(leavesSubject && { outcomeId: null }), ...changes };
  });
  if (points === null || pointsFor === "each") return changed;

  const sharers = changed.filter((question) => isInRange(question) && !question.voided);
  return withSharedPoints(changed, sharers, points);
}

/** "4, 9–12" for these questions, which are in order. */
export function numberRuns(questions) {
  const numbers = questions.map((question) => question.no);
  const ends = numbers.filter((no) => !numbers.includes(no + 1));
  return numbers
    .filter((no) => !numbers.includes(no - 1))
    .map((start, index) => (start === ends[index] ? start : `${start}–${ends[index]}`))
    .join(", ");
}
