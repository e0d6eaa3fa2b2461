import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { pause } from "../../pause.js";
import { withConnection } from "./connection.js";
import { raiseCover } from "./cover.js";
import { guardDesktop } from "./guard.js";
import { forwardInput } from "./input.js";
import { endStopgap } from "./stopgap.js";

const PATIENCE_MS = 4000;
const RECONNECT_MS = 1000;

/**
 * A lock that is tried for as long as it is wanted. Each try has a connection of its own, and
 * X gives input back when that closes, so no fault can leave an unlocked board grabbed.
 */
export function createLock(address, events) {
  const tries = new EventEmitter().setMaxListeners(0);
  let wanted = null;
  let finished = Promise.resolve();
  let isHeld = false;
  let coverWindow = null;

  function setHeld(next) {
    if (next === isHeld) return;
    isHeld = next;
    if (isHeld) tries.emit("outcome", null);
    events.emit("lockChange", isHeld);
  }

  async function hold(connection, signal) {
    forwardInput(connection, events);
    const cover = await raiseCover(connection);
    await endStopgap(connection);
    try {
      coverWindow = cover.mainWindow;
      events.emit("damage");
      await guardDesktop(connection, cover, { signal, onChecked: setHeld });
    } finally {
      coverWindow = null;
    }
    await cover.remove();
  }

  async function keepTrying(signal) {
    while (!signal.aborted) {
      try {
        await withConnection(address, (connection) => hold(connection, signal));
      } catch (error) {
        if (isHeld) {
          setHeld(false);
        } else if (!signal.aborted) {
          tries.emit("outcome", error);
          await pause(RECONNECT_MS, signal);
        }
      }
    }
  }

  async function engage() {
    if (!wanted) {
      wanted = new AbortController();
      const { signal } = wanted;
      finished = finished.then(() => keepTrying(signal));
    }
    if (isHeld) return;
    const [failure] = await once(tries, "outcome", {
      signal: AbortSignal.timeout(PATIENCE_MS),
    }).catch(() => [new Refusal(coverWindow ? "display_input_busy" : "display_unreachable")]);
    if (failure) throw failure;
  }

  async function release() {
    wanted?.abort();
    wanted = null;
    setHeld(false);
    // Where the display cannot be reached, there is no stopgap to end.
    finished = finished.then(() => withConnection(address, endStopgap).catch(() => {}));
    // A frozen X server gives input back as soon as it runs again, so it is not waited for.
    await Promise.race([finished, sleep(PATIENCE_MS, null, { ref: false })]);
  }

  return { engage, release, isHeld: () => isHeld, coverWindow: () => coverWindow };
}
