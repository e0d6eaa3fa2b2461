import { Refusal } from "@chalkbell/shared/errors/index.js";
import { paperForClass } from "@chalkbell/shared/papers.js";
import { totalPoints } from "@chalkbell/shared/scoring.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { difference, groupBy, keyBy, pick, uniqBy } from "es-toolkit";
import { idsOf } from "../records.js";
import { ownClassIds } from "../school/classes.service.js";
import { seatsInWalkOrder } from "../seating/saved-plan.js";
import { getExamAccess } from "./access.service.js";
import { likeliestEntry } from "./candidates.service.js";
import { showKeys } from "./key-reading.service.js";
import { shownScore, visibleAnswers } from "./result-reading.service.js";

const STUDENT_FIELDS = ["studentId", "fullName", "number", "classId", "className"];
const SEAT_FIELDS = ["roomId", "roomName", "row", "col"];
const RESULT_FIELDS = ["id", "version", "source", "needsReview", "enteredByName", "updatedAt"];

const studentIdOf = (record) => record.studentId;

/** The students of those of the exam's classes that have no session. */
async function unscheduledStudents({ store }, { exam, sessions }) {
  const classIds = difference(
    exam.classIds,
    sessions.flatMap((session) => session.classIds),
  );
  const classes = keyBy(await store.classes.getByIds(classIds), (classGroup) => classGroup.id);
  const students = await store.students.all({ classId: classIds, archived: false });
  return students.map((student) => ({
    ...student,
    studentId: student.id,
    className: classes[student.classId].name,
  }));
}

/** Everyone who sits the exam, once each: the seated in seat order, then the rest by class and name. */
async function examinees(school, access, sessionId) {
  const { exam, sessions } = access;
  const results = await school.store.results.all({ examId: exam.id });
  const roster = await school.store.rosters.forSessions(idsOf(sessions));
  const unscheduled = await unscheduledStudents(school, access);
  const seats = await seatsInWalkOrder(school, sessions);
  const resultOf = keyBy(results, studentIdOf);
  const entriesOf = groupBy(roster, studentIdOf);
  const seatsOf = groupBy(seats, studentIdOf);

  return uniqBy([...results, ...roster, ...unscheduled], studentIdOf)
    .map((student) => {
      const entries = entriesOf[student.studentId] ?? [];
      const entry = sessionId
        ? entries.find((candidate) => candidate.sessionId === sessionId)
        : likeliestEntry(entries, sessions, school.now());
      const seat = seatsOf[student.studentId]?.find((own) => own.sessionId === entry?.sessionId);
      const turn = seat?.order ?? seats.length;
      return { ...student, entries, entry, seat, turn, result: resultOf[student.studentId] };
    })
    .filter(({ entry }) => entry || !sessionId)
    .sort(
      (a, b) =>
        a.turn - b.turn ||
        compareNames(a.className, b.className) ||
        compareNames(a.fullName, b.fullName),
    );
}

function statusOf(result, entry) {
  if (result) return "marked";
  return entry?.attendance === "absent" ? "absent" : "unmarked";
}

/** The student's line of the list, or undefined if the user may not see it. */
function lineFor(examinee, { access, papers, ownIds }) {
  const { classId, entries, entry, seat } = examinee;
  const mayMark = access.mayMark(entries);
  const mayRead = mayMark || ownIds.includes(classId);
  // A supervisor gets the names ahead of the session, so that they can mark with no network.
  const isOnDuty = entries.some(({ sessionId }) => access.dutySessionIds.includes(sessionId));
  if (!mayRead && !isOnDuty) return undefined;

  const paper = paperForClass(papers, classId);
  const result = mayRead && examinee.result;
  return {
    ...pick(examinee, STUDENT_FIELDS),
    paperId: paper?.id ?? null,
    outOf: paper ? totalPoints(paper.questions) : null,
    sessionId: entry?.sessionId ?? null,
    seat: seat ? pick(seat, SEAT_FIELDS) : null,
    status: statusOf(result, entry),
    mayMark,
    result: result
      ? {
          ...pick(result, RESULT_FIELDS),
          ...visibleAnswers(result, paper, access),
          ...shownScore(result, paper),
        }
      : null,
  };
}

/** All that marking an exam needs, in one reply that a phone can keep: keys, students and results. */
export async function getMarkingList(school, examId, { sessionId, classId }) {
  const access = await getExamAccess(school, examId);
  const ownIds = await ownClassIds(school);
  const isInvolved =
    access.mayMarkSomeone ||
    access.dutySessionIds.length > 0 ||
    access.exam.classIds.some((id) => ownIds.includes(id));
  if (!isInvolved) throw new Refusal("not_permitted");

  const papers = await school.store.answerKeys.all({ examId });
  const everyone = await examinees(school, access, sessionId);
  return {
    exam: access.exam,
    mayEditKeys: access.mayEditKeys,
    papers: await showKeys(school, papers),
    students: everyone
      .filter((examinee) => !classId || examinee.classId === classId)
      .flatMap((examinee) => lineFor(examinee, { access, papers, ownIds }) ?? []),
  };
}
