import { invert, isEqual, pick } from "es-toolkit";
import { randomText } from "../../auth/secrets.js";
import { NEWEST_LAYOUT_VERSION, sheetLayout } from "../../print/answer-sheets/layout.js";

// The most that the coarsest QR code holds while a quarter of it may be lost.
const CODE_LENGTH = 16;

const LETTER_OF_KIND = { choice: "c", written: "w" };
const KIND_OF_LETTER = invert(LETTER_OF_KIND);

/** What a sheet remembers of its paper. A change to anything else leaves the sheet good. */
const imprintOf = (paper) => ({
  paperId: paper.id,
  pattern: paper.questions.map((question) => LETTER_OF_KIND[question.kind]).join(""),
});

export const isPrintedFor = (sheet, paper) =>
  isEqual(pick(sheet, ["paperId", "pattern"]), imprintOf(paper));

export const layoutOfSheet = ({ layoutVersion, pattern }) =>
  sheetLayout({ layoutVersion, kinds: Array.from(pattern, (letter) => KIND_OF_LETTER[letter]) });

/** How many sheets would go out of date if the paper's questions changed. */
export const countPrintedSheets = ({ store }, paper) => store.sheets.count(imprintOf(paper));

/** The paper's sheet for each student. One who already has a sheet keeps its code. */
export async function issueSheets({ store }, paper, studentIds) {
  const edition = {
    ...imprintOf(paper),
    examId: paper.examId,
    layoutVersion: NEWEST_LAYOUT_VERSION,
  };
  const kept = await store.sheets.all({ ...edition, studentId: studentIds });
  const added = await store.sheets.insertMany(
    studentIds
      .filter((studentId) => !kept.some((sheet) => sheet.studentId === studentId))
      .map((studentId) => ({ ...edition, studentId, code: randomText(CODE_LENGTH).toUpperCase() })),
  );
  return [...kept, ...added];
}
