import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { roomsChangedSince } from "@chalkbell/shared/seating.js";
import { hasStarted, sessionEnd, supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { groupBy, negate, unionBy } from "es-toolkit";

const idsOf = (entries) => entries.map((entry) => entry.studentId);

export const hasEnded = (session, now) => new Date(sessionEnd(session)) <= now;

/** The session, for a manager or for a teacher who supervises or marks it. */
export async function getSessionOnDuty({ store, user }, sessionId) {
  const session = await store.sessions.getById(sessionId);
  if (!overseesSchool(user) && !supervisesOrMarks(user, session))
    throw new Refusal("not_permitted");
  return session;
}

export async function getRoster(school, sessionId) {
  await getSessionOnDuty(school, sessionId);
  return school.store.rosters.forSessions([sessionId]);
}

/** A saved seating plan is never changed silently: it is marked as needing attention. */
export const flagSeating = ({ store }, sessionFilter) =>
  store.sessions.patch(
    { ...sessionFilter, seatingStatus: "ready" },
    { seatingStatus: "attention" },
  );

function admitting(session) {
  const classIds = new Set(session.classIds);
  const studentIds = new Set(session.studentIds);
  return (entry) =>
    classIds.has(entry.classId) && (studentIds.size === 0 || studentIds.has(entry.studentId));
}

async function presentMembers({ store }, classIds) {
  const students = await store.students.all({ classId: classIds, archived: false });
  return students.map((student) => ({ studentId: student.id, classId: student.classId }));
}

/** The `kept` entries as they are, and the other students of `members`. */
const joining = (kept, members) => unionBy(kept, members, (entry) => entry.studentId);

/** The entries that stay whoever changes class: those of students who already have a result. */
async function markedEntries({ store }, { id, examId }, entries) {
  const markedIds = new Set(idsOf(await store.results.all({ examId, sessionId: id })));
  return entries.filter((entry) => markedIds.has(entry.studentId));
}

async function changeRoster(school, sessionId, { current, wanted }) {
  const { rosters, sessions } = school.store;
  const classBefore = new Map(current.map((entry) => [entry.studentId, entry.classId]));
  const wantedIds = new Set(idsOf(wanted));

  const left = current.filter((entry) => !wantedIds.has(entry.studentId));
  const changed = wanted.filter((entry) => classBefore.get(entry.studentId) !== entry.classId);
  if (left.length + changed.length === 0) return;

  if (left.length > 0 && !(await rosters.removeUnlessReferenced(sessionId, idsOf(left)))) {
    throw new Refusal("session_has_results");
  }
  const joined = changed.filter((entry) => !classBefore.has(entry.studentId));
  await rosters.add(sessionId, joined);
  const moved = changed.filter((entry) => classBefore.has(entry.studentId));
  for (const [classId, entries] of Object.entries(groupBy(moved, (entry) => entry.classId))) {
    await rosters.patch(sessionId, idsOf(entries), { classId });
  }

  await sessions.patch({ id: sessionId }, { studentCount: wanted.length });
  await flagSeating(school, { id: sessionId });
}

/** A past plan is not flagged when its rooms change, so it is checked if it comes back into use. */
async function flagIfRoomsChanged(school, session) {
  const layouts = await school.store.seats.layoutsForSession(session.id);
  const rooms = await school.store.rooms.getByIds(session.roomIds);
  if (roomsChangedSince(layouts, rooms)) await flagSeating(school, { id: session.id });
}

/** Brings the roster in line with a session that was just saved. `before` is what it replaced. */
export async function fitRoster(school, session, before) {
  const current = before ? await school.store.rosters.forSessions([session.id]) : [];
  const admits = admitting(session);
  const members = (await presentMembers(school, session.classIds)).filter(admits);

  // Once it has started, only the edit itself adds or drops students, whoever has changed class.
  const isFixed = before && hasStarted(before, school.now()) && hasStarted(session, school.now());
  const settled = isFixed ? current : await markedEntries(school, session, current);
  const newcomers = isFixed ? members.filter(negate(admitting(before))) : members;
  const wanted = joining(settled.filter(admits), newcomers);
  await changeRoster(school, session.id, { current, wanted });

  const isPostponed = before && hasEnded(before, school.now()) && !hasEnded(session, school.now());
  if (isPostponed) await flagIfRoomsChanged(school, session);
}

/** After students join or leave these classes, updates each session that has yet to start. */
export async function followClasses(school, classIds) {
  const { store, now } = school;
  const sessions = await store.sessions.all({ classIds, startsAfter: now().toISOString() });
  if (sessions.length === 0) return;

  const members = await presentMembers(
    school,
    sessions.flatMap((session) => session.classIds),
  );
  const entries = await store.rosters.forSessions(sessions.map((session) => session.id));
  const rosters = groupBy(entries, (entry) => entry.sessionId);
  for (const session of sessions) {
    const current = rosters[session.id] ?? [];
    const marked = await markedEntries(school, session, current);
    const wanted = joining(marked, members.filter(admitting(session)));
    await changeRoster(school, session.id, { current, wanted });
  }
}
