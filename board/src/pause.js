import { setTimeout as sleep } from "node:timers/promises";

/** Waits, but no longer than until the signal. */
export const pause = (milliseconds, signal) =>
  sleep(milliseconds, null, { signal }).catch(() => {});
