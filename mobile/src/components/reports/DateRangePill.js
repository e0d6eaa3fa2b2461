import { dateAfter } from "@chalkbell/shared/time.js";
import { useState } from "react";
import { useToday } from "../../hooks/clock.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel } from "../BottomPanel.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { TapPill } from "../Pills.js";

const RECENT_DAYS = [30, 90];

/** A range in words, or undefined when both ends are open. */
export function useRangeLabel({ from, to }) {
  const { say, date } = useWording();
  const short = (day) => date(day, "d MMM yyyy");
  if (from && to) return `${short(from)} – ${short(to)}`;
  if (from) return say("reports.since", { date: short(from) });
  return to && say("reports.until", { date: short(to) });
}

function RangePanel({ from, to, onChange, onClose }) {
  const { say } = useWording();
  const today = useToday();

  function finishWith(first) {
    onChange({ from: first, to: undefined });
    onClose();
  }

  // The date just picked stands, and the other end opens if the two would cross.
  const pickFrom = (day) => onChange({ from: day, to: day <= to ? to : undefined });
  const pickTo = (day) => onChange({ from: from <= day ? from : undefined, to: day });

  return (
    <BottomPanel title={say("reports.dates")} onClose={onClose}>
      <Across gap={8} wraps>
        {RECENT_DAYS.map((days) => (
          <TapPill
            key={days}
            label={say("reports.lastDays", { days })}
            onPress={() => finishWith(dateAfter(today, 1 - days))}
          />
        ))}
        <TapPill label={say("reports.anyDate")} onPress={() => finishWith(undefined)} />
      </Across>
      <MomentBox mode="date" label={say("reports.from")} value={from} onChange={pickFrom} />
      <MomentBox mode="date" label={say("reports.to")} value={to} onChange={pickTo} />
      <BigButton label={say("common.done")} onPress={onClose} />
    </BottomPanel>
  );
}

export function DateRangePill({ from, to, onChange }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const range = useRangeLabel({ from, to });

  return (
    <>
      <TapPill
        label={range ?? say("reports.dates")}
        aria-label={`${say("reports.dates")}: ${range ?? say("common.all")}`}
        icon="caret-down"
        isOn={Boolean(range)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <RangePanel from={from} to={to} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
