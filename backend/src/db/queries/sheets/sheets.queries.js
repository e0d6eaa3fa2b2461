import { recordQueries } from "../../record-driver.js";

export const SHEET = {
  table: "sheets",
  fields: ["code", "examId", "studentId", "paperId", "layoutVersion", "pattern"],
  sortBy: ["code"],
};

export const sheetQueries = (scope) => recordQueries(scope, SHEET);
