import { matchingSittings, SESSIONS } from "./conditions.js";

// One row for each exam and student, however many of its sessions they missed.
const missing = (filter) => `(
  SELECT DISTINCT ON (exam_id, student_id)
    student_id, class_id, attendance IS NOT DISTINCT FROM 'present' AS awaiting
  FROM roster_entries AS entry JOIN ${SESSIONS} USING (institution_id, session_id)
  WHERE ${matchingSittings(filter)} AND NOT cancelled AND ends_at <= :now AND marked IS NOT TRUE
    AND NOT EXISTS (
      SELECT FROM results
      WHERE (institution_id, exam_id, student_id)
        = (:institutionId, session.exam_id, entry.student_id)
    )
  ORDER BY exam_id, student_id, awaiting DESC, start
) AS missing`;

/** Students of sessions finished by `now` who have no result. Those `awaiting` were present. */
export const missingQueries = ({ sql }) => ({
  missingStudents: async (filter, now) =>
    sql(`SELECT * FROM ${missing(filter)}`, { ...filter, now }),

  missingCounts: async (filter, now) =>
    sql(
      `SELECT class_id, count(*) FILTER (WHERE NOT awaiting) AS absent_count,
         count(*) FILTER (WHERE awaiting) AS awaiting_count
       FROM ${missing(filter)} GROUP BY class_id`,
      { ...filter, now },
    ),
});
