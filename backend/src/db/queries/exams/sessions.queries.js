import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { recordQueries } from "../../record-driver.js";
import { columnOf } from "../column-of.js";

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
  examTitle: columnOf("exams", "title", { owner: "sessions", key: "exam_id" }),
  duties: `ARRAY(
    SELECT json_build_object('supervisorId', supervisor_id, 'roomId', room_id)
    FROM session_duties JOIN session_supervisors USING (institution_id, session_id, supervisor_id)
    WHERE (institution_id, session_id) = (sessions.institution_id, sessions.id)
    ORDER BY position
  )`,
};

const dutyRows = ({ id, duties }) => duties.map((duty) => ({ ...duty, sessionId: id }));

function bookingRows(session) {
  if (session.cancelled) return [];
  const during = `[${session.start},${sessionEnd(session)})`;
  const held = [...session.roomIds, ...session.classIds, ...session.supervisorIds];
  return held.map((heldId) => ({ sessionId: session.id, heldId, during }));
}

export function sessionQueries(scope) {
  async function replaceRows(table, sessions, rowsOf) {
    const sessionIds = sessions.map((session) => session.id);
    await scope.from(table).whereIn("sessionId", sessionIds).delete();
    await scope.insertRows(table, sessions.flatMap(rowsOf));
  }

  return {
    ...recordQueries(scope, SESSION, { filters, computed }),

    replaceDuties: (sessions) => replaceRows("sessionDuties", sessions, dutyRows),

    /** The database refuses a room, class or supervisor that another session holds at that time. */
    replaceBookings: (sessions) => replaceRows("bookings", sessions, bookingRows),
  };
}
