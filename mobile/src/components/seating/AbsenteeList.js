import { indexById } from "@chalkbell/shared/seating.js";
import { matchesSearch } from "@chalkbell/shared/text.js";
import { compact, partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { StatusTag } from "../StatusTag.js";
import { GroupHeading, Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { AttendanceTag } from "./AttendanceTag.js";
import { RegisterProgress } from "./RegisterProgress.js";

const SEARCH_FROM = 9;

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
  const [search, setSearch] = useState("");
  const rooms = indexById(absentees.rooms);

  const detailOf = (student) =>
    compact([say("exams.classAndNumber", student), rooms.get(student.roomId)?.name]).join(" · ");
  const open = ({ id, makeUpSessionId }) =>
    router.push(
      makeUpSessionId
        ? `/sessions/${makeUpSessionId}`
        : `/sessions/${session.id}/register?studentId=${id}`,
    );

  const [recorded, unrecorded] = partition(absentees.items, (student) => student.attendance);
  const students = [...recorded, ...unrecorded];
  const shown = search
    ? students.filter((student) =>
        matchesSearch(`${student.fullName} ${detailOf(student)}`, search),
      )
    : students;

  const header = (
    <>
      <RegisterProgress session={session} plan={plan} />
      {students.length > 0 && <GroupHeading>{say("seating.absent.missing")}</GroupHeading>}
      {unrecorded.length > 0 && (
        <Type variant="second">
          {say("seating.absent.unrecorded", { count: unrecorded.length })}
        </Type>
      )}
      {(students.length >= SEARCH_FROM || search !== "") && (
        <SearchEntry value={search} onChange={setSearch} />
      )}
    </>
  );

  return (
    <CardList
      header={header}
      items={shown}
      empty={
        <Vacancy
          icon={search ? "search" : "people"}
          title={say(search ? "common.noMatches" : "seating.absent.nobody")}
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
