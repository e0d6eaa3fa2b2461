import { Refusal } from "@chalkbell/shared/errors/index.js";
import { hasStarted } from "@chalkbell/shared/sessions.js";
import { groupBy, intersectionBy, negate, pick, unionBy, uniq } from "es-toolkit";
import { bySession, idsOf } from "../records.js";
import { flagSeating } from "../seating/attention.service.js";

const studentIdsOf = (entries) => entries.map((entry) => entry.studentId);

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
async function markedEntries({ store }, sessions) {
  const results = await store.results.all({
    examId: sessions.map((session) => session.examId),
    sessionId: idsOf(sessions),
  });
  return results.map((result) => pick(result, ["sessionId", "studentId", "classId"]));
}

/** Replaces the `current` entries, which may be only part of the roster, with the `wanted`. */
async function changeRoster(school, { id: sessionId, studentCount }, { current, wanted }) {
  const { rosters, sessions } = school.store;
  const classBefore = new Map(current.map((entry) => [entry.studentId, entry.classId]));
  const wantedIds = new Set(studentIdsOf(wanted));

  const left = current.filter((entry) => !wantedIds.has(entry.studentId));
  const changed = wanted.filter((entry) => classBefore.get(entry.studentId) !== entry.classId);
  if (left.length + changed.length === 0) return;

  if (left.length > 0 && !(await rosters.removeUnlessReferenced(sessionId, studentIdsOf(left)))) {
    throw new Refusal("session_has_results");
  }
  const joined = changed.filter((entry) => !classBefore.has(entry.studentId));
  await rosters.add(joined.map((entry) => ({ ...entry, sessionId })));
  const moved = changed.filter((entry) => classBefore.has(entry.studentId));
  for (const [classId, entries] of Object.entries(groupBy(moved, (entry) => entry.classId))) {
    await rosters.patch(sessionId, studentIdsOf(entries), { classId });
  }

  await sessions.patch(
    { id: sessionId },
    { studentCount: studentCount + joined.length - left.length },
  );
  await flagSeating(school, { id: sessionId });
}

/** Gives each new session the students who are in its classes now. */
export async function startRosters(school, sessions) {
  const members = await presentMembers(school, uniq(sessions.flatMap(({ classIds }) => classIds)));
  const rosters = sessions.map((session) =>
    members.filter(admitting(session)).map((member) => ({ ...member, sessionId: session.id })),
  );
  await school.store.rosters.add(rosters.flat());
  await school.store.sessions.patchEach(
    sessions.map(({ id }, index) => ({ id, studentCount: rosters[index].length })),
  );
}

/** Brings the roster in line with a session that was just changed from `before`. */
export async function fitRoster(school, session, before) {
  const admits = admitting(session);
  const members = (await presentMembers(school, session.classIds)).filter(admits);
  const current = await school.store.rosters.forSessions([session.id]);
  const isPostponed = hasStarted(before, school.now()) && !hasStarted(session, school.now());
  if (isPostponed)
    await school.store.rosters.patch(session.id, studentIdsOf(current), { attendance: null });

  // Once it has started, only the edit itself adds or drops students, whoever has changed class.
  const isFixed = hasStarted(before, school.now()) && hasStarted(session, school.now());
  const settled = isFixed ? current : await markedEntries(school, [session]);
  const newcomers = isFixed ? members.filter(negate(admitting(before))) : members;
  const wanted = joining(settled.filter(admits), newcomers);
  return changeRoster(school, session, { current, wanted });
}

/** After students join or leave these classes, updates each session that has yet to start. */
export async function followClasses(school, classIds) {
  const { store, now } = school;
  const sessions = await store.sessions.all({ classIds, startsAfter: now().toISOString() });
  if (sessions.length === 0) return;

  const members = await presentMembers(school, classIds);
  const rosters = bySession(await store.rosters.inClasses(idsOf(sessions), classIds));
  const marked = bySession(await markedEntries(school, sessions));
  for (const session of sessions) {
    const current = rosters[session.id] ?? [];
    const kept = intersectionBy(current, marked[session.id] ?? [], (entry) => entry.studentId);
    const wanted = joining(kept, members.filter(admitting(session)));
    await changeRoster(school, session, { current, wanted });
  }
}
