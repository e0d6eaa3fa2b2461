import { recordQueries } from "../../record-driver.js";
import { columnOf } from "../column-of.js";

export const RESULT = {
  table: "results",
  fields: [
    "examId",
    "studentId",
    "classId",
    "paperId",
    "sessionId",
    "answers",
    "score",
    "source",
    "needsReview",
    "enteredBy",
    "updatedAt",
    "writeDigests",
  ],
  sortBy: ["examId", "studentId"],
  defaults: { needsReview: false, writeDigests: [] },
};

const filters = {
  /** In one of these classes, on one of these rosters, or in one of these exams and on no roster. */
  within: (query, { classIds, sessionIds, examIds }) =>
    query.whereRaw(
      `(class_id = ANY(:classIds)
        OR (exam_id, student_id) IN (
          SELECT exam_id, student_id FROM roster_entries AS entry
          JOIN sessions ON (sessions.institution_id, id) = (entry.institution_id, session_id)
          WHERE id = ANY(:sessionIds)
        )
        OR exam_id = ANY(:examIds) AND NOT EXISTS (
          SELECT FROM roster_entries AS entry
          JOIN sessions ON (sessions.institution_id, id) = (entry.institution_id, session_id)
          WHERE (exam_id, student_id) = (results.exam_id, results.student_id) AND NOT cancelled
        ))`,
      { classIds, sessionIds, examIds },
    ),
};

const owner = "results";
const computed = {
  fullName: columnOf("students", "full_name", { owner, key: "student_id" }),
  number: columnOf("students", "number", { owner, key: "student_id" }),
  className: columnOf("classes", "name", { owner, key: "class_id" }),
  enteredByName: columnOf("users", "display_name", { owner, key: "entered_by" }),
};

export const resultQueries = (scope) => recordQueries(scope, RESULT, { filters, computed });
