import { Refusal } from "@chalkbell/shared/errors/index.js";
import { lessonsInProgress } from "@chalkbell/shared/lessons.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { hasStarted, roomIdsWatchedBy } from "@chalkbell/shared/sessions.js";
import { DAY_MS, instantAfter } from "@chalkbell/shared/time.js";
import { difference, isSubset, unionBy } from "es-toolkit";

/** The rooms where the user has a lesson or supervises an exam at this moment. */
export async function currentRoomIds({ store, user, institution, now }) {
  const lessons = await store.lessons.all({ teacherId: user.id });
  const session = await store.sessions.findFirst({
    supervisorIds: user.id,
    cancelled: false,
    startsFrom: instantAfter(now(), -DAY_MS),
    endsAfter: now().toISOString(),
  });
  const teachingIn = lessonsInProgress(lessons, now(), institution.timeZone).map(
    (lesson) => lesson.roomId,
  );
  if (!session || !hasStarted(session, now())) return teachingIn;

  // A supervisor who has a room gets none of the session's others, even one on their timetable.
  return [...roomIdsWatchedBy(session, user.id), ...difference(teachingIn, session.roomIds)];
}

async function requireControl(school, roomIds) {
  if (overseesSchool(school.user)) return;
  if (!isSubset(await currentRoomIds(school), roomIds)) throw new Refusal("not_permitted");
}

export async function getControlledDevice(school, id) {
  const device = await school.store.devices.getById(id);
  await requireControl(school, [device.roomId]);
  return device;
}

/** The chosen devices and those in the chosen rooms, each once, if the user controls them all. */
export async function findControlledDevices(school, { all, roomIds, deviceIds }) {
  const { store, user } = school;
  if (all && !overseesSchool(user)) throw new Refusal("not_permitted");
  await store.rooms.getByIds(roomIds);
  const chosen = await store.devices.getByIds(deviceIds);
  await requireControl(school, [...roomIds, ...chosen.map((device) => device.roomId)]);

  const inRooms = await store.devices.all(all ? {} : { roomId: roomIds });
  return unionBy(inRooms, chosen, (device) => device.id);
}

export async function getControlledDevices(school, targets) {
  const devices = await findControlledDevices(school, targets);
  if (devices.length === 0) throw new Refusal("no_boards_there");
  return devices;
}

/** Puts a school's commands and codes in one order, without waiting behind a long import. */
export const inBoardsTurn = (school, work) => school.withLock("boards", work);
