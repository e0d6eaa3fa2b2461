import { setTimeout as sleep } from "node:timers/promises";
import { createCover } from "./cover.js";
import { dismissMenu, grabInput } from "./grabs.js";
import { absorbTouches } from "./input.js";

const RETRY_MS = 15;
const CHECK_MS = 250;
// A menu needs time to close, and a spare Escape would reach the lesson behind it.
const RETRIES_PER_DISMISSAL = 15;

/** Waits, but no longer than until the signal. */
export const pause = (milliseconds, signal) =>
  sleep(milliseconds, null, { signal }).catch(() => {});

/**
 * Keeps the desktop covered and its input grabbed until the signal, then gives both back.
 * It rejects if the connection or the cover is lost.
 */
export async function guardDesktop(connection, { signal, onCovered, onChecked }) {
  let disturbance = new AbortController();
  let refusals = 0;
  const wake = () => disturbance.abort();
  const cover = createCover(connection, wake);

  async function check() {
    await cover.spread();
    const grabs = await grabInput(connection, cover.mainWindow);
    const isHeld = grabs.hasKeyboard && grabs.hasPointer;
    if (signal.aborted) return;
    onChecked(isHeld);
    if (!isHeld && refusals % RETRIES_PER_DISMISSAL === 0) await dismissMenu(connection, grabs);
    refusals = isHeld ? 0 : refusals + 1;
  }

  await cover.spread();
  await absorbTouches(connection, cover.windows);
  await check();
  onCovered(cover.mainWindow);

  signal.addEventListener("abort", wake);
  try {
    while (!signal.aborted) {
      if (refusals === 0) await pause(CHECK_MS, disturbance.signal);
      disturbance = new AbortController();
      await check();
      // Also keeps a contest with another always-on-top window from taking the whole processor.
      await pause(RETRY_MS, signal);
    }
  } finally {
    signal.removeEventListener("abort", wake);
  }
  await connection.ask(connection.client, "DestroyWindow", cover.mainWindow);
}
