import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { useEffect, useState } from "react";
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

  const [problem, setProblem] = useState(null);
  const write = useWrite((api, type) => api.post(`/devices/${device.id}/commands`, { type }));
  const command = useFollowedCommand(write.data, device);
  const isBoardThere = isReachable(device);
  const isAwaited = command !== undefined && !hasEnded(command) && isBoardThere;
  const isDone = command?.status === "done";

  useEffect(() => {
    if (isDone) haptics.success();
  }, [isDone, haptics]);

  useEffect(() => {
    if (isBoardThere) setProblem((shown) => (shown?.code === "device_offline" ? null : shown));
  }, [isBoardThere]);

  function send(type) {
    setProblem(null);
    write.mutate(type, { onError: setProblem });
  }

  const agreesTo = (question, values) =>
    confirm({
      title: say(`devices.ask.${question}.title`, values),
      message: say(`devices.ask.${question}.message`, values),
      action: say(`devices.ask.${question}.action`),
      isDestructive: true,
    });

  return {
    command,
    problem,
    busyWith: write.isPending || isAwaited ? write.variables : undefined,
    lock: () => send("lock"),
    async unlock() {
      if (!device.exam || (await agreesTo("endExam", device.exam))) send("unlock");
    },
    async shutDown() {
      const { name, roomName } = device;
      if (!isBoardThere) setProblem(new Refusal("device_offline"));
      else if (await agreesTo("shutdown", { name, roomName })) send("shutdown");
    },
  };
}
