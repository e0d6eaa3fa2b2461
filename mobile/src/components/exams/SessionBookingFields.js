import { useFormContext, useWatch } from "react-hook-form";
import { useClassList } from "../../hooks/school.js";
import { useRoomChoices, useStaffChoices } from "../../hooks/session-choices.js";
import { useObstacleFinder } from "../../hooks/session-editor.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { fittingDuties } from "../../services/duties.js";
import { Callout } from "../Callout.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";
import { DutyFields } from "./DutyFields.js";

/** A picker that marks each record with whatever is in its way, and warns of those chosen. */
function BookingEntry({ name, read, choices, findObstacle, ...entry }) {
  const { say } = useWording();
  const chosen = useWatch({ name });

  const marked = choices.map((choice) => {
    const obstacle = findObstacle(choice.value);
    return {
      ...choice,
      obstacle,
      detail: dotted(choice.detail, obstacle?.reason),
      tag: obstacle?.isClash && { kind: "bad", icon: "time", label: say("exams.busy") },
      isDiscouraged: obstacle?.isClash,
    };
  });
  const troubled = marked.filter((choice) => choice.obstacle && chosen.includes(choice.value));
  const busy = troubled.filter(({ obstacle }) => obstacle.isClash).map(({ label }) => label);
  const notes = troubled
    .filter(({ obstacle }) => !obstacle.isClash)
    .map(({ label, obstacle }) => `${label}: ${obstacle.reason}`);

  return (
    <>
      <ChoiceEntry
        name={name}
        choices={marked}
        warning={busy.length > 0 ? say("exams.busyThen", { names: busy.join(", ") }) : undefined}
        empty={<NoChoicesYet read={read} />}
        {...entry}
      />
      {notes.length > 0 && (
        <Callout kind="warning" title={say("exams.worthALook")} message={notes.join("\n")} />
      )}
    </>
  );
}

/** With an `exam`, only its classes are on offer. */
export function SessionBookingFields({ exam, seatSummary }) {
  const { say } = useWording();
  const { getValues, setValue } = useFormContext();
  const [id, start, durationMin, classIds, supervisorIds, markerIds] = useWatch({
    name: ["id", "start", "durationMin", "classIds", "supervisorIds", "markerIds"],
  });
  const findObstacle = useObstacleFinder({ id, start, durationMin, classIds });
  const classes = useClassList();
  const rooms = useRoomChoices();
  const supervisors = useStaffChoices(supervisorIds);
  const markers = useStaffChoices(markerIds);

  const classChoices = (classes.data ?? [])
    .filter((classGroup) => !exam || exam.classIds.includes(classGroup.id))
    .map((classGroup) => ({
      value: classGroup.id,
      label: classGroup.name,
      detail: say("common.studentCount", { count: classGroup.studentIds.length }),
    }));

  const dropLostDuties = () =>
    setValue("duties", fittingDuties(getValues()), { shouldDirty: true });

  return (
    <>
      <BookingEntry
        name="classIds"
        label={say("common.classes")}
        read={classes}
        choices={classChoices}
        findObstacle={findObstacle}
      />
      <BookingEntry
        name="roomIds"
        label={say("common.rooms")}
        {...rooms}
        findObstacle={findObstacle}
        note={seatSummary}
        onChange={dropLostDuties}
      />
      <BookingEntry
        name="supervisorIds"
        label={say("exams.supervisors")}
        placeholder={say("exams.optional")}
        {...supervisors}
        findObstacle={findObstacle}
        onChange={dropLostDuties}
      />
      <DutyFields />
      <ChoiceEntry
        name="markerIds"
        label={say("exams.markers")}
        hint={say("exams.markersHint")}
        placeholder={say("exams.optional")}
        choices={markers.choices}
        empty={<NoChoicesYet read={markers.read} />}
      />
    </>
  );
}
