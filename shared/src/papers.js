import { isEqual } from "es-toolkit";

export const MAX_QUESTIONS = 120;

/** A paper that names no classes is for all of its exam's, also those that join it later. */
export const isForAllClasses = (paper) => paper.classIds.length === 0;

export const coversClass = (paper, classId) =>
  isForAllClasses(paper) || paper.classIds.includes(classId);

/** The one of an exam's papers that the class sits, or undefined. */
export const paperForClass = (papers, classId) =>
  papers.find((paper) => coversClass(paper, classId));

const layoutOf = (questions) => questions.map(({ no, kind }) => [no, kind]);

/** False once a question is added, removed or moved, or changes its kind. */
export const sameLayout = (before, after) => isEqual(layoutOf(before), layoutOf(after));
