import { followPairing, openBoard } from "./board.js";
import { getPairing } from "./pairing.js";
import { pause } from "./pause.js";
import { stayInTouch } from "./server-link.js";
import { tryCode } from "./unlock-codes.js";

const TICK_MS = 500;

async function keepTime(board, stopping) {
  while (!stopping.aborted) {
    await board.change().catch((error) => board.log.error(error.stack));
    await pause(TICK_MS, stopping);
  }
}

/**
 * Runs a paired board until `stop`, on the outside parts that it is handed.
 * `clock` comes from boardClock, and `connect(pairing)` gives what openConnection does.
 */
export async function startAgent({ display, power, clock, stateDir, connect, log }) {
  const pairing = await getPairing(stateDir);
  const board = await openBoard({ display, power, clock, stateDir, log });
  await followPairing(board, pairing);

  display.onLockChange(board.requestReport);
  display.onCode((digits) => board.change(() => tryCode(board, digits)));
  // A stored lock goes up before the network is tried.
  await board.change();

  const stopping = new AbortController();
  const running = Promise.all([
    keepTime(board, stopping.signal),
    stayInTouch(board, { connect, stateDir, stopping: stopping.signal }),
  ]);

  return {
    async stop() {
      stopping.abort();
      await running;
      await board.save();
    },
  };
}
