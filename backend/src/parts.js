import { randomInt } from "node:crypto";
import { startWorkers } from "./workers.js";

/** The real clock, seeds, worker threads and log. See createApp for the rest. */
export const systemParts = () => ({
  now: () => new Date(),
  newSeed: () => randomInt(2 ** 31),
  workers: startWorkers(),
  log: console,
});
