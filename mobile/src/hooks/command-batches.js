import { isEqual } from "es-toolkit";
import { useRef } from "react";
import { useFeedback } from "./feedback.js";
import { usePhone } from "./runtime.js";
import { useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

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
