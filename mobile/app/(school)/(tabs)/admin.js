import { Page } from "../../../src/components/Page.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function AdminTab() {
  const { say } = useWording();
  return <Page isTab kind="admin" icon="settings" title={say("common.tabs.admin")} />;
}
