import { ANSWER_KEY } from "@chalkbell/backend/db/queries/marking/answer-keys.queries.js";
import { EARLIER_RESULT } from "@chalkbell/backend/db/queries/marking/earlier-results.queries.js";
import { RESULT } from "@chalkbell/backend/db/queries/marking/results.queries.js";
import { sumBy } from "es-toolkit";
import { rosterKey } from "./exams.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

const userName = (tables, field) => (row) => tables.peek("users").get(row[field]).displayName;

const answerKeyTable = (tables) =>
  memoryRecords(tables, ANSWER_KEY, {
    references: [
      refersTo("exams", "examId", "cascade"),
      refersTo("classes", "classIds"),
      refersTo("subjects", "subjectIds"),
      refersTo("outcomes", "outcomeIds"),
    ],
    computed: {
      resultCount: (paper) =>
        sumBy([...tables.peek("tallies").values()], (tally) =>
          tally.paperId === paper.id ? tally.resultCount : 0,
        ),
    },
  });

function resultTable(tables) {
  const entriesOf = (studentId, sessionIds) =>
    sessionIds.flatMap(
      (sessionId) => tables.peek("rosterEntries").get(rosterKey({ sessionId, studentId })) ?? [],
    );

  function isWithin(row, { classIds, sessionIds, examIds }) {
    if (classIds.includes(row.classId)) return true;
    const liveIds = [...tables.peek("sessions").values()]
      .filter((session) => session.examId === row.examId && !session.cancelled)
      .map((session) => session.id);
    const entries = entriesOf(row.studentId, liveIds);
    if (entries.length === 0) return examIds.includes(row.examId);
    return entries.some((entry) => sessionIds.includes(entry.sessionId));
  }

  return memoryRecords(tables, RESULT, {
    references: [
      refersTo("exams", "examId", "cascade"),
      refersTo("students", "studentId"),
      refersTo("classes", "classId"),
      refersTo("answerKeys", "paperId"),
      refersTo("rosterEntries", rosterKey),
      refersTo("users", "enteredBy"),
    ],
    filters: { within: (reach) => (row) => isWithin(row, reach) },
    computed: {
      fullName: (row) => tables.peek("students").get(row.studentId).fullName,
      number: (row) => tables.peek("students").get(row.studentId).number,
      className: (row) => tables.peek("classes").get(row.classId).name,
      enteredByName: userName(tables, "enteredBy"),
    },
  });
}

const earlierResultTable = (tables) =>
  memoryRecords(tables, EARLIER_RESULT, {
    references: [
      refersTo("exams", "examId", "cascade"),
      refersTo("students", "studentId", "cascade"),
      refersTo("users", "enteredBy"),
      refersTo("users", "changedBy"),
    ],
    computed: {
      enteredByName: userName(tables, "enteredBy"),
      changedByName: userName(tables, "changedBy"),
    },
  });

function tallyTable(tables) {
  const table = tables.open("tallies", {
    keyOf: ({ examId, classId }) => `${examId} ${classId}`,
    references: [refersTo("exams", "examId", "cascade")],
  });

  return {
    async replace(examId, classIds, tallies) {
      table.removeWhere((tally) => tally.examId === examId && classIds.includes(tally.classId));
      tallies.forEach((tally) => table.put({ ...tally, examId }));
    },
  };
}

export const markingTables = (tables) => ({
  answerKeys: answerKeyTable(tables),
  results: resultTable(tables),
  earlierResults: earlierResultTable(tables),
  tallies: tallyTable(tables),
});
