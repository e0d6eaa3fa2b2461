import { noop } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../../hooks/text-size.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette } from "../../theme/index.js";
import { Glyph } from "../Glyph.js";
import { Tappable } from "../Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "../Type.js";
import { classOnSeat, nameLinesOnSeat } from "./seat-words.js";

export const SEAT_RADIUS = 10;
export const HOLD_MS = 250;

// A seat cannot widen for its words. The whole name is a tap away, and in the spoken label.
const SEAT_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: TIGHT_TEXT_SCALE,
  centered: true,
};

export const useSeatSize = () => (useHasLargeText() ? 86 : 64);

/** For a seat under SeatDragging: a hold belongs to the drag, and must not also end as a press. */
export const LEAVES_HOLDS_ALONE = { delayLongPress: HOLD_MS, onLongPress: noop };

/** A student's class and short name in a kind's colours, with small `icons` along the top. */
export function SeatFace({ student, kind, icons = [], isChosen }) {
  const { tint, line, solid, figure } = kinds[kind];
  const outline = isChosen ? { borderWidth: 3, borderColor: solid } : { borderColor: line };
  return (
    <View style={styles.fill}>
      <View style={[styles.backing, { backgroundColor: tint }, outline]} />
      <View style={styles.icons}>
        {icons.map((icon) => (
          <Glyph key={icon} name={icon} size={12} color={solid} />
        ))}
      </View>
      <Type variant="label" color={figure} {...SEAT_TEXT}>
        {classOnSeat(student.className)}
      </Type>
      {nameLinesOnSeat(student.fullName).map((line) => (
        <Type key={line} variant="small" color={palette.text} {...SEAT_TEXT}>
          {line}
        </Type>
      ))}
    </View>
  );
}

/** `notes` say to a screen reader what the colour and icons show. */
export function TakenSeat({ seat, student, kind, icons, notes, isChosen, ...props }) {
  const { say } = useWording();
  const about = [student.fullName, student.className, ...notes].join(", ");
  return (
    <Tappable
      aria-label={`${say("seating.place", seat)}: ${about}`}
      aria-selected={isChosen}
      style={styles.whole}
      {...props}
    >
      <SeatFace student={student} kind={kind} icons={icons} isChosen={isChosen} />
    </Tappable>
  );
}

/** With no `onPress`, it is only shown. */
export function FreeSeat({ seat, isChosen, ...props }) {
  const { say } = useWording();
  return (
    <Tappable
      aria-label={`${say("seating.place", seat)}: ${say("seating.emptySeat")}`}
      aria-selected={isChosen}
      disabled={!props.onPress}
      style={[styles.free, isChosen && styles.chosen]}
      {...props}
    />
  );
}

export function BlockedSeat() {
  return (
    <View style={styles.blocked}>
      <Glyph name="close" size={16} color={palette.faintText} />
    </View>
  );
}

const box = { flex: 1, borderRadius: SEAT_RADIUS };

const styles = StyleSheet.create({
  whole: { flex: 1 },
  fill: { flex: 1, justifyContent: "center", paddingTop: 6, paddingHorizontal: 2 },
  backing: { position: "absolute", inset: 0, borderWidth: 1, borderRadius: SEAT_RADIUS },
  icons: { position: "absolute", top: 2, right: 3, flexDirection: "row", gap: 1 },
  free: { ...box, borderWidth: 1, borderStyle: "dashed", borderColor: palette.outline },
  chosen: { borderWidth: 3, borderStyle: "solid", borderColor: palette.brand },
  blocked: {
    ...box,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.hairline,
  },
});
