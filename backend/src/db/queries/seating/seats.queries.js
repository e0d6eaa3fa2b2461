export const SEAT_FIELDS = ["sessionId", "roomId", "row", "col", "studentId", "pinned"];
export const LAYOUT_FIELDS = ["sessionId", "roomId", "rows", "cols", "blockedSeats", "seatedCount"];

export const seatQueries = ({ from, insertRows }) => ({
  /** The saved seats, by row and column. */
  forSessions: async (sessionIds) =>
    from("seats").whereIn("sessionId", sessionIds).select(SEAT_FIELDS).orderBy(["row", "col"]),

  /** The rooms as they were when each plan was saved. */
  layoutsForSessions: async (sessionIds) =>
    from("seatingLayouts").whereIn("sessionId", sessionIds).select(LAYOUT_FIELDS),

  async replacePlans(sessionIds, { layouts, seats }) {
    await from("seatingLayouts").whereIn("sessionId", sessionIds).delete();
    await insertRows("seatingLayouts", layouts);
    await insertRows("seats", seats);
  },
});
