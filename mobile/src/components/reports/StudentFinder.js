import { useReportFilters, useReportLinks } from "../../hooks/reports-links.js";
import { useMay } from "../../hooks/runtime.js";
import { asChoices, useNames } from "../../hooks/school.js";
import { useSearch } from "../../hooks/search.js";
import { usePagedList } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { Across, Grow } from "../Across.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { ChoicePill } from "../Pills.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { Vacancy } from "../Vacancy.js";

/** The students of `classes`, of which there is at least one. */
export function StudentFinder({ classes }) {
  const { say } = useWording();
  const { filters, setFilters } = useReportFilters();
  const { openStudent } = useReportLinks();
  const { text, setText, search } = useSearch();
  const className = useNames("/classes");
  // With no class, a teacher would also get the students whom they only supervise.
  const needsClass = !useMay("school.oversee");
  const classId = filters.classId ?? (needsClass ? classes[0].id : undefined);
  const students = usePagedList("/students", { classId, search });

  const nobody = (
    <Vacancy icon="search" title={say(search ? "common.noMatches" : "reports.noStudents")} />
  );

  return (
    <CardList
      items={students.data}
      paged={students}
      header={
        <Across wraps>
          <Grow style={{ minWidth: "50%" }}>
            <SearchEntry value={text} onChange={setText} />
          </Grow>
          <ChoicePill
            label={say("common.class")}
            choices={asChoices(classes)}
            value={classId}
            isRequired={needsClass}
            onChange={(id) => setFilters({ classId: id })}
          />
        </Across>
      }
      empty={<Loaded reads={[students]}>{() => nobody}</Loaded>}
      renderItem={(student) => (
        <RecordCard
          kind="students"
          title={student.fullName}
          subtitle={dotted(
            className(student.classId),
            say("reports.studentNumber", { number: student.number }),
          )}
          onPress={() => openStudent(student.id)}
        />
      )}
    />
  );
}
