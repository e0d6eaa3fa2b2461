import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import {
  countedScore,
  isTotalOnly,
  pointsPerOutcome,
  totalPoints,
} from "@chalkbell/shared/scoring.js";
import { keyBy, omit, uniq } from "es-toolkit";
import { dutySessions } from "../exams/duties.service.js";
import { withoutDigests } from "../repeated-writes.js";
import { ownClassIds } from "../school/classes.service.js";
import { getExamAccess, rightsByExam, rightsIn } from "./access.service.js";
import { rosterEntriesOf } from "./candidates.service.js";

export function visibleAnswers(result, paper, rights) {
  const answersHidden = !isTotalOnly(result) && !rights.seesStudentAnswers(paper);
  return { answers: answersHidden ? [] : result.answers, answersHidden };
}

/** The score that reports count too. `typedScore` is a total that is now above the paper's points. */
export function shownScore(result, paper) {
  const score = countedScore(result, totalPoints(paper.questions));
  return { score, typedScore: score === result.score ? null : result.score };
}

export const showResult = (result, paper, rights) => ({
  ...withoutDigests(result),
  ...visibleAnswers(result, paper, rights),
  ...shownScore(result, paper),
  outOf: totalPoints(paper.questions),
  perOutcome: pointsPerOutcome(paper.questions, result.answers),
});

async function teacherReach(school) {
  const sessions = await dutySessions(school);
  const marked = sessions.filter((session) => session.markerIds.includes(school.user.id));
  return {
    classIds: await ownClassIds(school),
    sessionIds: rightsIn(school, sessions).markingSessionIds,
    examIds: marked.map((session) => session.examId),
  };
}

export async function listResults(school, query) {
  const { store, user } = school;
  const within = overseesSchool(user) ? undefined : await teacherReach(school);
  const { items, nextCursor } = await store.results.page({ ...query, within });

  const rights = await rightsByExam(school, items);
  const paperIds = uniq(items.map((result) => result.paperId));
  const papers = keyBy(await store.answerKeys.getByIds(paperIds), (paper) => paper.id);
  const show = (result) => showResult(result, papers[result.paperId], rights.get(result.examId));
  return { items: items.map(show), nextCursor };
}

async function getReadable(school, id) {
  const result = await school.store.results.getById(id);
  const access = await getExamAccess(school, result.examId);
  const mayRead =
    access.mayMark(await rosterEntriesOf(school, access, result.studentId)) ||
    (await ownClassIds(school)).includes(result.classId);
  if (!mayRead) throw new Refusal("not_permitted");
  return { result, access, paper: await school.store.answerKeys.getById(result.paperId) };
}

export async function getResult(school, id) {
  const { result, paper, access } = await getReadable(school, id);
  return showResult(result, paper, access);
}

/** What the student's result in this exam held before, newest first. */
export async function listEarlierResults(school, id) {
  const { result, paper, access } = await getReadable(school, id);
  const { examId, studentId } = result;
  const history = await school.store.earlierResults.all({ examId, studentId });
  return history.reverse().map((earlier) => ({
    ...omit(earlier, ["position", "version"]),
    ...visibleAnswers(earlier, paper, access),
  }));
}
