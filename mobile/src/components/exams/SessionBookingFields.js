import { sessionHours } from "@chalkbell/shared/sessions.js";
import { useWatch } from "react-hook-form";
import { useTakenAt } from "../../hooks/exams.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { asChoices, useClassList, useRoomList, useStaffList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

/** A picker that marks the records which another session holds at the chosen time. */
function BookingEntry({ name, label, read, records = read.data, describe, taken, note }) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const chosen = useWatch({ name });

  const choices = asChoices(records).map((choice, index) => {
    const other = taken.get(choice.value);
    if (!other) return { ...choice, detail: describe?.(records[index]) };
    return {
      ...choice,
      detail: `${other.examTitle} · ${sessionHours(other, timeZone)}`,
      tag: { kind: "bad", icon: "time", label: say("exams.busy") },
      isDiscouraged: true,
    };
  });
  const busy = choices.filter((choice) => choice.isDiscouraged && chosen.includes(choice.value));
  const warning =
    busy.length > 0
      ? say("exams.busyThen", { names: busy.map((choice) => choice.label).join(", ") })
      : undefined;

  return (
    <ChoiceEntry
      name={name}
      label={label}
      choices={choices}
      warning={warning}
      note={note}
      empty={<NoChoicesYet read={read} />}
    />
  );
}

/** With an `exam`, only its classes are on offer. */
export function SessionBookingFields({ exam, seatSummary }) {
  const { say } = useWording();
  const [id, start, durationMin] = useWatch({ name: ["id", "start", "durationMin"] });
  const taken = useTakenAt({ id, start, durationMin });
  const classes = useClassList();
  const rooms = useRoomList();
  const staff = useStaffList();

  return (
    <>
      <BookingEntry
        name="classIds"
        label={say("common.classes")}
        read={classes}
        records={classes.data?.filter(
          (classGroup) => !exam || exam.classIds.includes(classGroup.id),
        )}
        describe={(classGroup) =>
          say("common.studentCount", { count: classGroup.studentIds.length })
        }
        taken={taken}
      />
      <BookingEntry
        name="roomIds"
        label={say("common.rooms")}
        read={rooms}
        describe={(room) => say("common.seatCount", { count: room.capacity })}
        taken={taken}
        note={seatSummary}
      />
      <BookingEntry
        name="supervisorIds"
        label={say("exams.supervisors")}
        read={staff}
        taken={taken}
      />
      <ChoiceEntry
        name="markerIds"
        label={say("exams.markers")}
        hint={say("exams.markersHint")}
        choices={asChoices(staff.data)}
        empty={<NoChoicesYet read={staff} />}
      />
    </>
  );
}
