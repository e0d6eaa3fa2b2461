import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { isWithheld } from "./query-cache.js";
import { readAhead } from "./reads-ahead.js";
import { listRead, oneRead, readKey } from "./reads.js";

export const FRESH_FOR_MS = 15 * MINUTE_MS;

class Interrupted extends Error {}

/** Fills the cache for offline use, one request at a time. It asks for nothing that is still fresh. */
export function createAheadFetcher({
  api,
  cache: { queryClient, keepLongest },
  profile,
  isOnline,
}) {
  const listedAt = new WeakMap();
  let running;
  let isClosed = false;

  function answeredAt(queryKey) {
    const { dataUpdatedAt = 0, error, errorUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
    return isWithheld(error) ? errorUpdatedAt : dataUpdatedAt;
  }

  // What is fetched ahead is only a fallback: a screen that opens it online still asks again.
  const markStale = (queryKey) => queryClient.invalidateQueries({ queryKey, refetchType: "none" });

  async function obtain(read, freshForMs = FRESH_FOR_MS) {
    if (isClosed || !isOnline()) throw new Interrupted();
    if (Date.now() - answeredAt(read.queryKey) >= freshForMs) {
      // One read that fails must not cost the user the rest.
      await queryClient.query(read).catch(() => {});
      markStale(read.queryKey);
    }
    keepLongest(read.queryKey);
    return queryClient.getQueryData(read.queryKey);
  }

  const reader = {
    one: (path, params, freshForMs) => obtain(oneRead(api, path, params), freshForMs),

    async list(path, params, freshForMs) {
      const records = (await obtain(listRead(api, path, params), freshForMs)) ?? [];
      const time = answeredAt(readKey(path, params));
      for (const record of records) listedAt.set(record, time);
      return records;
    },

    /** A list holds its records whole, so a record's own read needs no request. */
    fill(path, record) {
      const [queryKey, updatedAt] = [readKey(path), listedAt.get(record)];
      if (updatedAt > answeredAt(queryKey)) {
        queryClient.setQueryData(queryKey, record, { updatedAt });
        markStale(queryKey);
      }
      keepLongest(queryKey);
    },
  };

  async function runOnce() {
    try {
      await readAhead(reader, profile);
    } catch (failure) {
      if (!(failure instanceof Interrupted)) throw failure;
    } finally {
      running = undefined;
    }
  }

  return {
    run: () => (running ??= runOnce()),
    close() {
      isClosed = true;
    },
  };
}
