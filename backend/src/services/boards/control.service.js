import { Refusal } from "@chalkbell/shared/errors/index.js";
import { lessonsInProgress } from "@chalkbell/shared/lessons.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { hasStarted, roomIdsWatchedBy } from "@chalkbell/shared/sessions.js";
import { DAY_MS, instantAfter } from "@chalkbell/shared/time.js";
import { difference, unionBy } from "es-toolkit";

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

export async function requireControl(school, devices) {
  if (overseesSchool(school.user)) return;
  const roomIds = await currentRoomIds(school);
  if (!devices.every(({ roomId }) => roomIds.includes(roomId))) throw new Refusal("not_permitted");
}

/** The chosen devices and those in the chosen rooms, each once. */
export async function getTargets({ store }, { all, roomIds, deviceIds }) {
  await store.rooms.getByIds(roomIds);
  const devices = unionBy(
    await store.devices.all(all ? {} : { roomId: roomIds }),
    await store.devices.getByIds(deviceIds),
    (device) => device.id,
  );
  if (devices.length === 0) throw new Refusal("no_boards_there");
  return devices;
}

/** Puts a school's commands and codes in one order, without waiting behind a long import. */
export const inBoardsTurn = (school, work) => school.withLock("boards", work);
