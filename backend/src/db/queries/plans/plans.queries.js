import { recordQueries } from "../../record-driver.js";
import { columnOf } from "../column-of.js";

export const PLAN = {
  table: "plans",
  fields: [
    "teacherId",
    "classId",
    "subjectId",
    "date",
    "title",
    "objectives",
    "activities",
    "writeDigests",
  ],
  sortBy: ["date", "title"],
  defaults: { writeDigests: [] },
  links: { outcomeIds: { table: "planOutcomes", owner: "planId", member: "outcomeId" } },
};

const filters = {
  from: (query, date) => query.where("date", ">=", date),
  to: (query, date) => query.where("date", "<=", date),
};

const owner = "plans";
const computed = {
  teacherName: columnOf("users", "display_name", { owner, key: "teacher_id" }),
  className: columnOf("classes", "name", { owner, key: "class_id" }),
  subjectName: columnOf("subjects", "name", { owner, key: "subject_id" }),
};

export const planQueries = (scope) => recordQueries(scope, PLAN, { filters, computed });
