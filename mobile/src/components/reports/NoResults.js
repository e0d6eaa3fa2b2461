import { useRouter } from "expo-router";
import { useReportFilters } from "../../hooks/reports-links.js";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { Scroller } from "../Scroller.js";
import { Vacancy } from "../Vacancy.js";

/** `note` takes the place of the usual advice. */
export function NoResults({ note }) {
  const { say } = useWording();
  const router = useRouter();
  const { filters, clearFilters } = useReportFilters();
  const firstStep = say(useMay("school.oversee") ? "reports.markFirst" : "reports.markOwnFirst");
  const isFiltered = Object.keys(filters).length > 0;
  const advice = isFiltered ? say("reports.noneMatch") : firstStep;

  const toExams = () => (router.canDismiss() ? router.dismissTo("/") : router.navigate("/"));
  const action = isFiltered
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
