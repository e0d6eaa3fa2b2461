import { overseesSchool } from "@chalkbell/shared/roles.js";
import { sessionStatus } from "@chalkbell/shared/sessions.js";
import { dateIn } from "@chalkbell/shared/time.js";
import { difference, zip } from "es-toolkit";

export const dutyRoomId = (session, user) =>
  session.duties.find((duty) => duty.supervisorId === user.id)?.roomId;

/** The session's rooms whose boards the user may control because of it, while it is in progress. */
export function roomsInCharge(session, user, now) {
  if (sessionStatus(session, now) !== "in_progress") return [];
  if (overseesSchool(user)) return session.roomIds;
  if (!session.supervisorIds.includes(user.id)) return [];
  const ownRoomId = dutyRoomId(session, user);
  return ownRoomId ? [ownRoomId] : session.roomIds;
}

/** Of a supervisor's sessions in time order: today's, and the next one if today's are over. */
export function pressingDuties(sessions, now, timeZone) {
  const live = sessions.filter((session) => !session.cancelled);
  const today = dateIn(now, timeZone);
  const next = live.find((session) => sessionStatus(session, now) !== "finished");
  return live.filter((session) => session === next || dateIn(session.start, timeZone) === today);
}

/** Without the duties whose room or supervisor has left the session. */
export const fittingDuties = ({ duties, roomIds, supervisorIds }) =>
  duties.filter(
    (duty) => roomIds.includes(duty.roomId) && supervisorIds.includes(duty.supervisorId),
  );

/** Pairs the rooms that have nobody with the supervisors who have no room. */
export function filledDuties({ duties, roomIds, supervisorIds }) {
  const emptyRooms = difference(
    roomIds,
    duties.map((duty) => duty.roomId),
  );
  const unposted = difference(
    supervisorIds,
    duties.map((duty) => duty.supervisorId),
  );
  const pairs = zip(emptyRooms, unposted).filter((pair) => pair.every(Boolean));
  return [...duties, ...pairs.map(([roomId, supervisorId]) => ({ roomId, supervisorId }))];
}
