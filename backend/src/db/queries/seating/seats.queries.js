import { groupBy } from "es-toolkit";

export const SEAT_FIELDS = ["roomId", "row", "col", "studentId", "pinned"];
export const LAYOUT_FIELDS = ["roomId", "rows", "cols", "blockedSeats", "seatedCount"];

export const seatQueries = ({ from, insertRows }) => ({
  /** The saved seats in the rooms that the session still has, by its room order, row and column. */
  async forSession(sessionId) {
    // Joined here, since PostgreSQL would compare every seat of a new plan with every room.
    const rooms = await from("sessionRooms")
      .where({ sessionId })
      .select("roomId")
      .orderBy("position");
    const seats = await from("seats")
      .where({ sessionId })
      .select(SEAT_FIELDS)
      .orderBy(["row", "col"]);
    const seatsByRoom = groupBy(seats, (seat) => seat.roomId);
    return rooms.flatMap(({ roomId }) => seatsByRoom[roomId] ?? []);
  },

  /** The rooms as they were when the plan was saved. */
  layoutsForSession: async (sessionId) =>
    from("seatingLayouts").where({ sessionId }).select(LAYOUT_FIELDS),

  async replacePlan(sessionId, { layouts, seats }) {
    const inSession = (row) => ({ ...row, sessionId });
    await from("seatingLayouts").where({ sessionId }).delete();
    await insertRows("seatingLayouts", layouts.map(inSession));
    await insertRows("seats", seats.map(inSession));
  },
});
