export function rosterQueries({ from, insertRows, deleteUnlessReferenced }) {
  const entries = (sessionId, studentIds) =>
    from("rosterEntries").where({ sessionId }).whereRaw("student_id = ANY(?)", [studentIds]);

  // As a join, this gets a poor plan until the database has statistics on a new school.
  const className = () =>
    from("classes").select("name").whereRaw("classes.id = roster_entries.class_id").as("className");

  return {
    /** The sessions' students in name order, each with the class that they sit the session in. */
    forSessions: async (sessionIds) =>
      from("rosterEntries")
        .join("students", {
          "students.institutionId": "rosterEntries.institutionId",
          "students.id": "rosterEntries.studentId",
        })
        .whereIn("sessionId", sessionIds)
        .select("sessionId", "studentId", "rosterEntries.classId", "attendance")
        .select("fullName", "number", "needsFrontSeat", className())
        .orderBy(["fullName", "studentId"]),

    forStudent: async (studentId, sessionIds) =>
      from("rosterEntries")
        .where({ studentId })
        .whereIn("sessionId", sessionIds)
        .select("sessionId", "classId", "attendance"),

    /**
     * The entries that have one of the classes, or whose student is in one now. The two differ
     * for a student who was marked before they moved.
     */
    inClasses: async (sessionIds, classIds) =>
      from("rosterEntries")
        .whereIn("sessionId", sessionIds)
        .where((entry) =>
          entry
            .whereIn("classId", classIds)
            .orWhereIn("studentId", from("students").select("id").whereIn("classId", classIds)),
        )
        .select("sessionId", "studentId", "classId"),

    /** Takes `{ sessionId, studentId, classId }` for each. */
    add: (newEntries) => insertRows("rosterEntries", newEntries),

    /** Sets `classId` or `attendance`. */
    patch: async (sessionId, studentIds, values) => entries(sessionId, studentIds).update(values),

    removeUnlessReferenced: (sessionId, studentIds) =>
      deleteUnlessReferenced(entries(sessionId, studentIds)),
  };
}
