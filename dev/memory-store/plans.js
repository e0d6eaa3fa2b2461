import { PLAN } from "@chalkbell/backend/db/queries/plans/plans.queries.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

export const planTable = (tables) =>
  memoryRecords(tables, PLAN, {
    references: [
      refersTo("users", "teacherId"),
      refersTo("classes", "classId"),
      refersTo("subjects", "subjectId"),
      refersTo("outcomes", "outcomeIds"),
    ],
    filters: {
      from: (date) => (row) => row.date >= date,
      to: (date) => (row) => row.date <= date,
    },
    computed: {
      teacherName: (row) => tables.peek("users").get(row.teacherId).displayName,
      className: (row) => tables.peek("classes").get(row.classId).name,
      subjectName: (row) => tables.peek("subjects").get(row.subjectId).name,
    },
  });
