import { Page } from "../../../src/components/Page.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function InstitutionScreen() {
  const { say } = useWording();
  return <Page kind="admin" icon="settings" title={say("common.tabs.admin")} />;
}
