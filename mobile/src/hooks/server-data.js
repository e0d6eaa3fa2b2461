import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { listRead, oneRead, readKey } from "../services/reads.js";
import { useSignedIn } from "./runtime.js";

const PAGE_LENGTH = 100;

/** Options for a read that is fetched afresh each time, and never saved for offline use. */
export const FLEETING = { meta: { isFleeting: true }, staleTime: 0 };

// A hidden screen neither polls nor refetches. It catches up when it is shown again.
const useWhileShown = (options) => useQuery({ ...options, subscribed: useIsFocused() });

/** One reply. `options` are React Query's, such as `enabled` or `refetchInterval`. */
export const useRead = (path, params, options) =>
  useWhileShown({ ...oneRead(useSignedIn().api, path, params), ...options });

/** A whole list, as an array. */
export const useList = (path, params, options) =>
  useWhileShown({ ...listRead(useSignedIn().api, path, params), ...options });

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/** A list too long to fetch whole, as an array that CardList extends while scrolling. */
export function usePagedList(path, params, options) {
  const { api } = useSignedIn();
  return useInfiniteQuery({
    queryKey: [...readKey(path, params), "paged"],
    queryFn: ({ pageParam }) => api.get(path, { ...params, limit: PAGE_LENGTH, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    meta: FLEETING.meta,
    subscribed: useIsFocused(),
    ...options,
  });
}

/**
 * A write that needs the server now: `write(api, input)`. Afterwards every read counts as stale,
 * also after a refusal, which often means that this phone's copy is out of date.
 */
export function useWrite(write) {
  const { api, queryClient } = useSignedIn();
  return useMutation({
    mutationFn: (input) => write(api, input),
    onSettled() {
      queryClient.invalidateQueries();
    },
  });
}

export const useSave = (path) => useWrite((api, record) => api.save(path, record));

export const useRemove = (path) => useWrite((api, id) => api.delete(`${path}/${id}`));
