import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { useEffect } from "react";
import { useSignedIn } from "./runtime.js";
import { FLEETING, usePagedList, useRead } from "./server-data.js";

// A board that can be reached answers within a second. An offline one may take ten minutes.
const QUICK_POLL_MS = 500;
const SLOW_POLL_MS = 3000;

/** Reads boards and their histories again each time more of these commands have ended. */
function useRefreshAsTheyEnd(commands) {
  const { queryClient } = useSignedIn();
  const endedCount = commands.filter(hasEnded).length;

  useEffect(() => {
    if (endedCount === 0) return;
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => /^\/devices/.test(queryKey[0]) });
  }, [endedCount, queryClient]);
}

/** Polled all the time, since colleagues send commands too. */
export const useCommandHistory = (deviceId) =>
  usePagedList(`/devices/${deviceId}/commands`, undefined, {
    staleTime: 0,
    refetchInterval: SLOW_POLL_MS,
  });

/** The command as it stands, polled until it ends. */
export function useFollowedCommand(sent, device) {
  const pollMs = isReachable(device) ? QUICK_POLL_MS : SLOW_POLL_MS;
  const { data: command = sent } = useRead(`/commands/${sent?.id}`, undefined, {
    ...FLEETING,
    enabled: Boolean(sent),
    refetchInterval: ({ state }) => !(state.data && hasEnded(state.data)) && pollMs,
  });
  useRefreshAsTheyEnd(command ? [command] : []);
  return command;
}

function batchPollMs({ state }) {
  if (state.data?.ended) return false;
  const isAnswerNear = state.data?.commands.some(
    (command) => !hasEnded(command) && isReachable({ state: command.deviceState }),
  );
  return isAnswerNear ? QUICK_POLL_MS : SLOW_POLL_MS;
}

/** Commands that were sent together, polled until all have ended. */
export function useBatch(id) {
  const read = useRead(`/command-batches/${id}`, undefined, {
    ...FLEETING,
    refetchInterval: batchPollMs,
  });
  useRefreshAsTheyEnd(read.data?.commands ?? []);
  return read;
}
