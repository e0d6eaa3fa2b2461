import { Page } from "../../../src/components/Page.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function ReportsTab() {
  const { say } = useWording();
  return <Page isTab kind="reports" icon="stats-chart" title={say("common.tabs.reports")} />;
}
