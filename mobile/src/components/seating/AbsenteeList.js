import { indexById } from "@chalkbell/shared/seating.js";
import { partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useNameSearch } from "../../hooks/name-search.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { RecordCard } from "../Cards.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { StatusTag } from "../StatusTag.js";
import { GroupHeading, Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { AttendanceTag } from "./AttendanceTag.js";
import { RegisterProgress } from "./RegisterProgress.js";

function AbsenteeTag({ student }) {
  const { say } = useWording();
  if (student.makeUpSessionId) {
    return <StatusTag kind="good" icon="calendar" label={say("seating.absent.hasMakeUp")} />;
  }
  if (!student.makeUpClassId) {
    return <StatusTag kind="neutral" icon="exit" label={say("seating.absent.hasLeft")} />;
  }
  return <AttendanceTag attendance={student.attendance} />;
}

/** A student opens their make-up if they have one, and otherwise their place in the register. */
export function AbsenteeList({ session, plan, absentees }) {
  const { say } = useWording();
  const router = useRouter();
  const rooms = indexById(absentees.rooms);

  const detailOf = (student) =>
    dotted(say("exams.classAndNumber", student), rooms.get(student.roomId)?.name);
  const open = ({ id, makeUpSessionId }) =>
    router.push(
      makeUpSessionId
        ? `/sessions/${makeUpSessionId}`
        : `/sessions/${session.id}/register?studentId=${id}`,
    );

  const [recorded, unrecorded] = partition(absentees.items, (student) => student.attendance);
  const students = [...recorded, ...unrecorded];
  const search = useNameSearch(students, (student) => `${student.fullName} ${detailOf(student)}`);

  const header = (
    <>
      <RegisterProgress session={session} plan={plan} />
      {students.length > 0 && <GroupHeading>{say("seating.absent.missing")}</GroupHeading>}
      {unrecorded.length > 0 && (
        <Type variant="second">
          {say("seating.absent.unrecorded", { count: unrecorded.length })}
        </Type>
      )}
      {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
    </>
  );

  return (
    <CardList
      header={header}
      items={search.found}
      empty={
        <Vacancy
          icon={search.text ? "search" : "people"}
          title={say(search.text ? "common.noMatches" : "seating.absent.nobody")}
        />
      }
      renderItem={(student) => (
        <RecordCard
          title={student.fullName}
          subtitle={detailOf(student)}
          trailing={<AbsenteeTag student={student} />}
          onPress={() => open(student)}
        />
      )}
    />
  );
}
