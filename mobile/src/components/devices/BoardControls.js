import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { isReachable } from "@chalkbell/shared/boards/devices.js";
import { useRouter } from "expo-router";
import { useBoardRemote } from "../../hooks/board-remote.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { Callout } from "../Callout.js";
import { Type } from "../Type.js";
import { ControlButton } from "./ControlButton.js";

const ADVISED_PROBLEMS = ["device_offline", "not_permitted", "unreachable"];

/** Why the last tap has had no effect. When it has, the board's own state shows that. */
function Setback({ device, remote: { problem, command } }) {
  const { say, explain } = useWording();

  const isBackSince = problem?.code === "device_offline" && isReachable(device);
  if (problem && !isBackSince) {
    const advice = ADVISED_PROBLEMS.includes(problem.code) && say(`devices.advice.${problem.code}`);
    return <Callout kind="bad" title={explain(problem)} message={advice} />;
  }
  // A board keeps trying a lock that failed, and may have managed it since.
  const hasLockedSince = command?.type === "lock" && device.state === "locked";
  if (command?.failure && !hasLockedSince) {
    const title = say(`devices.failed.${command.type}`);
    return <Callout kind="bad" title={title} message={explain(command.failure)} />;
  }
  if (!command || hasEnded(command) || isReachable(device)) return null;
  return (
    <Type variant="second" aria-live="polite">
      {say("devices.waitsForBoard")}
    </Type>
  );
}

/** The server decides who may control a board just now, so a teacher gets these in every room. */
export function BoardControls({ device }) {
  const { say } = useWording();
  const router = useRouter();
  const mayShutDown = useMay("devices.shutdown");
  const remote = useBoardRemote(device);
  const toneWhen = (state) => (device.canControl && device.state === state ? "main" : "plain");

  return (
    <>
      <Setback device={device} remote={remote} />
      <EqualColumns>
        <ControlButton
          disabled={!device.paired}
          icon="lock-closed-outline"
          label={say("devices.actions.lock")}
          tone={toneWhen("online")}
          isBusy={remote.busyWith === "lock"}
          onPress={remote.lock}
        />
        <ControlButton
          disabled={!device.paired}
          icon="lock-open-outline"
          label={say("devices.actions.unlock")}
          tone={toneWhen("locked")}
          isBusy={remote.busyWith === "unlock"}
          onPress={remote.unlock}
        />
      </EqualColumns>
      <EqualColumns>
        <ControlButton
          disabled={!device.paired}
          icon="megaphone-outline"
          label={say("devices.message.title")}
          onPress={() => router.push(`/message?deviceIds=${device.id}`)}
        />
        {mayShutDown && (
          <ControlButton
            disabled={!device.paired}
            icon="power"
            label={say("devices.actions.shutdown")}
            tone="danger"
            isBusy={remote.busyWith === "shutdown"}
            onPress={remote.shutDown}
          />
        )}
      </EqualColumns>
    </>
  );
}
