import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { followPairing, standDown, takeNews } from "./board.js";
import { getPairing } from "./pairing.js";
import { pause } from "./pause.js";
import { isOutOfStep, sendReport } from "./reports.js";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const LONGEST_GIVE_WAY_MS = 500;

// No other error unlocks a board, or breaking its network would.
const REASONS_TO_STAND_DOWN = ["board_removed", "licence_inactive"];

/** Jittered, so that a district's boards do not all come back at the same moment. */
export function retryDelayMs(failures, random = Math.random) {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return ceiling * (0.25 + 0.75 * random());
}

/** A slow answer means that many boards are reporting at once. Their reports should beat this poll. */
async function reportAndGiveWay(board, connection) {
  const started = performance.now();
  await sendReport(board, connection);
  await sleep(Math.min(2 * (performance.now() - started), LONGEST_GIVE_WAY_MS));
}

async function pollOnce(board, connection) {
  const { signal } = board.upToDate;
  let news;
  try {
    news = await connection.poll(board.state.setup?.version, signal);
  } catch (error) {
    if (signal.aborted) return;
    throw error;
  }
  if (isOutOfStep(board.clock, news.now)) board.requestReport();
  await takeNews(board, news);
}

/** One request at a time, so that reports reach the server in the order that they were made. */
async function converse(board, connection, { stopping, isPairingUnchanged, onPolled }) {
  board.requestReport();
  while (!stopping.aborted) {
    if (board.upToDate.signal.aborted) {
      await reportAndGiveWay(board, connection);
    } else if (board.offSince) {
      await once(board.upToDate.signal, "abort");
    } else if (await isPairingUnchanged()) {
      await pollOnce(board, connection);
      onPolled();
    } else {
      return;
    }
  }
  // A shutdown stops the agent, perhaps before it has said so.
  await board.change();
  if (board.state.events.length > 0) await sendReport(board, connection);
}

/** Reports and polls until `stopping` fires, and reconnects after any failure. */
export async function stayInTouch(board, { connect, stateDir, stopping }) {
  let failures = 0;
  let lastProblem;
  stopping.addEventListener("abort", board.requestReport);

  function onPolled() {
    if (lastProblem) board.log.info("The server is answering again");
    failures = 0;
    lastProblem = undefined;
  }

  while (!stopping.aborted) {
    try {
      const pairing = await getPairing(stateDir);
      await board.change(() => followPairing(board, pairing));
      const connection = connect(pairing);
      // A new pairing or new pins need no restart.
      const isPairingUnchanged = async () => isDeepStrictEqual(await getPairing(stateDir), pairing);
      const conditions = { stopping, isPairingUnchanged, onPolled };
      await converse(board, connection, conditions).finally(connection.close);
    } catch (error) {
      if (REASONS_TO_STAND_DOWN.includes(error.code)) await standDown(board);
      if (error.message !== lastProblem) board.log.error(error.message);
      lastProblem = error.message;
      await pause(retryDelayMs(failures), stopping);
      failures += 1;
    }
  }
}
