import { useRoomList, useStaffList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

export function WeekStaffingFields() {
  const { say } = useWording();
  const rooms = useRoomList();
  const staff = useStaffList();

  const roomChoices = (rooms.data ?? []).map((room) => ({
    value: room.id,
    label: room.name,
    detail: say("common.seatCount", { count: room.capacity }),
  }));
  const staffChoices = (staff.data ?? [])
    .filter((user) => user.active)
    .map((user) => ({
      value: user.id,
      label: user.displayName,
      detail: say(`common.roles.${user.role}`),
      isDiscouraged: user.role !== "teacher",
    }));

  return (
    <>
      <ChoiceEntry
        name="roomIds"
        label={say("common.rooms")}
        choices={roomChoices}
        empty={<NoChoicesYet read={rooms} />}
      />
      <ChoiceEntry
        name="supervisorIds"
        label={say("exams.supervisors")}
        choices={staffChoices}
        empty={<NoChoicesYet read={staff} />}
      />
      <SwitchEntry name="examMode" label={say("exams.examMode")} hint={say("exams.examModeHint")} />
    </>
  );
}
