import { union, without } from "es-toolkit";
import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { usePhone } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { daysOnOffer, usualDays } from "../../services/exam-week.js";
import { Across } from "../Across.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { Labelled } from "../fields/Labelled.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";
import { TapPill } from "../Pills.js";

function StartTimesEntry() {
  const { MomentPicker } = usePhone();
  const { say } = useWording();
  const { field, fieldState } = useController({ name: "times" });
  const [isPicking, setPicking] = useState(false);

  function add(time) {
    setPicking(false);
    field.onChange(union(field.value, [time]).sort());
  }

  return (
    <Labelled ref={field.ref} label={say("weeks.times")} error={fieldState.error?.message}>
      <Across wraps gap={8}>
        {field.value.map((time) => (
          <TapPill
            key={time}
            isOn
            label={time}
            icon="close"
            aria-label={say("weeks.removeTime", { time })}
            onPress={() => field.onChange(without(field.value, time))}
          />
        ))}
        <TapPill label={say("weeks.addTime")} icon="add" onPress={() => setPicking(true)} />
      </Across>
      {isPicking && (
        <MomentPicker
          mode="time"
          title={say("weeks.times")}
          value={field.value.at(-1) ?? "09:00"}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}

export function WeekTimeFields() {
  const { say, shortDay } = useWording();
  const { setValue } = useFormContext();
  const firstDay = useWatch({ name: "firstDay" });

  function startOn(day) {
    setValue("firstDay", day, { shouldDirty: true });
    setValue("days", usualDays(day), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <MomentBox mode="date" label={say("weeks.firstDay")} value={firstDay} onChange={startOn} />
      <ChoiceEntry
        name="days"
        label={say("weeks.days")}
        choices={daysOnOffer(firstDay).map((value) => ({ value, label: shortDay(value) }))}
      />
      <StartTimesEntry />
      <NumberEntry name="maxPerDay" label={say("weeks.maxPerDay")} />
    </>
  );
}
