export const SEAT_FIELDS = ["roomId", "row", "col", "studentId", "pinned"];
export const LAYOUT_FIELDS = ["roomId", "rows", "cols", "blockedSeats", "seatedCount"];

export const seatQueries = ({ from, insertRows, sql }) => ({
  /** The saved seats in the rooms that the session still has, by its room order, row and column. */
  forSession: async (sessionId) =>
    sql(
      // Room by room, since a plain join compares every seat with every room in a new session.
      `SELECT room_id, "row", col, student_id, pinned
       FROM session_rooms AS room, LATERAL (
         SELECT "row", col, student_id, pinned FROM seats
         WHERE (institution_id, session_id, room_id)
           = (room.institution_id, room.session_id, room.room_id)
         ORDER BY "row", col
       ) AS seat
       WHERE institution_id = :institutionId AND session_id = :sessionId
       ORDER BY position, "row", col`,
      { sessionId },
    ),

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
