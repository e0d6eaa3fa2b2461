import { LAYOUT_FIELDS, SEAT_FIELDS } from "@chalkbell/backend/db/queries/seating/seats.queries.js";
import { pick, sortBy } from "es-toolkit";
import { rosterKey } from "./exams.js";
import { refersTo } from "./tables.js";

const layoutKey = ({ sessionId, roomId }) => `${sessionId} ${roomId}`;
const inSessions = (sessionIds) => (row) => sessionIds.includes(row.sessionId);

export function seatTable(tables) {
  const layouts = tables.open("seatingLayouts", {
    keyOf: layoutKey,
    references: [
      refersTo("sessions", "sessionId", "cascade"),
      refersTo("rooms", "roomId", "cascade"),
    ],
  });
  const seats = tables.open("seats", {
    keyOf: rosterKey,
    references: [
      refersTo("rosterEntries", rosterKey, "cascade"),
      refersTo("seatingLayouts", layoutKey, "cascade"),
    ],
  });

  return {
    forSessions: async (sessionIds) =>
      sortBy(seats.where(inSessions(sessionIds)), ["row", "col"]).map((seat) =>
        pick(seat, SEAT_FIELDS),
      ),

    layoutsForSessions: async (sessionIds) =>
      layouts.where(inSessions(sessionIds)).map((layout) => pick(layout, LAYOUT_FIELDS)),

    async replacePlans(sessionIds, plans) {
      layouts.removeWhere(inSessions(sessionIds));
      plans.layouts.forEach(layouts.put);
      plans.seats.forEach(seats.put);
    },
  };
}
