import { usePhone } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";

export function CameraDenied() {
  const { say } = useWording();
  const { camera } = usePhone();
  return (
    <Callout
      kind="warning"
      icon="camera"
      title={say("scans.denied")}
      message={say("scans.deniedAdvice")}
    >
      <BigButton tone="plain" label={say("scans.openSettings")} onPress={camera.openSettings} />
    </Callout>
  );
}
