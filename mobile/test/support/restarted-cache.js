import { setImmediate } from "node:timers/promises";
import { openQueryCache } from "../../src/services/query-cache.js";
import { readKey } from "../../src/services/reads.js";

/** A function that gives what the next start of the app finds cached. */
export async function afterRestart(storage, userId) {
  await setImmediate();
  const { queryClient } = await openQueryCache(storage, userId);
  return (path, params) => queryClient.getQueryData(readKey(path, params));
}
