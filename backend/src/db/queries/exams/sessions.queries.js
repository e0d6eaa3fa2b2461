import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { recordQueries } from "../../record-driver.js";

const link = (table, member) => ({ table, owner: "sessionId", member });

export const SESSION = {
  table: "sessions",
  fields: [
    "examId",
    "start",
    "durationMin",
    "cancelled",
    "examMode",
    "studentCount",
    "seatingStatus",
    "seatingVersion",
  ],
  sortBy: ["start"],
  defaults: { studentCount: 0, seatingStatus: "none", seatingVersion: 0 },
  links: {
    roomIds: link("sessionRooms", "roomId"),
    classIds: link("sessionClasses", "classId"),
    supervisorIds: link("sessionSupervisors", "supervisorId"),
    markerIds: link("sessionMarkers", "markerId"),
    studentIds: link("sessionStudents", "studentId"),
  },
  derive: (session) => ({ endsAt: sessionEnd(session) }),
};

const filters = {
  startsFrom: (query, instant) => query.where("start", ">=", instant),
  startsAfter: (query, instant) => query.where("start", ">", instant),
  startsBefore: (query, instant) => query.where("start", "<", instant),
  endsAfter: (query, instant) => query.where("endsAt", ">", instant),
};

const computed = {
  examTitle: `(
    SELECT title FROM exams WHERE (institution_id, id) = (sessions.institution_id, sessions.exam_id)
  )`,
  duties: `ARRAY(
    SELECT json_build_object('supervisorId', supervisor_id, 'roomId', room_id)
    FROM session_duties JOIN session_supervisors USING (institution_id, session_id, supervisor_id)
    WHERE (institution_id, session_id) = (sessions.institution_id, sessions.id)
    ORDER BY position
  )`,
};

export const sessionQueries = (scope) => ({
  ...recordQueries(scope, SESSION, { filters, computed }),

  async replaceDuties(sessionId, duties) {
    await scope.from("sessionDuties").where({ sessionId }).delete();
    await scope.insertRows(
      "sessionDuties",
      duties.map((duty) => ({ ...duty, sessionId })),
    );
  },

  /** The database refuses a room, class or supervisor that another session holds at that time. */
  async replaceBookings(session) {
    await scope.from("bookings").where({ sessionId: session.id }).delete();
    if (session.cancelled) return;

    const during = `[${session.start},${sessionEnd(session)})`;
    const held = [...session.roomIds, ...session.classIds, ...session.supervisorIds];
    await scope.insertRows(
      "bookings",
      held.map((heldId) => ({ sessionId: session.id, heldId, during })),
    );
  },
});
