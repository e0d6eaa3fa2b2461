import { roomIdsWatchedBy } from "@chalkbell/shared/sessions.js";
import { difference, groupBy } from "es-toolkit";
import { classTimetablePages } from "../../print/weeks/class-timetable.js";
import { dutyRosterPages } from "../../print/weeks/duty-roster.js";
import { startingWithin } from "../date-range.js";

/** The live sessions of these dates in time order, and a way to name their rooms. */
async function readRange({ store, institution }, range, filter) {
  const sessions = await store.sessions.all({
    ...filter,
    cancelled: false,
    ...startingWithin(range, institution.timeZone),
  });
  const rooms = await store.rooms.preload(sessions.flatMap((session) => session.roomIds));
  return { sessions, nameRooms: (roomIds) => rooms.getByIds(roomIds).map((room) => room.name) };
}

export async function printClassTimetable(school, { classId, ...range }) {
  const { store, institution } = school;
  if (classId) await store.classes.getById(classId);
  const { sessions, nameRooms } = await readRange(school, range, { classIds: classId });

  const entries = sessions.flatMap((session) => {
    const roomNames = nameRooms(session.roomIds);
    return session.classIds.map((id) => ({ id, session, roomNames }));
  });
  const byClass = groupBy(entries, (entry) => entry.id);
  const classes = await store.classes.all({ id: classId ?? Object.keys(byClass) });
  return classTimetablePages({
    institution,
    range,
    classes: classes.map(({ id, name }) => ({ name, entries: byClass[id] ?? [] })),
  });
}

function unwatchedRoomIds(session) {
  const watched = session.supervisorIds.flatMap((id) => roomIdsWatchedBy(session, id));
  return difference(session.roomIds, watched);
}

export async function printDutyRoster(school, { supervisorId, ...range }) {
  const { store, institution } = school;
  if (supervisorId) await store.users.getById(supervisorId);
  const { sessions, nameRooms } = await readRange(school, range, { supervisorIds: supervisorId });

  const entries = sessions.flatMap((session) =>
    session.supervisorIds.map((id) => ({
      id,
      session,
      roomNames: nameRooms(roomIdsWatchedBy(session, id)),
    })),
  );
  const bySupervisor = groupBy(entries, (entry) => entry.id);
  const users = await store.users.all({ id: supervisorId ?? Object.keys(bySupervisor) });
  const unwatched = sessions
    .map((session) => ({ session, roomNames: nameRooms(unwatchedRoomIds(session)) }))
    .filter(({ roomNames }) => roomNames.length > 0);
  return dutyRosterPages({
    institution,
    range,
    supervisors: users.map(({ id, displayName }) => ({
      name: displayName,
      entries: bySupervisor[id] ?? [],
    })),
    unwatched: supervisorId ? [] : unwatched,
  });
}
