import { isTotalOnly, scoreOf } from "@chalkbell/shared/scoring.js";
import { hasStarted } from "@chalkbell/shared/sessions.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { keyBy, maxBy, partition } from "es-toolkit";
import { dutyRoomId } from "./duties.js";

/** A result's score by this paper, or null while the paper's correct answers are withheld. */
export function scoreOn(paper, result) {
  if (isTotalOnly(result)) return result.score;
  return paper.correctHidden ? null : scoreOf(paper.questions, result.answers);
}

/** What the student has now: the unsent draft, or else the server's result, or null. */
export const standingResult = ({ draft, result }) =>
  draft ? { ...draft.record, score: draft.about.score } : result;

export const markingStatus = (student) => (standingResult(student) ? "marked" : student.status);

export const canEnter = (student) => student.mayMark && Boolean(student.paper);

export const awaitsMarks = (student) => canEnter(student) && markingStatus(student) === "unmarked";

/**
 * The server's marking list with what this phone knows. Each student gains `paper`, `draft` and
 * `isInOwnRoom`, and the user's own room comes first. `supervised` are the user's sessions.
 */
export function markingFor(list, { drafts, supervised, user, now }) {
  const ofExam = drafts.filter(({ record }) => record.examId === list.exam.id);
  const draftOf = keyBy(ofExam, ({ record }) => record.studentId);
  const paperOf = keyBy(list.papers, (paper) => paper.id);
  const sessionOf = keyBy(supervised, (session) => session.id);

  const students = list.students.map((student) => {
    const session = sessionOf[student.sessionId];
    const { seat } = student;
    return {
      ...student,
      paper: paperOf[student.paperId],
      draft: draftOf[student.studentId],
      // A list that was fetched before the session began does not know that it has.
      mayMark: student.mayMark || Boolean(session && hasStarted(session, now)),
      isInOwnRoom: Boolean(session && seat) && seat.roomId === dutyRoomId(session, user),
    };
  });
  const ownRoomFirst = partition(students, (student) => student.isInOwnRoom).flat();
  return { ...list, draftOf, paperOf, students: ownRoomFirst };
}

/** The student of a scanned sheet, who may sit in another session than the list's. */
export function scannedStudent(marking, { studentId, student, paperId, savedResult }) {
  const listed = marking.students.find((candidate) => candidate.studentId === studentId);
  // Either copy may be the older, since a reading can wait for days and a list can be a saved one.
  const copies = [listed?.result, savedResult].filter(Boolean);
  return {
    ...student,
    studentId,
    seat: listed?.seat,
    sessionId: listed?.sessionId,
    paper: marking.paperOf[paperId],
    draft: marking.draftOf[studentId],
    result: maxBy(copies, (result) => Date.parse(result.updatedAt)) ?? null,
  };
}

/** One room in seat order or one class in name order, as their sheets are printed. */
export function pileOf(students, { roomId, classId }) {
  const pile = students
    .filter((student) => !roomId || student.seat?.roomId === roomId)
    .filter((student) => !classId || student.classId === classId);
  return classId ? pile.sort((a, b) => compareNames(a.fullName, b.fullName)) : pile;
}

/** The first student after this one who awaits marks, going round to the top of the pile. */
export function nextToMark(pile, studentId) {
  const place = pile.findIndex((student) => student.studentId === studentId);
  return [...pile.slice(place + 1), ...pile.slice(0, place)].find(awaitsMarks);
}

/** Which sheet this student's is, of those of their room, or of their class if they have no seat. */
export function sheetPlace(students, { studentId, sessionId, seat, classId }) {
  const others = pileOf(students, seat ? { roomId: seat.roomId } : { classId })
    .filter((student) => student.studentId !== studentId && student.sessionId === sessionId)
    .map(markingStatus);
  return {
    place: others.filter((status) => status === "marked").length + 1,
    total: others.filter((status) => status !== "absent").length + 1,
  };
}
