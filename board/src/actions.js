import { instantAfter, MINUTE_MS } from "@chalkbell/shared/time.js";
import { currentExam } from "./screen.js";
import { blankState } from "./state.js";

const SHUTDOWN_PATIENCE_MS = 2 * MINUTE_MS;

/** A person's unlock, by command or code. Unlike a rule's, it also ends exam mode. */
export function unlockByHand(board) {
  const { state } = board;
  const exam = currentExam(board);
  if (exam) state.dismissedExam = { id: exam.id, start: exam.start };
  state.wantsLock = false;
  state.wrongGuesses = blankState().wrongGuesses;
}

export function putUpMessage({ state, clock }, { text, seconds }) {
  const from = clock.schoolNow().toISOString();
  state.message = { text, from, until: instantAfter(from, seconds * 1000) };
}

/** Gives null if the system agreed, or else the failure. */
export async function shutDown(board) {
  // A board that could not note this shutdown would repeat it when next switched on.
  if (!(await board.save())) return { code: "board_disk_unwritable", details: {} };
  try {
    if (!board.offSince) await board.power.shutDown();
  } catch (error) {
    board.log.error(`Cannot shut down: ${error.message}`);
    return { code: "shutdown_refused", details: { reason: error.message } };
  }
  board.offSince = board.clock.now();
  board.state.message = null;
  board.requestReport();
  return null;
}

/** A shutdown can be called off after the system agreed to it. The board then goes back to work. */
export function resumeIfStillOn(board) {
  if (!board.offSince || board.clock.now() - board.offSince < SHUTDOWN_PATIENCE_MS) return;
  board.offSince = null;
  board.requestReport();
}
