import path from "node:path";
import { findJson, writePrivateJson } from "./private-files.js";

/** All that a board remembers across a restart. */
export const blankState = () => ({
  pairingId: null,
  /** The server's names, rules, exams and keypad key. */
  setup: null,
  /** How far the server's clock is ahead of the board's. */
  clockOffsetMs: 0,
  /** What rules and commands call for. An exam locks the board whatever this says. */
  wantsLock: false,
  lastLockCommandAt: null,
  /** When a rule or a code last locked or unlocked the board, by its own clock. */
  lastLocalChangeAt: null,
  message: null,
  dismissedExam: null,
  /** By rule id: `{ version, countsFrom, turnsTaken }`. */
  ruleHistory: {},
  startedCommandIds: [],
  usedCodes: { app: [], printed: [] },
  wrongGuesses: { count: 0, lastAt: null },
  /** What the server has yet to be told. */
  events: [],
});

/** `save` gives whether it worked. A full disk must not stop a board from unlocking. */
export async function openState(stateDir, log) {
  const file = path.join(stateDir, "state.json");
  const stored = await findJson(file).catch((error) => {
    log.error(`Starting afresh: ${error.message}`);
  });
  const state = { ...blankState(), ...stored };

  async function save() {
    try {
      await writePrivateJson(file, state);
      return true;
    } catch (error) {
      log.error(`Cannot save the board's state: ${error.message}`);
      return false;
    }
  }

  return { state, save };
}
