import { DAY_MS } from "@chalkbell/shared/time.js";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { budgetedStorage, CACHE_PREFIX } from "./cache-storage.js";

// Raise it when a cached reply changes shape. Rows of another format are dropped and fetched again.
const CACHE_FORMAT = "1";

// With "always", React Query never holds a write back to send later. Only the outbox may do that.
const defaultOptions = {
  queries: { networkMode: "always", retry: false, staleTime: 30_000, gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: 0 },
};

/** A query client filled from this user's saved reads, which saves each new read to its own row. */
export async function openQueryCache(storage, userId) {
  const queryClient = new QueryClient({ defaultOptions });
  const persister = experimental_createQueryPersister({
    storage: budgetedStorage(storage),
    prefix: CACHE_PREFIX + userId,
    buster: CACHE_FORMAT,
    maxAge: 60 * DAY_MS,
  });
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries();

  const stopSaving = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== "success" || query.meta?.isFleeting) return;
    // On a full disk the read is still shown. It is only missing offline.
    persister.persistQuery(query).catch(() => {});
  });

  function close() {
    stopSaving();
    queryClient.clear();
  }

  return { queryClient, close };
}
