import { Page } from "../../../src/components/Page.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function DevicesTab() {
  const { say } = useWording();
  return <Page isTab kind="devices" icon="tv" title={say("common.tabs.devices")} />;
}
