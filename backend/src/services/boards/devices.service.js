import { matchesSearch } from "@chalkbell/shared/text.js";
import { cursorAt, positionIn } from "../../db/cursor.js";
import { refuseIfStale } from "../records.js";
import { requireLive } from "../references.js";
import { currentRoomIds, inBoardsTurn } from "./control.service.js";
import { byRoomAndName, describeDevice } from "./device-status.js";
import { issuePairingCode } from "./pairing.service.js";

export async function getDevice(school, id) {
  const device = await school.store.devices.getById(id);
  return describeDevice(school, await currentRoomIds(school), device);
}

/** The order depends on where the user is now, so the list is sorted and paged here. */
export async function listDevices(school, { roomId, search, cursor, limit }) {
  const start = cursor ? positionIn(cursor) : 0;
  const end = start + limit;
  const ownRoomIds = await currentRoomIds(school);
  const devices = (await school.store.devices.all({ roomId }))
    .filter(({ name, roomName }) => !search || matchesSearch(`${roomName} ${name}`, search))
    .map((device) => describeDevice(school, ownRoomIds, device))
    .sort((a, b) => b.isCurrentRoom - a.isCurrentRoom || byRoomAndName(a, b));
  return {
    items: devices.slice(start, end),
    nextCursor: end < devices.length ? cursorAt(end) : null,
  };
}

/** Cuts off the board that was paired, if any. This is the only time that the code is shown. */
export const startPairing = (school, id) =>
  inBoardsTurn(school, async (school) => {
    const pairingCode = await issuePairingCode(school, id);
    return { ...(await getDevice(school, id)), pairingCode };
  });

export const addDevice = (school, draft) =>
  school.exclusively(async (school) => {
    await requireLive(school.store.rooms, [draft.roomId]);
    const { id } = await school.store.devices.insert(draft);
    return startPairing(school, id);
  });

export const editDevice = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { store } = school;
    refuseIfStale(draft, await getDevice(school, id));
    await requireLive(store.rooms, [draft.roomId]);
    await store.devices.update(id, draft);
    await store.wakeBoards([id]);
    return getDevice(school, id);
  });

export const removeDevice = (school, id) =>
  school.exclusively((school) =>
    inBoardsTurn(school, async ({ store }) => {
      await store.devices.getById(id);
      await store.devices.remove(id);
      await store.wakeBoards([id]);
    }),
  );
