import { CLASS_GROUP } from "@chalkbell/backend/db/queries/school/classes.queries.js";
import { LESSON } from "@chalkbell/backend/db/queries/school/lessons.queries.js";
import { OUTCOME } from "@chalkbell/backend/db/queries/school/outcomes.queries.js";
import { ROOM } from "@chalkbell/backend/db/queries/school/rooms.queries.js";
import { STUDENT } from "@chalkbell/backend/db/queries/school/students.queries.js";
import { SUBJECT } from "@chalkbell/backend/db/queries/school/subjects.queries.js";
import { roomCapacity } from "@chalkbell/shared/rooms.js";
import { supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

export function schoolRecordTables(tables) {
  const rows = (name) => [...tables.peek(name).values()];

  const studentIds = (classGroup) =>
    rows("students")
      .filter((student) => student.classId === classGroup.id && !student.archived)
      .sort((a, b) => compareNames(a.fullName, b.fullName))
      .map((student) => student.id);

  function knownTo(id) {
    const onDuty = rows("rosterEntries").filter(({ sessionId }) =>
      supervisesOrMarks({ id }, tables.peek("sessions").get(sessionId)),
    );
    const met = new Set(onDuty.map((entry) => entry.studentId));
    return (student) =>
      met.has(student.id) || tables.peek("classes").get(student.classId).teacherIds.includes(id);
  }

  return {
    rooms: memoryRecords(tables, ROOM, { computed: { capacity: roomCapacity } }),
    classes: memoryRecords(tables, CLASS_GROUP, {
      references: [refersTo("users", "teacherIds", "unlink")],
      computed: { studentIds },
    }),
    students: {
      ...memoryRecords(tables, STUDENT, {
        references: [refersTo("classes", "classId")],
        filters: { knownTo },
      }),
      refreshStatistics: async () => {},
    },
    subjects: memoryRecords(tables, SUBJECT),
    outcomes: memoryRecords(tables, OUTCOME, { references: [refersTo("subjects", "subjectId")] }),
    lessons: memoryRecords(tables, LESSON, {
      references: [
        refersTo("users", "teacherId"),
        refersTo("classes", "classId"),
        refersTo("subjects", "subjectId"),
        refersTo("rooms", "roomId"),
      ],
    }),
  };
}
