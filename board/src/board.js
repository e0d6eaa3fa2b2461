import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { resumeIfStillOn } from "./actions.js";
import { runCommand } from "./commands.js";
import { noteRuleArrivals, runDueRules } from "./rules.js";
import { showScreenIfChanged } from "./screen.js";
import { blankState, openState } from "./state.js";

/** What the agent's functions take first, as `board`: its parts, its state, and what is going on now. */
export async function openBoard({ display, power, clock, stateDir, log }) {
  const { state, save } = await openState(stateDir, log);
  clock.offsetMs = state.clockOffsetMs;
  let queue = Promise.resolve();
  let checkedMinute;

  async function followClock() {
    resumeIfStillOn(board);
    const now = clock.now();
    const minute = Math.floor(now / MINUTE_MS);
    if (minute === checkedMinute) return;
    checkedMinute = minute;
    await runDueRules(board, now);
  }

  const board = {
    display,
    power,
    clock,
    log,
    state,
    save,
    shownView: null,
    screenFailure: null,
    offSince: null,

    /** Aborted once there is something to tell the server, which cuts a waiting poll short. */
    upToDate: new AbortController(),
    requestReport: () => board.upToDate.abort(),

    /**
     * Runs changes one at a time. Rules that have fallen due go first, so that a command always
     * comes after them, and the screen follows.
     */
    change(work) {
      const result = queue.then(async () => {
        await followClock();
        const outcome = await work?.();
        await showScreenIfChanged(board);
        return outcome;
      });
      queue = result.catch(() => {});
      return result;
    },
  };
  return board;
}

export const takeNews = (board, { setup, commands, now }) =>
  board.change(async () => {
    if (setup) {
      board.state.setup = setup;
      noteRuleArrivals(board);
      await board.save();
      board.requestReport();
    }
    for (const command of commands) await runCommand(board, command, now);
  });

/** Unlocks, and drops the rules and exams. */
export const standDown = (board) =>
  board.change(async () => {
    if (!board.state.setup) return;
    Object.assign(board.state, { setup: null, ruleHistory: {}, wantsLock: false, message: null });
    await board.save();
  });

/** A board that has been paired anew keeps nothing from before. */
export async function followPairing(board, pairing) {
  if (board.state.pairingId === pairing.id) return;
  Object.assign(board.state, blankState(), { pairingId: pairing.id });
  board.clock.offsetMs = 0;
  await board.save();
}
