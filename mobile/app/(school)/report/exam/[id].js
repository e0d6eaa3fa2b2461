import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Loaded } from "../../../../src/components/Loaded.js";
import { ChoicePill, TapPill } from "../../../../src/components/Pills.js";
import { ExamSharing } from "../../../../src/components/reports/ExamSharing.js";
import { NoResults } from "../../../../src/components/reports/NoResults.js";
import { PaperAnalysis } from "../../../../src/components/reports/PaperAnalysis.js";
import { PinnedPills } from "../../../../src/components/reports/PinnedPills.js";
import { ReportPage } from "../../../../src/components/reports/ReportPage.js";
import { useReportFilters } from "../../../../src/hooks/reports-links.js";
import { useExamAnalysis, useOverview } from "../../../../src/hooks/reports.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ExamAnalysisScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const { filters, setFilters } = useReportFilters();
  const read = useExamAnalysis(id, filters);
  const classes = useOverview({ examId: id }).data?.classes ?? read.data?.classes ?? [];
  const [paperId, setPaperId] = useState();
  const papers = read.data?.papers ?? [];
  const shown = papers.find((paper) => paper.paperId === paperId) ?? papers[0];

  return (
    <ReportPage
      read={read}
      icon="analytics"
      title={read.data?.title ?? say("reports.analysis")}
      footer={shown && <ExamSharing analysis={read.data} />}
    >
      <PinnedPills>
        <ChoicePill
          label={say("common.class")}
          choices={classes.map(({ classId, name }) => ({ value: classId, label: name }))}
          value={filters.classId}
          onChange={(classId) => setFilters({ classId })}
        />
        {papers.length > 1 &&
          papers.map((paper, index) => (
            <TapPill
              key={paper.paperId}
              label={paper.name || say("reports.paper", { no: index + 1 })}
              isOn={paper === shown}
              onPress={() => setPaperId(paper.paperId)}
            />
          ))}
      </PinnedPills>
      <Loaded reads={[read]}>
        {(analysis) =>
          shown ? <PaperAnalysis analysis={analysis} paper={shown} /> : <NoResults />
        }
      </Loaded>
    </ReportPage>
  );
}
