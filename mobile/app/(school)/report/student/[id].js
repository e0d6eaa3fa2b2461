import { useLocalSearchParams } from "expo-router";
import { Loaded } from "../../../../src/components/Loaded.js";
import { ChoicePill } from "../../../../src/components/Pills.js";
import { DateRangePill } from "../../../../src/components/reports/DateRangePill.js";
import { NoResults } from "../../../../src/components/reports/NoResults.js";
import { PinnedPills } from "../../../../src/components/reports/PinnedPills.js";
import { ReportPage } from "../../../../src/components/reports/ReportPage.js";
import { StudentFigures } from "../../../../src/components/reports/StudentFigures.js";
import { useReportFilters } from "../../../../src/hooks/reports-links.js";
import { useStudentProgress } from "../../../../src/hooks/reports.js";
import { asChoices, useSubjectList } from "../../../../src/hooks/school.js";
import { useWording } from "../../../../src/hooks/wording.js";
import { dotted } from "../../../../src/services/dotted.js";

export default function StudentProgressScreen() {
  const { id } = useLocalSearchParams();
  const { say } = useWording();
  const { filters, setFilters } = useReportFilters();
  const subjects = useSubjectList();
  const read = useStudentProgress(id, filters);
  // The unfiltered read keeps the name in the header while a filter loads.
  const student = useStudentProgress(id).data;

  return (
    <ReportPage
      read={read}
      icon="person"
      title={student?.fullName ?? say("reports.student")}
      subtitle={
        student &&
        dotted(student.className, say("reports.studentNumber", { number: student.number }))
      }
    >
      <PinnedPills>
        <ChoicePill
          label={say("common.subject")}
          choices={asChoices(subjects.data)}
          value={filters.subjectId}
          onChange={(subjectId) => setFilters({ subjectId })}
        />
        <DateRangePill from={filters.from} to={filters.to} onChange={setFilters} />
      </PinnedPills>
      <Loaded reads={[read]}>
        {(progress) =>
          progress.exams.length > 0 ? <StudentFigures progress={progress} /> : <NoResults />
        }
      </Loaded>
    </ReportPage>
  );
}
