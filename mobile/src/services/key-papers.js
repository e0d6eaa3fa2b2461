import { coversClass, isForAllClasses, paperForClass } from "@chalkbell/shared/papers.js";
import { isEqual, mapValues, pick } from "es-toolkit";

export const editableFields = (key) => pick(key, ["name", "classIds", "questions"]);

export const classesSitting = (paper, exam) =>
  isForAllClasses(paper) ? exam.classIds : paper.classIds;

export const classesWithoutPaper = (exam, papers) =>
  exam.classIds.filter((classId) => !paperForClass(papers, classId));

/** The saved papers, then an empty one with no id if some of the exam's classes have none. */
export function papersToEdit(exam, papers) {
  const rest = classesWithoutPaper(exam, papers);
  if (papers.length > 0 && rest.length === 0) return papers;
  const classIds = papers.length > 0 ? rest : [];
  return [
    ...papers,
    { examId: exam.id, name: "", classIds, questions: [], outcomes: [], resultCount: 0 },
  ];
}

/** What `paper` has become. If a colleague created or deleted it, that is what its classes sit now. */
export const successorOf = (paper, papers) =>
  papers.find((other) => other.id === paper.id) ??
  papers.find((other) => paper.classIds.some((classId) => coversClass(other, classId))) ??
  papers[0];

/**
 * Lays the edits made since `base` over a colleague's newer key, question by question. If either
 * added or removed questions, the numbers no longer match, and the edited questions stand whole.
 */
export function editsOver(newer, { base, edits }) {
  const settle = (mine, before, theirs) => (isEqual(mine, before) ? theirs : mine);
  const merged = mapValues(edits, (value, field) => settle(value, base[field], newer[field]));
  if ([edits, newer].some((key) => key.questions.length !== base.questions.length)) return merged;

  const questions = edits.questions.map((question, index) =>
    settle(question, base.questions[index], newer.questions[index]),
  );
  return { ...merged, questions };
}
