import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { PillStrip, TapPill } from "../Pills.js";
import { GlyphButton } from "../Tappable.js";
import { StudentPanel } from "./StudentPanel.js";

// Enough of the pill before stays in view to show that there is one.
const LEAD_IN = 48;

/**
 * A pill for each of `pills`, which are `{ id, ...TapPill's props }`, with the one whose id is `value`
 * kept in view. Beside them is the search for a student of the `plan`.
 */
export function RoomPills({ pills, value, onChange, plan, onFind }) {
  const { say } = useWording();
  const strip = useRef(null);
  const [lefts, setLefts] = useState({});
  const [isFinding, setFinding] = useState(false);

  const left = lefts[value] ?? 0;
  useEffect(() => {
    strip.current.scrollTo({ x: Math.max(0, left - LEAD_IN) });
  }, [left]);

  const noteLeft = (id, { x }) => setLefts((known) => ({ ...known, [id]: x }));

  return (
    <Across gap={sizes.gutter} style={styles.bar}>
      <Grow>
        <PillStrip ref={strip}>
          {pills.map(({ id, ...pill }) => (
            <TapPill
              key={id}
              isOn={id === value}
              onPress={() => onChange(id)}
              onLayout={({ nativeEvent }) => noteLeft(id, nativeEvent.layout)}
              {...pill}
            />
          ))}
        </PillStrip>
      </Grow>
      <GlyphButton icon="search" label={say("seating.find")} onPress={() => setFinding(true)} />
      {isFinding && (
        <StudentPanel
          title={say("seating.find")}
          plan={plan}
          onPick={onFind}
          onClose={() => setFinding(false)}
        />
      )}
    </Across>
  );
}

// The search lines up under the header's action.
const styles = StyleSheet.create({ bar: { marginRight: -6 } });
