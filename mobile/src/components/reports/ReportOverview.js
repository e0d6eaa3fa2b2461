import { useReportFilters, useReportLinks } from "../../hooks/reports-links.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Scroller } from "../Scroller.js";
import { ClassChart } from "./ClassChart.js";
import { FilterSummary } from "./FilterPills.js";
import { OutcomeChart } from "./OutcomeChart.js";
import { OverTime } from "./OverTime.js";
import { OverviewTiles } from "./OverviewTiles.js";
import { SuccessChart } from "./SuccessChart.js";
import { WorstGaps } from "./WorstGaps.js";

export function ReportOverview({ report }) {
  const { say } = useWording();
  const { filters, setFilters } = useReportFilters();
  const { openExam, openStudents } = useReportLinks();
  const { examId, classId } = filters;
  const { threshold } = report;

  const subjectBars = report.subjects.map(({ subjectId, name, success }) => ({
    id: subjectId,
    label: name,
    value: success,
    onPress: () => setFilters({ subjectId }),
  }));

  return (
    <Scroller>
      <FilterSummary />
      <OverviewTiles report={report} filters={filters} />
      <EqualColumns>
        {examId && (
          <BigButton
            tone="plain"
            icon="analytics"
            label={say("reports.analysis")}
            onPress={() => openExam(examId, classId)}
          />
        )}
        <BigButton
          tone="plain"
          icon="people-outline"
          label={say("reports.students")}
          onPress={() => openStudents(classId)}
        />
      </EqualColumns>
      <WorstGaps report={report} filters={filters} />
      <OutcomeChart
        outcomes={report.outcomes}
        threshold={threshold}
        onPick={(outcomeId) => setFilters({ outcomeId })}
      />
      <ClassChart report={report} filters={filters} onPick={(id) => setFilters({ classId: id })} />
      <SuccessChart title={say("reports.bySubject")} bars={subjectBars} threshold={threshold} />
      {!examId && <OverTime filters={filters} />}
    </Scroller>
  );
}
