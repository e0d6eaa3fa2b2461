import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { useServerAnswers } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { StatusTag } from "../StatusTag.js";

const STATE_LOOKS = {
  online: { kind: "good", icon: "checkmark-circle" },
  locked: { kind: "warning", icon: "lock-closed" },
  offline: { kind: "bad", icon: "cloud-offline" },
  off: { kind: "neutral", icon: "power" },
  unpaired: { kind: "neutral", icon: "unlink" },
};

const STATUS_LOOKS = {
  pending: { kind: "warning", icon: "hourglass" },
  delivered: { kind: "brand", icon: "arrow-down-circle" },
  done: { kind: "good", icon: "checkmark-circle" },
  failed: { kind: "bad", icon: "alert-circle" },
  expired: { kind: "neutral", icon: "close-circle" },
  unknown: { kind: "neutral", icon: "help-circle" },
};

/** A state that is not current loses its colour and goes into the past tense. */
export function DeviceStateTag({ device, isCurrent }) {
  const { say } = useWording();
  const state = device.paired ? device.state : "unpaired";
  if (!isCurrent)
    return <StatusTag kind="neutral" icon="time-outline" label={say(`devices.was.${state}`)} />;
  return <StatusTag {...STATE_LOOKS[state]} label={say(`devices.states.${state}`)} />;
}

export function CommandStatusTag({ command }) {
  const { say } = useWording();
  const status = useServerAnswers() || hasEnded(command) ? command.status : "unknown";
  return <StatusTag {...STATUS_LOOKS[status]} label={say(`devices.statuses.${status}`)} />;
}
