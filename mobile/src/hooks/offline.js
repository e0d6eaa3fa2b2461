import { notifyManager } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useSignedIn } from "./runtime.js";

/** The counts of drafts and queued photos together, as `watchBacklog` keeps them. */
export const useBacklog = () => useStore(useSignedIn().backlog);

/** When the oldest read on the open screen was fetched, or undefined if it shows none. */
export function useOldestShownRead() {
  const cache = useSignedIn().queryClient.getQueryCache();
  const subscribe = useCallback(
    (onChange) => cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );

  return useSyncExternalStore(subscribe, () => {
    const times = cache
      .findAll({ type: "active" })
      .map((query) => query.state.dataUpdatedAt)
      .filter(Boolean);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
