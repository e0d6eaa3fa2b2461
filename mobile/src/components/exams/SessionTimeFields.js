import { hasStarted, sessionEnd } from "@chalkbell/shared/sessions.js";
import { durationMin as durationSchema } from "@chalkbell/shared/schemas/exams.js";
import { dateIn, instantAt, timeIn } from "@chalkbell/shared/time.js";
import { useController, useWatch } from "react-hook-form";
import { useNow } from "../../hooks/clock.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { Callout } from "../Callout.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";

export function SessionTimeFields() {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const now = useNow();
  const { field, fieldState } = useController({ name: "start" });
  const { value: start, onChange } = field;
  const [id, durationMin] = useWatch({ name: ["id", "durationMin"] });
  const isNewTime = !id || fieldState.isDirty;

  const date = dateIn(start, timeZone);
  const time = timeIn(start, timeZone);
  const end =
    durationSchema.safeParse(durationMin).success &&
    timeIn(sessionEnd({ start, durationMin }), timeZone);

  return (
    <>
      <MomentBox
        mode="date"
        label={say("common.date")}
        value={date}
        onChange={(picked) => onChange(instantAt(picked, time, timeZone))}
      />
      <EqualColumns>
        <MomentBox
          mode="time"
          label={say("exams.start")}
          value={time}
          onChange={(picked) => onChange(instantAt(date, picked, timeZone))}
        />
        <NumberEntry
          name="durationMin"
          label={say("exams.duration")}
          hint={end && say("exams.endsAt", { time: end })}
        />
      </EqualColumns>
      {isNewTime && hasStarted({ start }, now) && (
        <Callout kind="warning" title={say("exams.timePassed")} />
      )}
    </>
  );
}
