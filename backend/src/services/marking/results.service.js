import { Refusal } from "@chalkbell/shared/errors/index.js";
import { paperForClass } from "@chalkbell/shared/papers.js";
import {
  answerFits,
  answerTo,
  isTotalOnly,
  isWritten,
  scoreOf,
  totalPoints,
} from "@chalkbell/shared/scoring.js";
import { omit, pick } from "es-toolkit";
import { followClasses } from "../exams/rosters.service.js";
import { hasTakenEffect, holdsContent, withDigest } from "../repeated-writes.js";
import { getCandidate, getMarkingAccess } from "./access.service.js";
import { showResult } from "./result-reading.service.js";
import { retally } from "./tallies.service.js";

const contentOf = (draft) =>
  pick(draft, isTotalOnly(draft) ? ["answers", "source", "score"] : ["answers", "source"]);

function checkedScore({ questions }, content) {
  if (isTotalOnly(content)) {
    const points = totalPoints(questions);
    if (content.score > points) throw new Refusal("score_too_high", { points });
    return content.score;
  }

  const { answers } = content;
  if (answers.length !== questions.length) {
    throw new Refusal("answer_count_wrong", { count: questions.length });
  }
  const misfit = questions.find((question) => !answerFits(question, answerTo(question, answers)));
  if (misfit) {
    const code = isWritten(misfit) ? "mark_invalid" : "choice_invalid";
    throw new Refusal(code, pick(misfit, ["no", "points"]));
  }
  return scoreOf(questions, answers);
}

const storedValues = ({ user, now }, { paper, current }, write) => ({
  ...withDigest(write, current),
  score: checkedScore(paper, write.content),
  needsReview: false,
  enteredBy: user.id,
  updatedAt: now().toISOString(),
});

/** Runs `work(school, marking)` in a transaction, for a user who may mark this student. */
const markingStudent = (school, { examId, studentId }, work) =>
  school.alongside(async (school) => {
    const { store } = school;
    const access = await getMarkingAccess(school, examId);
    const { student, classId, sessionId } = await getCandidate(school, access, studentId);
    const paper = paperForClass(await store.answerKeys.all({ examId }), classId);
    if (!paper) throw new Refusal("key_missing");

    await store.lock(`results ${examId} ${classId}`);
    const current = await store.results.findFirst({ examId, studentId });
    const show = (result) => showResult(result, paper, access);
    return work(school, { student, classId, sessionId, paper, current, show });
  });

/** As markingStudent, for the student of an existing result. */
async function markingResult(school, id, work) {
  return markingStudent(school, await school.store.results.getById(id), (school, marking) => {
    if (marking.current?.id !== id) throw new Refusal("not_found");
    return work(school, marking);
  });
}

async function keepEarlier({ store, user, now }, result, change) {
  await store.earlierResults.insert({
    ...omit(result, ["id"]),
    position: await store.earlierResults.count(pick(result, ["examId", "studentId"])),
    changedBy: user.id,
    changedAt: now().toISOString(),
    change,
  });
}

/** Without an id, only the same values from the same user can be told to be a repeat. */
function repeatsPost({ user }, current, { id, content }) {
  if (id) return id === current.id && hasTakenEffect(current, { content });
  return current.enteredBy === user.id && holdsContent(current, content);
}

async function refuseTakenId({ store }, id) {
  await store.lock(`result ${id}`);
  if (await store.results.findById(id)) throw new Refusal("result_belongs_elsewhere");
}

export const addResult = (school, draft) =>
  markingStudent(school, draft, async (school, marking) => {
    const { classId, sessionId, paper, current, show } = marking;
    const content = contentOf(draft);
    if (current && repeatsPost(school, current, { id: draft.id, content })) return show(current);
    if (current) throw new Refusal("result_exists", { current: show(current) });
    if (draft.id) await refuseTakenId(school, draft.id);

    const result = await school.store.results.insert({
      ...pick(draft, ["id", "examId", "studentId"]),
      ...storedValues(school, marking, { content }),
      classId,
      sessionId,
      paperId: paper.id,
    });
    await retally(school, paper, [classId]);
    return show(result);
  });

export const replaceResult = (school, id, draft) =>
  markingResult(school, id, async (school, marking) => {
    const { paper, current, show } = marking;
    if (draft.examId !== current.examId || draft.studentId !== current.studentId) {
      throw new Refusal("result_belongs_elsewhere");
    }
    const write = { version: draft.version, content: contentOf(draft) };
    const isFresh = draft.version === current.version;
    // Saving a flagged total unchanged is how a teacher says that it still holds.
    const isReview = isFresh && current.needsReview;
    if (!isReview && hasTakenEffect(current, write)) return show(current);
    if (!isFresh) throw new Refusal("stale_version", { current: show(current) });

    const result = await school.store.results.update(id, storedValues(school, marking, write));
    await keepEarlier(school, current, "replaced");
    await retally(school, paper, [current.classId]);
    return show(result);
  });

/** It can change a roster, which kept the student for this result's sake when they left the class. */
export const removeResult = (school, id) =>
  school.exclusively((school) =>
    markingResult(school, id, async (school, { student, paper, current }) => {
      await school.store.results.remove(id);
      await keepEarlier(school, current, "removed");
      await retally(school, paper, [current.classId]);
      await followClasses(school, [current.classId, student.classId]);
    }),
  );
