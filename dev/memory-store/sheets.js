import { SHEET } from "@chalkbell/backend/db/queries/sheets/sheets.queries.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

export const sheetTable = (tables) =>
  memoryRecords(tables, SHEET, {
    references: [
      refersTo("exams", "examId", "cascade"),
      refersTo("students", "studentId", "cascade"),
    ],
  });
