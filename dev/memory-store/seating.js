import { LAYOUT_FIELDS, SEAT_FIELDS } from "@chalkbell/backend/db/queries/seating/seats.queries.js";
import { pick, sortBy } from "es-toolkit";
import { rosterKey } from "./exams.js";
import { refersTo } from "./tables.js";

const layoutKey = ({ sessionId, roomId }) => `${sessionId} ${roomId}`;
const inSession = (sessionId) => (row) => row.sessionId === sessionId;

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
    async forSession(sessionId) {
      const roomOrder = (seat) =>
        tables.peek("sessions").get(sessionId).roomIds.indexOf(seat.roomId);
      const held = seats.where(inSession(sessionId)).filter((seat) => roomOrder(seat) >= 0);
      return sortBy(held, [roomOrder, "row", "col"]).map((seat) => pick(seat, SEAT_FIELDS));
    },

    layoutsForSession: async (sessionId) =>
      layouts.where(inSession(sessionId)).map((layout) => pick(layout, LAYOUT_FIELDS)),

    async replacePlan(sessionId, plan) {
      layouts.removeWhere(inSession(sessionId));
      plan.layouts.forEach((layout) => layouts.put({ ...layout, sessionId }));
      plan.seats.forEach((seat) => seats.put({ ...seat, sessionId }));
    },
  };
}
