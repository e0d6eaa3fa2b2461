import { retally } from "@chalkbell/backend/services/marking/tallies.service.js";
import { BLANK, CHOICES, DOUBLE_MARK, isWritten, scoreOf } from "@chalkbell/shared/scoring.js";
import { clamp, memoize, uniq } from "es-toolkit";

/**
 * Gives `answersOf({ studentId, classId }, questions)`. Each student keeps their ability, each
 * outcome its difficulty and each class its weak spots from one exam to the next.
 */
export function madeUpExaminees(random) {
  // Bell-shaped, from -1.5 to 1.5.
  const wobble = () => random.fraction() + random.fraction() + random.fraction() - 1.5;
  const traitOf = memoize((_key) => wobble());

  function answer(question, standing) {
    const chance = 1 / (1 + Math.exp(-standing));
    if (isWritten(question)) {
      return String(Math.round(question.points * clamp(chance + wobble() / 3, 0, 1)));
    }
    if (random.fraction() < chance) return question.correct;
    const slip = random.fraction();
    if (slip < 0.01) return DOUBLE_MARK;
    return slip < 0.15 ? BLANK : random.pick(CHOICES);
  }

  const graspIn = memoize((_classId) =>
    memoize((outcomeId) => 0.5 * traitOf(outcomeId) + 0.7 * wobble()),
  );

  // A paper starts easy and gets harder.
  const easeOf = (question, questions) =>
    1.5 - (2 * question.no) / questions.length + traitOf(question);

  return ({ studentId, classId }, questions) =>
    questions.map((question) =>
      answer(
        question,
        2 * traitOf(studentId) + graspIn(classId)(question.outcomeId) + easeOf(question, questions),
      ),
    );
}

/** Saves many results at once. Each sheet is a roster entry with `answers`. */
export async function storeResults(school, paper, sheets, { enteredBy, updatedAt }) {
  const results = sheets.map((sheet) => ({
    ...sheet,
    examId: paper.examId,
    paperId: paper.id,
    score: scoreOf(paper.questions, sheet.answers),
    source: paper.questions.some(isWritten) ? "manual" : "scan",
    enteredBy,
    updatedAt,
  }));
  await school.store.results.insertMany(results);
  await retally(school, paper, uniq(sheets.map((sheet) => sheet.classId)));
}
