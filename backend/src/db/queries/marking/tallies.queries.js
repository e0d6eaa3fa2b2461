export const tallyQueries = ({ from, insertRows }) => ({
  /** Each tally is one class's sums, with those for each subject and outcome in `parts`. */
  async replace(examId, classIds, tallies) {
    await from("classTallies").where({ examId }).whereIn("classId", classIds).delete();
    await insertRows(
      "classTallies",
      tallies.map(({ parts, ...tally }) => ({ ...tally, examId })),
    );
    await insertRows(
      "outcomeTallies",
      tallies.flatMap(({ parts, classId }) => parts.map((part) => ({ ...part, examId, classId }))),
    );
  },
});
