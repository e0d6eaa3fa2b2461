import { useWatch } from "react-hook-form";
import { useRoomChoices, useStaffChoices } from "../../hooks/session-choices.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

export function WeekStaffingFields() {
  const { say } = useWording();
  const rooms = useRoomChoices();
  const staff = useStaffChoices(useWatch({ name: "supervisorIds" }));

  return (
    <>
      <ChoiceEntry
        name="roomIds"
        label={say("common.rooms")}
        choices={rooms.choices}
        empty={<NoChoicesYet read={rooms.read} />}
      />
      <ChoiceEntry
        name="supervisorIds"
        label={say("exams.supervisors")}
        choices={staff.choices}
        empty={<NoChoicesYet read={staff.read} />}
      />
      <SwitchEntry name="examMode" label={say("exams.examMode")} hint={say("exams.examModeHint")} />
    </>
  );
}
