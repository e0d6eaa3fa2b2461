import { useServerAnswers } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";

/** A button that acts on boards. Nothing is queued for them, so it is disabled offline. */
export function ControlButton({ disabled, isBusy, ...button }) {
  const isOnline = useServerAnswers();
  return (
    <BigButton
      tone="plain"
      disabled={disabled || !isOnline}
      isBusy={isBusy && isOnline}
      {...button}
    />
  );
}

/** Goes above control buttons, and says why they are disabled. */
export function ControlUnavailable() {
  const { say } = useWording();
  if (useServerAnswers()) return null;
  return <Callout kind="warning" icon="cloud-offline" title={say("devices.controlUnavailable")} />;
}
