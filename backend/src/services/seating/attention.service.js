import { roomsChangedSince } from "@chalkbell/shared/seating.js";
import { hasEnded } from "@chalkbell/shared/sessions.js";
import { xor } from "es-toolkit";

/** A saved seating plan is never changed silently: it is marked as needing attention. */
export const flagSeating = ({ store }, sessionFilter) =>
  store.sessions.patch(
    { ...sessionFilter, seatingStatus: "ready" },
    { seatingStatus: "attention" },
  );

/** Whether the rooms of a session that was just saved differ from those that it was seated in. */
export async function haveRoomsChanged({ store, now }, session, before) {
  if (xor(before.roomIds, session.roomIds).length > 0) return true;

  // A past plan is not flagged when a room's layout changes, so it is checked if it comes back into use.
  const isPostponed = hasEnded(before, now()) && !hasEnded(session, now());
  if (!isPostponed) return false;
  const layouts = await store.seats.layoutsForSessions([session.id]);
  return roomsChangedSince(layouts, await store.rooms.getByIds(session.roomIds));
}
