import { noop } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { nameOnSeat } from "../../services/seating-view.js";
import { kinds, palette } from "../../theme/index.js";
import { Glyph } from "../Glyph.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

export const SEAT_SIZE = 62;
export const SEAT_RADIUS = 10;
export const HOLD_MS = 250;

// A seat cannot grow with the text. The whole name is a tap away, and in the spoken label.
const SEAT_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.2, centered: true };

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
        {student.className}
      </Type>
      <Type variant="small" color={palette.text} {...SEAT_TEXT} numberOfLines={2}>
        {nameOnSeat(student.fullName)}
      </Type>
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
  fill: { flex: 1, justifyContent: "center", paddingTop: 4, paddingHorizontal: 1 },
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
