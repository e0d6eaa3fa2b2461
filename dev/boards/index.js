import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import {
  issuePairingCode,
  redeemPairingCode,
} from "@chalkbell/backend/services/boards/pairing.service.js";
import { sendCommand } from "@chalkbell/backend/services/boards/commands.service.js";
import { byRoomAndName } from "@chalkbell/backend/services/boards/device-status.js";
import { enterSchool } from "@chalkbell/backend/services/school-context.js";
import { findPairing, pairBoard } from "@chalkbell/board/pairing.js";
import { uniqBy } from "es-toolkit";
import { hasDemoAgent } from "../demo/boards.js";
import { DEMO_CODE } from "../demo/logins.js";
import { screenRoutes } from "./screens.routes.js";
import { standInBoard } from "./stand-in-board.js";

export { startTestBoard } from "./stand-in-board.js";

const ROOMS_LOCKED_AT_FIRST = ["A103", "B104", "C102"];
const OFF_MS = 30_000;

async function findDemoSchool(parts) {
  const institution = await parts.database.institutions.findByCode(DEMO_CODE);
  if (!institution) return undefined;
  const user = await parts.database.forSchool(institution.id).users.findFirst({ role: "admin" });
  return enterSchool(parts, { institution, user });
}

/** Goes straight to the service, so that the backend need not be listening yet. */
async function pairDirectly(parts, school, device, stateDir) {
  const connect = () => ({ pair: (code) => redeemPairingCode(parts, code), close() {} });
  await pairBoard({ connect, code: await issuePairingCode(school, device.id), stateDir });
}

async function startDemoBoard({ url, parts, stateDir, stopping }, school, device) {
  const folder = path.join(stateDir, device.roomName);
  const isPaired = device.credentialHash && (await findPairing(folder))?.deviceId === device.id;
  if (!isPaired) await pairDirectly(parts, school, device, folder);
  if (!device.lastSeen && ROOMS_LOCKED_AT_FIRST.includes(device.roomName)) {
    await sendCommand(school, device.id, { type: "lock" });
  }

  let powerCycle;
  async function switchOffAndOn() {
    await board.switchOff();
    await sleep(OFF_MS, null, { signal: stopping }).then(board.switchOn, () => {});
  }

  const board = standInBoard({
    url,
    stateDir: folder,
    now: parts.now,
    timeZone: school.institution.timeZone,
    power: {
      async shutDown() {
        powerCycle = switchOffAndOn();
      },
    },
  });
  await board.switchOn();

  return Object.assign(board, {
    device,
    async stop() {
      await powerCycle;
      await board.switchOff();
    },
  });
}

/** Runs the demo school's boards, as real agents. `router` serves the page of their screens. */
export async function startDemoBoards({ url, parts, stateDir }) {
  const school = await findDemoSchool(parts);
  const devices = school ? (await school.store.devices.all()).filter(hasDemoAgent) : [];

  const stopping = new AbortController();
  const surroundings = { url, parts, stateDir, stopping: stopping.signal };
  const boards = await Promise.all(
    uniqBy(devices.sort(byRoomAndName), ({ roomName }) => roomName).map((device) =>
      startDemoBoard(surroundings, school, device),
    ),
  );

  return {
    router: screenRoutes(boards),
    async stop() {
      stopping.abort();
      await Promise.all(boards.map((board) => board.stop()));
    },
  };
}
