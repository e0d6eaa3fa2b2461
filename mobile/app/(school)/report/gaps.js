import { Loaded } from "../../../src/components/Loaded.js";
import { EveryGap } from "../../../src/components/reports/EveryGap.js";
import { FilterPills } from "../../../src/components/reports/FilterPills.js";
import { ReportPage } from "../../../src/components/reports/ReportPage.js";
import { useReportFilters } from "../../../src/hooks/reports-links.js";
import { useOverview } from "../../../src/hooks/reports.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function EveryGapScreen() {
  const { say } = useWording();
  const { filters } = useReportFilters();
  const read = useOverview(filters);

  return (
    <ReportPage read={read} title={say("reports.gaps")} subtitle={say("reports.worstFirst")}>
      <FilterPills />
      <Loaded reads={[read]}>{(report) => <EveryGap report={report} filters={filters} />}</Loaded>
    </ReportPage>
  );
}
