import { Refusal } from "@chalkbell/shared/errors/index.js";

const MAX_READING_MS = 30_000;

/** Reads an upload in a worker thread, which is ended if it takes too much time or memory. */
export async function readInWorker({ workers }, kind, input) {
  const reader = new URL(`../../import/kinds/${kind}.js`, import.meta.url);
  const signal = AbortSignal.timeout(MAX_READING_MS);
  try {
    return await workers.imports.run(reader, input, { signal });
  } catch (error) {
    const isTooHeavy = signal.aborted || error.code === "ERR_WORKER_OUT_OF_MEMORY";
    throw isTooHeavy ? new Refusal("import_too_heavy") : error;
  }
}
