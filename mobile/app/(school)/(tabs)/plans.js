import { Page } from "../../../src/components/Page.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function PlansTab() {
  const { say } = useWording();
  return <Page isTab kind="plans" icon="book" title={say("common.tabs.plans")} />;
}
