import { randomUUID } from "node:crypto";
import { access, constants } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { findJson, makePrivateFolder, writePrivateJson } from "./private-files.js";

// The agent only reads this file, so a board can be paired or given new pins while it runs.
const fileIn = (stateDir) => path.join(stateDir, "pairing.json");

/** `{ id, deviceId, server, pins, credential }` */
export const findPairing = (stateDir) => findJson(fileIn(stateDir));

export async function getPairing(stateDir) {
  const pairing = await findPairing(stateDir);
  if (!pairing) throw new Refusal("board_has_no_pairing", { stateDir });
  return pairing;
}

export async function pairBoard({ connect, server, pins, code, stateDir }) {
  // The code works once, so the folder is tried first.
  await makePrivateFolder(stateDir);
  await access(stateDir, constants.W_OK);

  const connection = connect({ server, pins });
  const { deviceId, credential, name, roomName } = await connection
    .pair(code)
    .finally(connection.close);
  const pairing = { id: randomUUID(), deviceId, server, pins, credential };
  await writePrivateJson(fileIn(stateDir), pairing);
  return { name, roomName };
}

/** Refuses pins that the server's present key does not match, since they would strand the board. */
export async function replacePins({ connect, pins, stateDir }) {
  const pairing = { ...(await getPairing(stateDir)), pins };
  const connection = connect({ server: pairing.server, pins });
  await connection.checkHealth().finally(connection.close);
  await writePrivateJson(fileIn(stateDir), pairing);
}
