import { pause } from "../../pause.js";
import { dismissMenu, grabInput } from "./grabs.js";

const RETRY_MS = 15;
const CHECK_MS = 250;
// A menu needs time to close, and a spare Escape would reach the lesson behind it.
const RETRIES_PER_DISMISSAL = 15;

/**
 * Keeps the cover on top and the input grabbed until the signal, and tells `onChecked` each time
 * whether the input is held. It rejects if the connection or the cover is lost.
 */
export async function guardDesktop(connection, cover, { signal, onChecked }) {
  let disturbance = new AbortController();
  const wake = () => disturbance.abort();
  cover.onDisturbed(wake);
  signal.addEventListener("abort", wake);

  try {
    let refusals = 0;
    while (!signal.aborted) {
      disturbance = new AbortController();
      await cover.spread();
      const grabs = await grabInput(connection, cover.mainWindow);
      if (signal.aborted) return;

      const isHeld = grabs.hasKeyboard && grabs.hasPointer;
      onChecked?.(isHeld);
      if (!isHeld && refusals % RETRIES_PER_DISMISSAL === 0) await dismissMenu(connection, grabs);
      refusals = isHeld ? 0 : refusals + 1;

      // Also keeps a contest with another always-on-top window from taking the whole processor.
      await pause(RETRY_MS, signal);
      if (isHeld) await pause(CHECK_MS, disturbance.signal);
    }
  } finally {
    signal.removeEventListener("abort", wake);
  }
}
