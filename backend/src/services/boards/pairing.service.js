import { Refusal } from "@chalkbell/shared/errors/index.js";
import { isLicenceActive } from "@chalkbell/shared/licence.js";
import { DAY_MS, instantAfter } from "@chalkbell/shared/time.js";
import { digest, newSecret, randomText } from "../../auth/secrets.js";

const PAIRING_CODE_MS = DAY_MS;

const hashOfCode = (typed) => digest(typed.toUpperCase().replace(/[\s-]/g, ""));

export async function issuePairingCode({ store, now }, id) {
  await store.devices.getById(id);
  const code = `${randomText(5)}-${randomText(5)}`.toUpperCase();
  await store.devices.patch(
    { id },
    {
      pairingCodeHash: hashOfCode(code),
      pairingExpiresAt: instantAfter(now(), PAIRING_CODE_MS),
      credentialHash: null,
      lastReport: null,
    },
  );
  // The next board would not know which of these the last one had already run.
  await store.commands.expireOpen(id);
  await store.wakeBoards([id]);
  return code;
}

export async function redeemPairingCode({ database, now }, code) {
  const codeHash = hashOfCode(code);
  const board = await database.agents.findByPairingCode(codeHash, now());
  if (!board) throw new Refusal("pairing_code_wrong");
  if (!isLicenceActive(board, now())) throw new Refusal("licence_inactive");

  const { name, roomName } = await database
    .forSchool(board.institutionId)
    .devices.getById(board.id);
  const credential = newSecret();
  if (!(await database.agents.exchangePairingCode(codeHash, digest(credential)))) {
    throw new Refusal("pairing_code_wrong");
  }
  return { deviceId: board.id, name, roomName, credential };
}

/**
 * Takes the `board` that a credential led to, if any. "Removed" and "licence inactive" make a board
 * unlock, so a credential that this database never issued gets neither.
 */
export async function requireBoardInService({ database, now }, credentialHash, board) {
  if (!board) {
    const wasIssued = await database.agents.wasIssued(credentialHash);
    throw new Refusal(wasIssued ? "board_removed" : "board_unknown");
  }
  if (!isLicenceActive(board, now())) throw new Refusal("licence_inactive");
}

/** The board that holds the credential, which counts as seen now. */
export async function admitBoard(parts, credential) {
  if (!credential) throw new Refusal("board_unknown");
  const credentialHash = digest(credential);
  const board = await parts.database.agents.markSeen(credentialHash, parts.now());
  await requireBoardInService(parts, credentialHash, board);
  return board;
}
