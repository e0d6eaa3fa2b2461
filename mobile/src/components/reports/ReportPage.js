import { useNow } from "../../hooks/clock.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { Page } from "../Page.js";

/** A Page whose subtitle ends with the age of `read`, which offline can be days. */
export function ReportPage({ read, subtitle, ...page }) {
  const { say, ago } = useWording();
  const now = useNow();
  const age = read.data && say("reports.updated", { ago: ago(read.dataUpdatedAt, now) });
  return <Page kind="reports" icon="stats-chart" subtitle={dotted(subtitle, age)} {...page} />;
}
