import { LOCK_ACTIONS } from "@chalkbell/shared/boards/commands.js";
import { COMMANDS_PER_REPLY } from "@chalkbell/shared/boards/protocol.js";
import { putUpMessage, shutDown, unlockByHand } from "./actions.js";
import { currentExam, showScreen } from "./screen.js";

// The server repeats only unanswered commands, the oldest first.
const REMEMBERED_COMMANDS = 5 * COMMANDS_PER_REPLY;

/** Whether a rule, exam or code called for the opposite while this lock or unlock was on its way. */
function isOvertaken(board, { type, issuedAt }, serverNow) {
  const { state, clock } = board;
  const waitedMs = new Date(serverNow) - new Date(issuedAt);
  const cameMeanwhile = (at, now) =>
    at !== null && new Date(at) <= now && now - new Date(at) < waitedMs;

  const exam = currentExam(board);
  if (exam) return type === "unlock" && cameMeanwhile(exam.start, clock.schoolNow());
  const isOpposite = state.wantsLock !== (type === "lock");
  return isOpposite && cameMeanwhile(state.lastLocalChangeAt, clock.now());
}

async function start(board, command) {
  const { state } = board;
  if (command.type === "shutdown") return shutDown(board);

  if (command.type === "message") {
    putUpMessage(board, command.payload);
  } else {
    if (command.type === "lock") state.wantsLock = true;
    else unlockByHand(board);
    state.lastLockCommandAt = command.issuedAt;
  }
  // One write holds both the command's id and its effect, so a crash leaves both or neither.
  await board.save();
  const failure = await showScreen(board);
  if (failure && command.type === "message") state.message = null;
  return failure;
}

/** Gives null once the effect is confirmed, or else the failure. */
async function carryOut(board, command, serverNow) {
  const { state } = board;
  if (state.startedCommandIds.includes(command.id)) {
    // The agent stopped before it could answer. The effect is in its state, and needs only checking.
    return command.type === "shutdown"
      ? { code: "shutdown_unconfirmed", details: {} }
      : showScreen(board);
  }
  if (LOCK_ACTIONS.includes(command.type) && isOvertaken(board, command, serverNow)) {
    return { code: "command_overtaken", details: {} };
  }
  state.startedCommandIds = [...state.startedCommandIds, command.id].slice(-REMEMBERED_COMMANDS);
  return start(board, command);
}

export async function runCommand(board, command, serverNow) {
  const failure = await carryOut(board, command, serverNow);
  board.state.events.push({ type: "commandEnded", commandId: command.id, failure });
  // The power may go before the answer is sent.
  if (command.type === "shutdown") await board.save();
  board.requestReport();
}
