import { dateAfter } from "@chalkbell/shared/time.js";
import { useWording } from "../hooks/wording.js";
import { weekSpan } from "../services/calendar.js";
import { Across, Grow } from "./Across.js";
import { GlyphButton } from "./Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

/** A period's name between arrows. `unit` is "week" or "month", and `onStep` gets -1 or 1. */
export function PeriodBar({ label, unit, onStep }) {
  const { say } = useWording();
  return (
    <Across>
      <GlyphButton
        icon="chevron-back"
        label={say(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Grow>
        <Type variant="cardTitle" role="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} centered>
          {label}
        </Type>
      </Grow>
      <GlyphButton
        icon="chevron-forward"
        label={say(`common.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </Across>
  );
}

export function WeekStepper({ date, onChange }) {
  const wording = useWording();
  const { from, to } = weekSpan(date);
  const label = `${wording.date(from, "d MMM")} – ${wording.date(to, "d MMM yyyy")}`;
  return (
    <PeriodBar unit="week" label={label} onStep={(step) => onChange(dateAfter(date, 7 * step))} />
  );
}
