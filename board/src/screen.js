import { isDeepStrictEqual } from "node:util";
import { UNLOCK_CODE_LENGTH } from "@chalkbell/shared/boards/unlock-codes.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";

const isWithin = (now, from, until) => new Date(from) <= now && now < new Date(until);

/** The exam whose clock is due on the screen. A dismissed one comes back if its start is moved. */
export function currentExam({ state, clock }) {
  const exam = state.setup?.exams.find(({ start, end }) => isWithin(clock.schoolNow(), start, end));
  if (!exam) return null;
  return isDeepStrictEqual(state.dismissedExam, { id: exam.id, start: exam.start }) ? null : exam;
}

export function currentMessage({ state: { message }, clock }) {
  return message && isWithin(clock.schoolNow(), message.from, message.until) ? message : null;
}

export const shouldBeLocked = (board) => board.state.wantsLock || Boolean(currentExam(board));

function currentView(board) {
  const {
    language = "en",
    timeZone = board.clock.timeZone,
    school = "",
    room = "",
  } = board.state.setup ?? {};
  const exam = currentExam(board);
  const message = currentMessage(board);
  return {
    language,
    timeZone,
    school,
    room,
    locked: shouldBeLocked(board),
    exam: exam && { title: exam.title, start: exam.start, end: exam.end },
    message: message && { text: message.text },
    codeLength: UNLOCK_CODE_LENGTH,
  };
}

/** Shows what the state calls for. Gives null once the display confirms it, or else the failure. */
export async function showScreen(board) {
  board.shownView = currentView(board);
  try {
    await board.display.show(board.shownView);
    board.screenFailure = null;
  } catch (error) {
    const isExplained = error instanceof Refusal;
    board.log.error(isExplained ? error.message : error.stack);
    const { code, details } = isExplained ? error : new Refusal("board_fault");
    board.screenFailure = { code, details };
  }
  board.requestReport();
  return board.screenFailure;
}

export async function showScreenIfChanged(board) {
  if (!isDeepStrictEqual(currentView(board), board.shownView)) await showScreen(board);
}
