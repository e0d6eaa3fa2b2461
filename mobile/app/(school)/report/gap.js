import { BigButton } from "../../../src/components/BigButton.js";
import { Loaded } from "../../../src/components/Loaded.js";
import { GapDetail } from "../../../src/components/reports/GapDetail.js";
import { ReportPage } from "../../../src/components/reports/ReportPage.js";
import { useReportFilters, useReportLinks } from "../../../src/hooks/reports-links.js";
import { useGapDetail } from "../../../src/hooks/reports.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function OneGapScreen() {
  const { say } = useWording();
  const { planLesson } = useReportLinks();
  const read = useGapDetail(useReportFilters().filters);

  return (
    <ReportPage
      read={read}
      title={say("reports.gap")}
      subtitle={read.data?.className}
      footer={
        read.data && (
          <BigButton
            icon="book-outline"
            label={say("reports.planLesson")}
            onPress={() => planLesson(read.data)}
          />
        )
      }
    >
      <Loaded reads={[read]}>{(gap) => <GapDetail gap={gap} />}</Loaded>
    </ReportPage>
  );
}
