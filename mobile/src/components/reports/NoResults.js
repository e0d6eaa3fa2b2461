import { useRouter } from "expo-router";
import { useReportFilters } from "../../hooks/reports.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Scroller } from "../Scroller.js";
import { Vacancy } from "../Vacancy.js";

/** `note` takes the place of the usual advice. */
export function NoResults({ note }) {
  const { say } = useWording();
  const router = useRouter();
  const { filters, clearFilters } = useReportFilters();
  const advice = say(useMay("school.oversee") ? "reports.markFirst" : "reports.markOwnFirst");

  const toExams = () => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"));
  const action =
    Object.keys(filters).length > 0
      ? { label: say("reports.clearFilters"), icon: "close", onPress: clearFilters }
      : { label: say("reports.toExams"), icon: "calendar", onPress: toExams };

  return (
    <Scroller>
      <Vacancy
        kind="reports"
        icon="stats-chart"
        title={say("reports.noResults")}
        message={note || advice}
        action={action}
      />
    </Scroller>
  );
}
