import { Loaded } from "../../../src/components/Loaded.js";
import { FilterPills } from "../../../src/components/reports/FilterPills.js";
import { NoResults } from "../../../src/components/reports/NoResults.js";
import { ReportOverview } from "../../../src/components/reports/ReportOverview.js";
import { ReportPage } from "../../../src/components/reports/ReportPage.js";
import { useFigureWords, useOverview, useReportFilters } from "../../../src/hooks/reports.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function ReportsTab() {
  const { say } = useWording();
  const { missing } = useFigureWords();
  const { filters } = useReportFilters();
  const read = useOverview(filters);

  return (
    <ReportPage isTab read={read} title={say("common.tabs.reports")}>
      <FilterPills />
      {/* The key makes each new report start at its top. */}
      <Loaded key={JSON.stringify(filters)} reads={[read]}>
        {(report) =>
          report.overall.resultCount === 0 ? (
            <NoResults note={missing(report.overall)} />
          ) : (
            <ReportOverview report={report} />
          )
        }
      </Loaded>
    </ReportPage>
  );
}
