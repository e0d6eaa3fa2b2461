import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { useEffect } from "react";
import { useFollowedCommand } from "./command-progress.js";
import { useFeedback } from "./feedback.js";
import { usePhone } from "./runtime.js";
import { useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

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
