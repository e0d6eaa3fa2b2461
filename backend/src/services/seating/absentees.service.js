import { indexById, countAttendance } from "@chalkbell/shared/seating.js";
import { hasEnded } from "@chalkbell/shared/sessions.js";
import { groupBy, pick, uniq } from "es-toolkit";
import { idsOf } from "../records.js";
import { readPlan } from "./saved-plan.js";

/** As in reports: with no result, a student is absent once it is over, unless recorded present. */
async function whoMissed({ store, now }, session, students) {
  if (session.cancelled) return [];
  const isOver = hasEnded(session, now());
  const missing = students.filter(({ attendance }) =>
    attendance ? attendance === "absent" : isOver,
  );
  const results = await store.results.all({ examId: session.examId, studentId: idsOf(missing) });
  const markedIds = new Set(results.map((result) => result.studentId));
  return missing.filter((student) => !markedIds.has(student.id));
}

/** By student, a later session of the same exam that they have not missed as well. */
async function laterSessionIds({ store }, { examId, start }) {
  const later = await store.sessions.all({ examId, cancelled: false, startsAfter: start });
  const entries = await store.rosters.forSessions(idsOf(later));
  return new Map(
    entries
      .filter((entry) => entry.attendance !== "absent")
      .map((entry) => [entry.studentId, entry.sessionId]),
  );
}

/** A new session takes students as they are today, so one who left the exam's classes is out. */
async function stillEligible({ store }, examId, studentIds) {
  const exam = await store.exams.getById(examId);
  return indexById(
    await store.students.all({ id: studentIds, classId: exam.classIds, archived: false }),
  );
}

/** Who is absent across the session's rooms, and the start of a make-up session for them. */
export async function getAbsentees(school, sessionId) {
  const session = await school.store.sessions.getById(sessionId);
  const { rooms, students, seats } = await readPlan(school, session);
  const absentees = await whoMissed(school, session, students);
  const madeUpIn = await laterSessionIds(school, session);
  const eligible = await stillEligible(school, session.examId, idsOf(absentees));
  const roomIds = new Map(seats.map((seat) => [seat.studentId, seat.roomId]));
  const studentsByRoom = groupBy(students, (student) => roomIds.get(student.id));

  const items = absentees.map((student) => ({
    ...pick(student, ["id", "fullName", "number", "classId", "className", "attendance"]),
    roomId: roomIds.get(student.id) ?? null,
    makeUpSessionId: madeUpIn.get(student.id) ?? null,
    makeUpClassId: eligible.get(student.id)?.classId ?? null,
  }));
  // Someone whom the register left out may only be awaiting marks, so they are not offered.
  const toSchedule = items.filter(
    (item) => item.attendance && item.makeUpClassId && !item.makeUpSessionId,
  );

  return {
    items,
    nextCursor: null,
    rooms: rooms.map(({ id, name }) => ({
      id,
      name,
      ...countAttendance(studentsByRoom[id] ?? []),
    })),
    makeUp:
      toSchedule.length === 0
        ? null
        : {
            examId: session.examId,
            classIds: uniq(toSchedule.map((item) => item.makeUpClassId)),
            studentIds: idsOf(toSchedule),
          },
  };
}
