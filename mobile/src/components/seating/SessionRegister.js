import { union } from "es-toolkit";
import { useMemo, useState } from "react";
import { useLeaveGuard } from "../../hooks/leaving.js";
import { useRegisterDraft } from "../../hooks/register.js";
import { useOwnRoomId } from "../../hooks/session.js";
import { useWording } from "../../hooks/wording.js";
import { registerGroups, seatOf } from "../../services/seating-view.js";
import { RecordCard } from "../Cards.js";
import { Page } from "../Page.js";
import { CardList } from "../Scroller.js";
import { Type } from "../Type.js";
import { AttendanceTag } from "./AttendanceTag.js";
import { RegisterButtons } from "./RegisterButtons.js";
import { RegisterRoom } from "./RegisterRoom.js";
import { RoomPills } from "./RoomPills.js";

const PROGRESS_ICONS = { unsaved: "pencil", taken: "checkmark-circle" };

/** `start` is the `{ groupId }` or `{ studentId }` to open at. Otherwise it is the user's own room. */
export function SessionRegister({ session, plan, start, ...header }) {
  const { say } = useWording();
  const ownRoomId = useOwnRoomId(session);
  const register = useRegisterDraft(session.id, plan);
  const groups = useMemo(() => registerGroups(plan), [plan]);
  const [{ groupId = ownRoomId, studentId }, setShown] = useState(start);
  useLeaveGuard(register.isChanged);

  const isSought = (student) => student.id === studentId;
  const isAbsent = (student) => register.attendanceOf(student) === "absent";
  const group =
    groups.find(({ students }) => students.some(isSought)) ??
    groups.find(({ id }) => id === groupId) ??
    groups[0];

  // Seats show short names, so under a room its absent students are named in full.
  const listed = union(
    group.students.filter(isSought),
    group.room ? group.students.filter(isAbsent) : group.students,
  );

  function progressOf({ students }) {
    if (students.some(register.isUnsaved)) return "unsaved";
    return students.every((student) => student.attendance) ? "taken" : "notTaken";
  }

  const pillFor = (each) => ({
    id: each.id,
    name: each.name,
    icon: PROGRESS_ICONS[progressOf(each)],
    state: say(`seating.register.${progressOf(each)}`),
  });

  const top = (
    <>
      <RoomPills
        pills={groups.map(pillFor)}
        value={group.id}
        onChange={(id) => setShown({ groupId: id })}
        plan={plan}
        onFind={(id) => setShown({ studentId: id })}
      />
      <Type variant="second">
        {say(group.room ? "seating.register.howBySeat" : "seating.register.howByList")}
      </Type>
      {group.room && (
        <RegisterRoom
          key={group.id}
          plan={plan}
          room={group.room}
          register={register}
          focus={seatOf(plan, studentId)}
        />
      )}
    </>
  );

  return (
    <Page footer={<RegisterButtons group={group} register={register} />} {...header}>
      <CardList
        header={top}
        items={listed}
        renderItem={(student) => (
          <RecordCard
            kind={isAbsent(student) ? "bad" : undefined}
            title={student.fullName}
            subtitle={say("exams.classAndNumber", student)}
            trailing={<AttendanceTag attendance={register.attendanceOf(student)} />}
            onPress={() => register.toggle(student)}
          />
        )}
      />
    </Page>
  );
}
