import { Loaded } from "../../../src/components/Loaded.js";
import { Page } from "../../../src/components/Page.js";
import { StudentFinder } from "../../../src/components/reports/StudentFinder.js";
import { Vacancy } from "../../../src/components/Vacancy.js";
import { useReportClasses } from "../../../src/hooks/reports.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function FindStudentScreen() {
  const { say } = useWording();
  const read = useReportClasses();

  return (
    <Page
      kind="reports"
      icon="people"
      title={say("reports.students")}
      subtitle={say("reports.studentsNote")}
    >
      <Loaded reads={[read]}>
        {(classes) =>
          classes.length > 0 ? (
            <StudentFinder classes={classes} />
          ) : (
            <Vacancy
              icon="people"
              title={say("reports.noStudents")}
              message={say("common.addedInAdmin")}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
