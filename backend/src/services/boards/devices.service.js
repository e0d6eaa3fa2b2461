import { clockWarnings, deviceState, isReachable } from "@chalkbell/shared/boards/devices.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { compareNames, matchesSearch } from "@chalkbell/shared/text.js";
import { pick } from "es-toolkit";
import { cursorAt, positionIn } from "../../db/queries/boards/history.js";
import { requireLive } from "../references.js";
import { currentRoomIds, inBoardsTurn } from "./control.service.js";
import { issuePairingCode } from "./pairing.service.js";

export const stateAt = ({ lastReport, lastSeen }, now) =>
  deviceState({ state: lastReport?.state, lastSeen }, now);

export const canBeReached = (device, now) => isReachable({ state: stateAt(device, now) });

export const byRoomAndName = (a, b) =>
  compareNames(a.roomName, b.roomName) || compareNames(a.name, b.name);

/** The device as the user sees it, with nothing secret. */
function describeDevice({ institution, user, now }, ownRoomIds, device) {
  const { lastReport: report } = device;
  const isAhead = (instant) => new Date(instant) > now();
  const isCurrentRoom = ownRoomIds.includes(device.roomId);
  return {
    ...pick(device, [
      "id",
      "name",
      "roomId",
      "roomName",
      "lastSeen",
      "pairingExpiresAt",
      "version",
    ]),
    state: stateAt(device, now()),
    paired: Boolean(device.credentialHash),
    message: report?.message && isAhead(report.message.until) ? report.message : null,
    exam: report?.exam && isAhead(report.exam.end) ? report.exam : null,
    lockFailure: report?.lockFailure ?? null,
    timeZone: report?.timeZone ?? null,
    clockSkewSeconds: report?.clockSkewSeconds ?? null,
    warnings: report ? clockWarnings(report, institution, now()) : [],
    isCurrentRoom,
    canControl: isCurrentRoom || overseesSchool(user),
  };
}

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
    const current = await getDevice(school, id);
    if (draft.version !== current.version) throw new Refusal("stale_version", { current });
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
