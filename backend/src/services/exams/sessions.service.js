import { randomUUID } from "node:crypto";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { sessionStatus } from "@chalkbell/shared/sessions.js";
import { startingWithin } from "../date-range.js";
import { refuseIfStale } from "../records.js";
import { flagSeating, haveRoomsChanged } from "../seating/attention.service.js";
import { fitRoster, startRosters } from "./rosters.service.js";
import { sessionChecker } from "./session-checks.service.js";

export const withStatus = (school, session) => ({
  ...session,
  status: sessionStatus(session, school.now()),
});

export const getSession = async (school, id) =>
  withStatus(school, await school.store.sessions.getById(id));

export async function listSessions(school, query) {
  const { from, to, roomId, classId, supervisorId, markerId, ...rest } = query;
  const page = await school.store.sessions.page({
    ...rest,
    roomIds: roomId,
    classIds: classId,
    supervisorIds: supervisorId,
    markerIds: markerId,
    ...startingWithin({ from, to }, school.institution.timeZone),
  });
  return { ...page, items: page.items.map((session) => withStatus(school, session)) };
}

/** The session that this input would store. */
export const sessionDraft = (input, exam, id = randomUUID()) => ({
  ...input,
  id,
  classIds: input.classIds ?? exam.classIds,
  cancelled: input.status === "cancelled",
});

async function checkedDraft(school, input, before) {
  const exam = await school.store.exams.getById(input.examId);
  const draft = sessionDraft(input, exam, before?.id);
  const check = await sessionChecker(school, [draft]);
  await check({ draft, exam, before });
  return draft;
}

/** Stores new sessions that have passed their checks, each with its roster. */
export async function insertSessions(school, drafts) {
  const { store } = school;
  await store.sessions.insertMany(drafts);
  await store.sessions.replaceBookings(drafts);
  await store.sessions.replaceDuties(drafts);
  await startRosters(school, drafts);
  if (drafts.some((draft) => draft.examMode)) await store.wakeBoards();
}

export const addSession = (school, input) =>
  school.exclusively(async (school) => {
    const draft = await checkedDraft(school, input);
    await insertSessions(school, [draft]);
    return getSession(school, draft.id);
  });

async function refuseIfMarked({ store }, { id, examId }) {
  if ((await store.results.count({ examId, sessionId: id })) > 0) {
    throw new Refusal("session_has_results");
  }
}

/** Changes or cancels a session. */
export const changeSession = (school, input, id) =>
  school.exclusively(async (school) => {
    const { store } = school;
    const before = await getSession(school, id);
    refuseIfStale(input, before);
    const draft = await checkedDraft(school, input, before);
    if (draft.examId !== before.examId) await refuseIfMarked(school, before);

    const session = await store.sessions.update(id, draft);
    await store.sessions.replaceBookings([draft]);
    await store.sessions.replaceDuties([draft]);
    await fitRoster(school, session, before);
    if (await haveRoomsChanged(school, session, before)) await flagSeating(school, { id });
    if (session.examMode || before.examMode) await store.wakeBoards();
    return getSession(school, id);
  });

export const removeSession = (school, id) =>
  school.exclusively(async ({ store }) => {
    const session = await store.sessions.getById(id);
    if (!(await store.sessions.removeUnlessReferenced(id)))
      throw new Refusal("session_has_results");
    if (session.examMode) await store.wakeBoards();
  });
