import { Refusal } from "@chalkbell/shared/errors/index.js";
import { coversClass } from "@chalkbell/shared/papers.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { hasEnded, hasStarted, supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { groupBy, uniq } from "es-toolkit";
import { idsOf } from "../records.js";

/** What the user may do in one exam. `sessions` are those of its sessions that are not cancelled. */
export function rightsIn({ user, now }, sessions) {
  const oversees = overseesSchool(user);
  const isMarker = (session) => session.markerIds.includes(user.id);
  const onDuty = sessions.filter((session) => supervisesOrMarks(user, session));
  const marking = onDuty.filter((session) => isMarker(session) || hasStarted(session, now()));
  const markingSessionIds = idsOf(marking);
  const mayEditKeys = oversees || sessions.some(isMarker);
  const isOver = sessions.every((session) => hasEnded(session, now()));

  const isSatIn = (paper) => (session) => session.classIds.some((id) => coversClass(paper, id));
  const seesCorrect = (paper) => mayEditKeys || marking.some(isSatIn(paper));

  return {
    dutySessionIds: idsOf(onDuty),
    markingSessionIds,
    mayEditKeys,
    mayMarkSomeone: oversees || marking.length > 0,
    seesQuestions: (paper) => mayEditKeys || onDuty.some(isSatIn(paper)),
    seesCorrect,

    // Beside their scores, students' answers give the key away while others have yet to sit it.
    seesStudentAnswers: (paper) => isOver || seesCorrect(paper),

    /** Takes a student's entries on the rosters of these sessions. */
    mayMark(entries) {
      if (entries.length === 0) return mayEditKeys;
      return oversees || entries.some((entry) => markingSessionIds.includes(entry.sessionId));
    },
  };
}

/** The exam, its sessions that are not cancelled, and the user's rights in it. */
export async function getExamAccess(school, examId) {
  const exam = await school.store.exams.getById(examId);
  const sessions = await school.store.sessions.all({ examId, cancelled: false });
  return { exam, sessions, ...rightsIn(school, sessions) };
}

/** The user's rights in the exam of each of these records, by the exam's id. */
export async function rightsByExam(school, records) {
  const examIds = uniq(records.map((record) => record.examId));
  const sessions = await school.store.sessions.all({ examId: examIds, cancelled: false });
  const byExam = groupBy(sessions, (session) => session.examId);
  return new Map(examIds.map((examId) => [examId, rightsIn(school, byExam[examId] ?? [])]));
}

/** As getExamAccess, for a user who may scan or save for at least some of the exam's students. */
export async function getMarkingAccess(school, examId) {
  const access = await getExamAccess(school, examId);
  if (!access.mayMarkSomeone) throw new Refusal("not_permitted");
  return access;
}

/** As getExamAccess, for a user who may edit this key or add it to its exam. */
export async function getEditingAccess(school, key) {
  const access = await getExamAccess(school, key.examId);
  if (!access.mayEditKeys) throw new Refusal("not_permitted");
  return access;
}
