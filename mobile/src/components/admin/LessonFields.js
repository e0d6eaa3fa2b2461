import { instantAfter, MONDAY_FIRST, timeIn } from "@chalkbell/shared/time.js";
import { useController, useFormContext } from "react-hook-form";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { MomentBox, MomentEntry } from "../fields/MomentEntry.js";
import { RecordChoice } from "./RecordChoice.js";

export const weekdayChoices = ({ weekday }) =>
  MONDAY_FIRST.map((value) => ({ value, label: weekday(value) }));

const onAnyDay = (time) => new Date(`2000-01-01T${time}:00Z`);

/** Moves the end along with the start, so that the lesson keeps its length. */
function StartEntry() {
  const { say } = useWording();
  const { getValues, setValue } = useFormContext();
  const { field } = useController({ name: "startTime" });

  function move(startTime) {
    const length = onAnyDay(getValues("endTime")) - onAnyDay(field.value);
    field.onChange(startTime);
    if (length <= 0) return;
    const endTime = timeIn(instantAfter(onAnyDay(startTime), length), "UTC");
    setValue("endTime", endTime, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <MomentBox mode="time" label={say("admin.lessons.start")} value={field.value} onChange={move} />
  );
}

export function LessonFields() {
  const wording = useWording();
  const { say } = wording;
  return (
    <>
      <RecordChoice name="teacherId" records="users" label={say("common.roles.teacher")} />
      <RecordChoice name="subjectId" records="subjects" label={say("common.subject")} />
      <RecordChoice name="classId" records="classes" label={say("common.class")} />
      <RecordChoice
        name="roomId"
        records="rooms"
        label={say("common.room")}
        first={[{ value: null, label: say("admin.lessons.noRoom") }]}
      />
      <ChoiceEntry name="day" label={say("admin.lessons.day")} choices={weekdayChoices(wording)} />
      <EqualColumns>
        <StartEntry />
        <MomentEntry name="endTime" mode="time" label={say("admin.lessons.end")} />
      </EqualColumns>
    </>
  );
}
