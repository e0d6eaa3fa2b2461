import { sessionEnd } from "@chalkbell/shared/sessions.js";
import { durationMin as durationSchema } from "@chalkbell/shared/schemas/exams.js";
import { dateIn, instantAt, timeIn } from "@chalkbell/shared/time.js";
import { useController, useWatch } from "react-hook-form";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";

export function SessionTimeFields() {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const { value: start, onChange } = useController({ name: "start" }).field;
  const durationMin = useWatch({ name: "durationMin" });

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
    </>
  );
}
