import { createHmac } from "node:crypto";
import {
  PRINTED_CODES_PER_BOARD,
  UNLOCK_CODE_KINDS,
  unlockCode,
} from "@chalkbell/shared/boards/unlock-codes.js";
import { unlockByHand } from "./actions.js";

// An offline board cannot know how many codes were given out and never typed.
const LOOK_AHEAD = 50;

// The wait does not grow, or a student could keep the teacher out for a lesson by guessing.
const FREE_GUESSES = 5;
const WAIT_SECONDS = 60;

function findCode({ setup, usedCodes }, digits) {
  const { key, firstSerials } = setup.keypad;
  const sign = (text) => createHmac("sha256", key).update(text).digest("hex");

  for (const kind of UNLOCK_CODE_KINDS) {
    const last = Math.max(firstSerials[kind], ...usedCodes[kind]) + LOOK_AHEAD;
    for (let serial = firstSerials[kind]; serial <= last; serial += 1) {
      const code = { kind, serial };
      if (!usedCodes[kind].includes(serial) && unlockCode(sign, code) === digits) return code;
    }
  }
  return undefined;
}

/** How many codes of each kind the board knows to have been given out. Printed ones come by the page. */
export function knownCodeCounts({ setup, usedCodes }) {
  const { app, printed } = setup.keypad.firstSerials;
  const pageCountAt = (serial) => Math.floor(serial / PRINTED_CODES_PER_BOARD) + 1;
  const pageCount = Math.max(
    printed > 0 ? pageCountAt(printed) : 0,
    ...usedCodes.printed.map(pageCountAt),
  );
  return {
    app: Math.max(app, ...usedCodes.app.map((serial) => serial + 1)),
    printed: pageCount * PRINTED_CODES_PER_BOARD,
  };
}

function secondsToWait({ state, clock }) {
  const { count, lastAt } = state.wrongGuesses;
  if (count < FREE_GUESSES) return 0;
  // Measured either way, so that a clock set back by a year does not shut the keypad for a year.
  const waited = Math.abs(clock.now() - new Date(lastAt)) / 1000;
  return Math.max(0, Math.ceil(WAIT_SECONDS - waited));
}

function refusalBy(board) {
  const waitSeconds = secondsToWait(board);
  return waitSeconds > 0 ? { accepted: false, waitSeconds } : { accepted: false };
}

/** Checks digits typed on the lock screen, with no network. Gives `{ accepted, waitSeconds? }`. */
export async function tryCode(board, digits) {
  const { state, clock } = board;
  if (!state.setup || secondsToWait(board) > 0) return refusalBy(board);

  const code = findCode(state, digits);
  if (code) {
    state.usedCodes[code.kind].push(code.serial);
    state.events.push({ type: "codeUsed", ...code, at: clock.schoolNow().toISOString() });
    state.lastLocalChangeAt = clock.now().toISOString();
    unlockByHand(board);
  } else {
    state.wrongGuesses = { count: state.wrongGuesses.count + 1, lastAt: clock.now().toISOString() };
  }
  await board.save();
  return code ? { accepted: true } : refusalBy(board);
}
