import { Refusal } from "@chalkbell/shared/errors/index.js";
import { isTotalOnly } from "@chalkbell/shared/scoring.js";
import { omit, pick } from "es-toolkit";
import { followClasses } from "../exams/rosters.service.js";
import { hasTakenEffect, holdsContent, withDigest } from "../repeated-writes.js";
import { getMarkingAccess } from "./access.service.js";
import { getCandidate } from "./candidates.service.js";
import { checkedScore } from "./result-checks.js";
import { showResult } from "./result-reading.service.js";
import { retally } from "./tallies.service.js";

const contentOf = (draft) =>
  pick(draft, isTotalOnly(draft) ? ["answers", "source", "score"] : ["answers", "source"]);

const storedValues = ({ user, now }, { paper, current }, write) => ({
  ...withDigest(write, current),
  score: checkedScore(paper, write.content),
  needsReview: false,
  enteredBy: user.id,
  updatedAt: now().toISOString(),
});

/** The candidate of a result or draft, if the user may mark them, with a way to `show` it. */
export async function getMarkable(school, { examId, studentId }) {
  const access = await getMarkingAccess(school, examId);
  const candidate = await getCandidate(school, access, studentId);
  return { ...candidate, show: (result) => showResult(result, candidate.paper, access) };
}

export async function requireMarkerOf(school, resultId) {
  await getMarkable(school, await school.store.results.getById(resultId));
}

/** As getMarkable, and nobody else can write their result until the transaction ends. */
async function holdCandidate(school, draft) {
  await school.store.lock(`result ${draft.examId} ${draft.studentId}`);
  const candidate = await getMarkable(school, draft);
  if (!candidate.paper) throw new Refusal("key_missing");
  return candidate;
}

/** As holdCandidate, for the student of an existing result. */
async function holdOwnerOf(school, resultId) {
  const candidate = await holdCandidate(school, await school.store.results.getById(resultId));
  if (candidate.current?.id !== resultId) throw new Refusal("not_found");
  return candidate;
}

/** Classmates' writes take turns here, so that the last one adds up all of them. */
async function retallyClassOf(school, { paper, classId }) {
  await school.store.lock(`results ${paper.examId} ${classId}`);
  await retally(school, paper, [classId]);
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
  school.alongside(async (school) => {
    const candidate = await holdCandidate(school, draft);
    const { classId, sessionId, paper, current, show } = candidate;
    const content = contentOf(draft);
    if (current && repeatsPost(school, current, { id: draft.id, content })) return show(current);
    if (current) throw new Refusal("result_exists", { current: show(current) });
    if (draft.id) await refuseTakenId(school, draft.id);

    const result = await school.store.results.insert({
      ...pick(draft, ["id", "examId", "studentId"]),
      ...storedValues(school, candidate, { content }),
      classId,
      sessionId,
      paperId: paper.id,
    });
    await retallyClassOf(school, candidate);
    return show(result);
  });

export const replaceResult = (school, id, draft) =>
  school.alongside(async (school) => {
    const candidate = await holdOwnerOf(school, id);
    const { current, show } = candidate;
    if (draft.examId !== current.examId || draft.studentId !== current.studentId) {
      throw new Refusal("result_belongs_elsewhere");
    }
    const write = { version: draft.version, content: contentOf(draft) };
    const isFresh = draft.version === current.version;
    // Saving a flagged total unchanged is how a teacher says that it still holds.
    const isReview = isFresh && current.needsReview;
    if (!isReview && hasTakenEffect(current, write)) return show(current);
    if (!isFresh) throw new Refusal("stale_version", { current: show(current) });

    const result = await school.store.results.update(id, storedValues(school, candidate, write));
    await keepEarlier(school, current, "replaced");
    await retallyClassOf(school, candidate);
    return show(result);
  });

/** This can change a roster, which keeps a marked student after they leave the class. */
export const removeResult = (school, id) =>
  school.exclusively(async (school) => {
    const candidate = await holdOwnerOf(school, id);
    await school.store.results.remove(id);
    await keepEarlier(school, candidate.current, "removed");
    await retallyClassOf(school, candidate);
    await followClasses(school, [candidate.classId, candidate.student.classId]);
  });
