import { DAY_MS } from "@chalkbell/shared/time.js";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { hashKey, QueryClient } from "@tanstack/react-query";
import { budgetedStorage, CACHE_PREFIX } from "./cache-storage.js";

// Raise it when a cached reply changes shape. Rows of another format are dropped and fetched again.
const CACHE_FORMAT = "1";

// With "always", React Query never holds a write back to send later. Only the outbox may do that.
const defaultOptions = {
  queries: { networkMode: "always", retry: false, staleTime: 30_000, gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: 0 },
};

/** The server says that it is gone or not this user's to see, so no copy may stand in for it. */
export const isWithheld = (failure) => [403, 404].includes(failure?.status);

/** A query client filled from this user's saved reads, which saves each new read to its own row. */
export async function openQueryCache(storage, userId) {
  const queryClient = new QueryClient({ defaultOptions });
  const rows = budgetedStorage(storage);
  const prefix = CACHE_PREFIX + userId;
  const rowKey = (query) => `${prefix}-${query.queryHash}`;
  const persister = experimental_createQueryPersister({
    storage: rows,
    prefix,
    buster: CACHE_FORMAT,
    maxAge: 60 * DAY_MS,
  });
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries();

  let isClosed = false;

  async function save({ action, query }) {
    if (query.meta?.isFleeting) return;
    if (action?.type === "success") await persister.persistQuery(query);
    if (action?.type === "error" && isWithheld(action.error)) await rows.removeItem(rowKey(query));
  }
  // On a full disk a read is still shown. It is only missing offline.
  const stopSaving = queryClient.getQueryCache().subscribe((event) => save(event).catch(() => {}));

  /** Puts a read last in line to be dropped, and saves it again if it already has been. */
  function keepLongest(queryKey) {
    const query = queryClient.getQueryCache().get(hashKey(queryKey));
    if (isClosed || query?.state.status !== "success" || rows.touch(rowKey(query))) return;
    persister.persistQuery(query).catch(() => {});
  }

  function close() {
    isClosed = true;
    stopSaving();
    queryClient.clear();
  }

  return { queryClient, keepLongest, close };
}

/** Makes every cached read of a path show a write at once, as `revised(reply, params)`. */
export async function reviseReads(queryClient, path, revised) {
  const reads = { queryKey: [path] };
  const hasReply = (query) => query.state.data !== undefined;

  // A reply that is on its way may be from before the write.
  await queryClient.cancelQueries(reads);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(reads).filter(hasReply)) {
    const [, params] = queryKey;
    const updatedAt = state.dataUpdatedAt;
    queryClient.setQueryData(queryKey, revised(state.data, params), { updatedAt });
  }
  await queryClient.invalidateQueries({ ...reads, predicate: (query) => !hasReply(query) });
}
