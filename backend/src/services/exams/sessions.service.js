import { Refusal } from "@chalkbell/shared/errors/index.js";
import { hasEnded, sessionStatus } from "@chalkbell/shared/sessions.js";
import { difference } from "es-toolkit";
import { startingWithin } from "../date-range.js";
import { refuseIfStale, writeRecord } from "../records.js";
import { requireLive } from "../references.js";
import { flagSeating, haveRoomsChanged } from "../seating/attention.service.js";
import { refuseClashes } from "./clashes.service.js";
import { fitRoster } from "./rosters.service.js";

const withStatus = (school, session) => ({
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

/** A past or cancelled session may keep what was archived meanwhile, unless it comes back into use. */
async function refuseArchived({ store, now }, { draft, before }) {
  const kept = draft.cancelled || hasEnded(draft, now()) ? before : undefined;
  await requireLive(store.rooms, draft.roomIds, kept?.roomIds);
  await requireLive(store.classes, draft.classIds, kept?.classIds);
  await requireLive(store.users, draft.supervisorIds, kept?.supervisorIds);
  await requireLive(store.users, draft.markerIds, before?.markerIds);
  await requireLive(store.students, draft.studentIds, before?.studentIds);
}

async function refuseStrays({ store }, { draft, before, exam }) {
  const [strayClass] = await store.classes.getByIds(difference(draft.classIds, exam.classIds));
  if (strayClass) throw new Refusal("class_outside_exam", { name: strayClass.name });

  const named = await store.students.getByIds(
    difference(draft.studentIds, before?.studentIds ?? []),
  );
  const strayStudent = named.find((student) => !draft.classIds.includes(student.classId));
  if (strayStudent) throw new Refusal("student_outside_classes", { name: strayStudent.fullName });
}

/** Schedules a session, or with an `id` changes or cancels one. */
export const saveSession = (school, input, id) =>
  school.exclusively(async (school) => {
    const { store } = school;
    const before = id && (await getSession(school, id));
    if (before) refuseIfStale(input, before);
    const exam = await store.exams.getById(input.examId);
    const changesExam = before && before.examId !== exam.id;
    if (changesExam && (await store.results.count({ examId: before.examId, sessionId: id })) > 0) {
      throw new Refusal("session_has_results");
    }
    const classIds = input.classIds ?? exam.classIds;
    const draft = { ...input, classIds, cancelled: input.status === "cancelled" };

    await refuseArchived(school, { draft, before });
    await refuseStrays(school, { draft, before, exam });
    if (!draft.cancelled) await refuseClashes(school, draft, id);

    const session = await writeRecord(store.sessions, id, draft);
    await store.sessions.replaceBookings(session);
    await store.sessions.replaceDuties(session.id, draft.duties);
    await fitRoster(school, session, before);
    if (before && (await haveRoomsChanged(school, session, before))) {
      await flagSeating(school, { id });
    }
    if (session.examMode || before?.examMode) await store.wakeBoards();
    return getSession(school, session.id);
  });

export const removeSession = (school, id) =>
  school.exclusively(async ({ store }) => {
    const session = await store.sessions.getById(id);
    if (!(await store.sessions.removeUnlessReferenced(id)))
      throw new Refusal("session_has_results");
    if (session.examMode) await store.wakeBoards();
  });
