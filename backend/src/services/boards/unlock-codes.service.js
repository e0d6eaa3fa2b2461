import { createHmac } from "node:crypto";
import {
  PRINTED_CODES_PER_BOARD,
  UNLOCK_CODE_KINDS,
  unlockCode,
} from "@chalkbell/shared/boards/unlock-codes.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { mapValues, omit, range } from "es-toolkit";
import { unlockCodesPage } from "../../print/boards/unlock-codes.js";
import { getControlledDevice, getControlledDevices, inBoardsTurn } from "./control.service.js";
import { byRoomAndName, canBeReached } from "./device-status.js";

const signerWith = (key) => (text) => createHmac("sha256", key).update(text).digest("hex");

// The key needs the server's secret, so a copy of the database opens no board.
const keyOf = (device, secret) => signerWith(secret)(`unlock codes ${device.credentialHash}`);

const countsOf = (device) => ({ app: 0, printed: 0, ...device.codeCounts });

/** What a board checks codes with. Earlier app codes lapse, as do all but the latest printed page. */
export function keypadSetup(device, secret) {
  const { app, printed } = countsOf(device);
  return {
    key: keyOf(device, secret),
    firstSerials: { app, printed: Math.max(0, printed - PRINTED_CODES_PER_BOARD) },
  };
}

/** A database restored from a backup has forgotten codes that the board knows are spent. */
export async function catchUpCodeCounts(school, board, reported) {
  const isBehind = (kind) => countsOf(board)[kind] < reported[kind];
  if (!UNLOCK_CODE_KINDS.some(isBehind)) return;

  await inBoardsTurn(school, async ({ store }) => {
    const counts = countsOf(await store.devices.getById(board.id));
    const codeCounts = mapValues(counts, (count, kind) => Math.max(count, reported[kind]));
    await store.devices.patch({ id: board.id }, { codeCounts });
  });
}

async function issueCodes({ store, user, now }, device, { kind, count, secret }) {
  const counts = countsOf(device);
  const codes = range(counts[kind], counts[kind] + count).map((serial) => ({
    deviceId: device.id,
    kind,
    serial,
    issuedBy: user.id,
    issuedAt: now().toISOString(),
  }));
  await store.unlockCodes.insertMany(codes);
  const codeCounts = { ...counts, [kind]: counts[kind] + count };
  await store.devices.patch({ id: device.id }, { codeCounts });
  return codes.map((code) => unlockCode(signerWith(keyOf(device, secret)), code));
}

export const issueAppCode = (school, deviceId, secret) =>
  inBoardsTurn(school, async (school) => {
    const device = await getControlledDevice(school, deviceId);
    if (!device.credentialHash) throw new Refusal("device_not_paired");
    if (canBeReached(device, school.now())) throw new Refusal("device_online");

    const [code] = await issueCodes(school, device, { kind: "app", count: 1, secret });
    return { deviceId, code };
  });

/** A page of new codes for each of the chosen boards that is paired. */
export const printCodes = (school, targets, secret) =>
  inBoardsTurn(school, async (school) => {
    const chosen = await getControlledDevices(school, targets);
    const devices = chosen.filter((device) => device.credentialHash);
    if (devices.length === 0) throw new Refusal("device_not_paired");

    const boards = [];
    const order = { kind: "printed", count: PRINTED_CODES_PER_BOARD, secret };
    for (const device of devices.sort(byRoomAndName)) {
      const codes = await issueCodes(school, device, order);
      boards.push({ name: device.name, roomName: device.roomName, codes });
    }
    await school.store.wakeBoards();
    return unlockCodesPage(school, boards);
  });

export async function listIssuedCodes({ store }, deviceId, query) {
  await store.devices.getById(deviceId);
  const page = await store.unlockCodes.pageForDevice(deviceId, query);
  return {
    ...page,
    items: page.items.map((code) => omit(code, ["institutionId", "position", "serial"])),
  };
}
