/** Where a queued photo stands: "unread", "read" and awaiting a check, or "refused". */
export function stageOf(photo) {
  if (photo.problem) return "refused";
  return photo.reading ? "read" : "unread";
}

/** Whether the fault is in the picture, so that another of the same sheet may be read. */
export const needsRetake = ({ problem }) => /^photo_/.test(problem?.code);

/** Whether the fault is in the picture or the sheet, so that reading it again cannot help. */
export const isUseless = ({ problem }) => /^(photo|sheet)_/.test(problem?.code);

/** A reading is of no use if its key has been deleted or given other questions since. */
export function checkedAgainst(paperOf, photo) {
  if (!photo.reading) return photo;
  const { paperId, answers, studentId } = photo.reading;
  if (paperOf[paperId]?.questions.length === answers.length) return photo;
  const problem = { code: "sheet_out_of_date", details: { studentId } };
  return { ...photo, reading: null, problem };
}
