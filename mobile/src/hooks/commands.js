import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { isEqual } from "es-toolkit";
import { useEffect, useRef } from "react";
import { useFeedback } from "./feedback.js";
import { usePhone, useSignedIn } from "./runtime.js";
import { FLEETING, usePagedList, useRead, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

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
function useFollowedCommand(sent, device) {
  const pollMs = isReachable(device) ? QUICK_POLL_MS : SLOW_POLL_MS;
  const { data: command = sent } = useRead(`/commands/${sent?.id}`, undefined, {
    ...FLEETING,
    enabled: Boolean(sent),
    refetchInterval: ({ state }) => !(state.data && hasEnded(state.data)) && pollMs,
  });
  useRefreshAsTheyEnd(command ? [command] : []);
  return command;
}

/** One board's buttons. `command` is the last one sent from here, and `problem` why none was. */
export function useBoardRemote(device) {
  const { confirm } = useFeedback();
  const { say } = useWording();
  const { haptics } = usePhone();

  const send = useWrite(async (api, { type, isConfirmed }) => {
    // Refused here, since the board may have just come back and would then shut down unasked.
    if (type === "shutdown" && !isConfirmed) throw new Refusal("device_offline");
    return api.post(`/devices/${device.id}/commands`, { type });
  });
  const command = useFollowedCommand(send.data, device);
  const isAwaited = command !== undefined && !hasEnded(command) && isReachable(device);
  const isDone = command?.status === "done";

  useEffect(() => {
    if (isDone) haptics.success();
  }, [isDone, haptics]);

  const agreesTo = (question, values) =>
    confirm({
      title: say(`devices.ask.${question}.title`, values),
      message: say(`devices.ask.${question}.message`, values),
      action: say(`devices.ask.${question}.action`),
      isDestructive: true,
    });

  return {
    command,
    problem: send.error,
    busyWith: send.isPending || isAwaited ? send.variables.type : undefined,
    lock: () => send.mutate({ type: "lock" }),
    async unlock() {
      if (!device.exam || (await agreesTo("endExam", device.exam))) send.mutate({ type: "unlock" });
    },
    async shutDown() {
      const { name, roomName } = device;
      if (!isReachable(device)) send.mutate({ type: "shutdown", isConfirmed: false });
      else if (await agreesTo("shutdown", { name, roomName }))
        send.mutate({ type: "shutdown", isConfirmed: true });
    },
  };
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

/** Locks or unlocks `{ all: true }` or `{ roomIds }` of these devices, and keeps the last `batch`. */
export function useRoomLocking(devices, onSent) {
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();
  const write = useWrite((api, batch) => api.post("/command-batches", batch));

  function userAgrees(type, { all, roomIds }) {
    const boards = devices.filter((device) => all || roomIds.includes(device.roomId));
    const examCount = type === "unlock" ? boards.filter((board) => board.exam).length : 0;
    if (!all && examCount === 0) return true;
    return confirm({
      title: say(`devices.many.${type}Title`, { count: boards.length }),
      message:
        examCount > 0
          ? say("devices.many.endsExams", { count: examCount })
          : say(`devices.many.${type}Message`),
      action: say(`devices.actions.${type}`),
      isDestructive: examCount > 0,
    });
  }

  return {
    batch: write.data,
    busyWith: write.isPending ? write.variables.type : undefined,
    dismiss: write.reset,
    async send(type, targets) {
      if (await userAgrees(type, targets))
        write.mutate({ type, ...targets }, { onSuccess: onSent, onError: showProblem });
    },
  };
}

/** An unchanged message keeps its id, so that sending it again after a lost reply shows it once. */
export function useSendMessage() {
  const { newId } = usePhone();
  const attempt = useRef(undefined);

  return useWrite((api, message) => {
    if (!isEqual(attempt.current?.message, message)) attempt.current = { id: newId(), message };
    return api.post("/command-batches", { ...message, type: "message", id: attempt.current.id });
  });
}
