import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { connect } from "./connection.js";
import { guardDesktop, pause } from "./guard.js";
import { forwardInput } from "./input.js";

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

  function onCovered(window) {
    coverWindow = window;
    events.emit("damage");
  }

  async function hold(signal) {
    const connection = await connect(address);
    try {
      forwardInput(connection, events);
      await guardDesktop(connection, { signal, onCovered, onChecked: setHeld });
    } finally {
      coverWindow = null;
      connection.close();
    }
  }

  async function keepTrying(signal) {
    while (!signal.aborted) {
      try {
        await hold(signal);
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
    // A frozen X server gives input back as soon as it runs again, so it is not waited for.
    await Promise.race([finished, sleep(PATIENCE_MS, null, { ref: false })]);
  }

  return { engage, release, isHeld: () => isHeld, coverWindow: () => coverWindow };
}
