import { MAX_REPORTED_EVENTS } from "@chalkbell/shared/boards/protocol.js";
import { currentExam, currentMessage, shouldBeLocked } from "./screen.js";
import { knownCodeCounts } from "./unlock-codes.js";

const CLOCK_TOLERANCE_MS = 2000;

export const isOutOfStep = (clock, serverNow) =>
  Math.abs(new Date(serverNow) - clock.schoolNow()) > CLOCK_TOLERANCE_MS;

function statusOf(board) {
  const { state, clock, display } = board;
  // The display's word, not the state's: a board that can be used is never reported as locked.
  const isLocked = display.isLocked();
  const stateWhileOn = isLocked ? "locked" : "online";
  return {
    state: board.offSince ? "off" : stateWhileOn,
    clock: clock.now().toISOString(),
    timeZone: clock.timeZone,
    message: currentMessage(board),
    exam: isLocked ? currentExam(board) : null,
    lockFailure: shouldBeLocked(board) && !isLocked ? board.screenFailure : null,
    rules: state.setup?.rules.map(({ id, version }) => ({ id, version })),
    codeCounts: state.setup && knownCodeCounts(state),
  };
}

/** Tells the server how the board is and what has happened, and learns the time from its answer. */
export async function sendReport(board, connection) {
  const { state, clock } = board;
  board.upToDate = new AbortController();
  const events = state.events.slice(0, MAX_REPORTED_EVENTS);
  const sentAt = clock.now();
  const { now } = await connection.report({ ...statusOf(board), events });

  state.events = state.events.filter((event) => !events.includes(event));
  if (state.events.length > 0) board.requestReport();

  const wasPrompt = Math.abs(clock.now() - sentAt) <= CLOCK_TOLERANCE_MS;
  if (wasPrompt && isOutOfStep(clock, now)) {
    state.clockOffsetMs = new Date(now) - clock.now();
    clock.offsetMs = state.clockOffsetMs;
    await board.save();
  }
}
