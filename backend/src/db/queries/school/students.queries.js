import { foldForSearch } from "@chalkbell/shared/text.js";
import { recordQueries } from "../../record-driver.js";

export const STUDENT = {
  table: "students",
  fields: ["classId", "fullName", "number", "needsFrontSeat", "archived"],
  sortBy: ["fullName"],
  defaults: { needsFrontSeat: false, archived: false },
  derive: (student) => ({ searchText: foldForSearch(`${student.fullName} ${student.number}`) }),
};

const filters = {
  /** In one of the teacher's classes, or in a session that they supervise or mark. */
  knownTo: (query, teacherId) =>
    query.whereRaw(
      `(class_id IN (SELECT class_id FROM class_teachers WHERE teacher_id = :teacherId)
        OR id IN (
          SELECT student_id FROM roster_entries WHERE (institution_id, session_id) IN (
            SELECT institution_id, session_id FROM session_supervisors WHERE supervisor_id = :teacherId
            UNION SELECT institution_id, session_id FROM session_markers WHERE marker_id = :teacherId
          )
        ))`,
      { teacherId },
    ),
};

export const studentQueries = (scope) => ({
  ...recordQueries(scope, STUDENT, { filters }),

  /** Until it learns of a large import, the planner sorts the whole school for each page. */
  async refreshStatistics() {
    await scope.db.raw("ANALYZE (SKIP_LOCKED) students (institution_id, class_id, archived)");
  },
});
