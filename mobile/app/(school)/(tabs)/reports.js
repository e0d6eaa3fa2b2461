import { Loaded } from "../../../src/components/Loaded.js";
import { FilterPills } from "../../../src/components/reports/FilterPills.js";
import { NoResults } from "../../../src/components/reports/NoResults.js";
import { ReportOverview } from "../../../src/components/reports/ReportOverview.js";
import { ReportPage } from "../../../src/components/reports/ReportPage.js";
import { useReportFilters } from "../../../src/hooks/reports-links.js";
import { useFigureWords } from "../../../src/hooks/reports-wording.js";
import { useOverview } from "../../../src/hooks/reports.js";
import { useWording } from "../../../src/hooks/wording.js";
import { isWithheld } from "../../../src/services/query-cache.js";

export default function ReportsTab() {
  const { say } = useWording();
  const { missing } = useFigureWords();
  const { filters } = useReportFilters();
  const read = useOverview(filters);
  const isFilterGone = isWithheld(read.error);

  const show = (report) =>
    report.overall.resultCount === 0 ? (
      <NoResults note={missing(report.overall)} />
    ) : (
      // The key makes each new report start at its top.
      <ReportOverview key={JSON.stringify(filters)} report={report} />
    );

  return (
    <ReportPage isTab read={read} title={say("common.tabs.reports")}>
      <FilterPills />
      {isFilterGone ? (
        <NoResults note={say("reports.filterGone")} />
      ) : (
        <Loaded reads={[read]}>{show}</Loaded>
      )}
    </ReportPage>
  );
}
