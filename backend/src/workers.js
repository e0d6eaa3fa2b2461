import { availableParallelism } from "node:os";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { Piscina } from "piscina";

const IDLE_MS = 60_000;

// One core is left for the requests that must not wait, such as a lock command.
const SPARE_CORES = Math.max(1, Math.min(4, availableParallelism() - 1));

function workerPool(maxThreads, resourceLimits) {
  const pool = new Piscina({
    filename: new URL("worker-thread.js", import.meta.url).href,
    minThreads: 0,
    maxThreads,
    resourceLimits,
    idleTimeout: IDLE_MS,
  });

  return {
    /** Calls the default export of the module at `moduleUrl` with `input`, in another thread. */
    async run(moduleUrl, input, options) {
      const { refusal, output } = await pool.run({ moduleUrl: moduleUrl.href, input }, options);
      if (refusal) throw new Refusal(refusal.code, refusal.details);
      return output;
    },
    close: () => pool.destroy(),
  };
}

/** A pool for each kind of heavy work, so that a long import never holds up a scan. */
export function startWorkers() {
  const pools = {
    scans: workerPool(SPARE_CORES),
    // A crafted workbook ends its own thread, not the server.
    imports: workerPool(2, { maxOldGenerationSizeMb: 512 }),
    planning: workerPool(2),
  };
  return { ...pools, close: () => Promise.all(Object.values(pools).map((pool) => pool.close())) };
}
