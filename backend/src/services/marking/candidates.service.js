import { Refusal } from "@chalkbell/shared/errors/index.js";
import { paperForClass } from "@chalkbell/shared/papers.js";
import { hasStarted } from "@chalkbell/shared/sessions.js";
import { orderBy } from "es-toolkit";
import { idsOf } from "../records.js";

const sessionOf = (entry, sessions) => sessions.find((session) => session.id === entry.sessionId);

/** Of a student's roster entries, the one for the session that they most likely sat, if any. */
export function likeliestEntry(entries, sessions, now) {
  const signs = [
    (entry) => entry.attendance === "present",
    (entry) => entry.attendance !== "absent",
    (entry) => hasStarted(sessionOf(entry, sessions), now),
    (entry) => sessionOf(entry, sessions).start,
  ];
  return orderBy(entries, signs, ["desc"])[0];
}

export const rosterEntriesOf = ({ store }, { sessions }, studentId) =>
  store.rosters.forStudent(studentId, idsOf(sessions));

/** The `{ classId, sessionId }` that a student's first result in the exam gets. */
function placeOfNewResult({ now }, { exam, sessions }, { student, entries }) {
  // Whatever the register says, marks that come before a make-up are from the session already held.
  const held = entries.filter((entry) => hasStarted(sessionOf(entry, sessions), now()));
  const entry = likeliestEntry(held.length > 0 ? held : entries, sessions, now());
  if (entry) return entry;

  if (student.archived || !exam.classIds.includes(student.classId)) {
    throw new Refusal("student_outside_exam");
  }
  return { classId: student.classId, sessionId: null };
}

/**
 * A `student` for whom the user may scan or save, with the `classId` that they sit the exam in and
 * their `sessionId`, which is null while the exam has none for them. Their class's `paper` and
 * their `current` result are undefined until there is one.
 */
export async function getCandidate(school, access, studentId) {
  const { store } = school;
  const examId = access.exam.id;
  const student = await store.students.getById(studentId);
  const entries = await rosterEntriesOf(school, access, studentId);
  if (!access.mayMark(entries)) throw new Refusal("not_permitted");

  const current = await store.results.findFirst({ examId, studentId });
  const { classId, sessionId } = current ?? placeOfNewResult(school, access, { student, entries });
  const paper = paperForClass(await store.answerKeys.all({ examId }), classId);
  return { student, classId, sessionId, paper, current };
}
