import { recordQueries } from "../../record-driver.js";

export const LESSON = {
  table: "lessons",
  fields: ["teacherId", "classId", "subjectId", "roomId", "day", "startTime", "endTime"],
  sortBy: ["day", "startTime"],
  defaults: { roomId: null },
};

export const lessonQueries = (scope) => recordQueries(scope, LESSON);
