import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { ChoicePanel } from "../ChoicePanel.js";
import { PillStrip, TapPill } from "../Pills.js";
import { GlyphButton } from "../Tappable.js";
import { SitterSearch } from "./SitterSearch.js";

// Enough of the pill before stays in view to show that there is one.
const LEAD_IN = 48;
const MOST_PILLS_TO_SWIPE = 6;

function RoomListButton({ pills, value, onChange }) {
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);
  const title = say("seating.goToRoom");
  return (
    <>
      <GlyphButton icon="list" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoicePanel
          title={title}
          choices={pills.map(({ id, name, state }) => ({ value: id, label: name, detail: state }))}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/**
 * A pill for each of `pills`, with the one whose id is `value` kept in view, and the search for a
 * student of the `plan`. A pill is `{ id, name, label, icon, state }`, where `state` puts into
 * words what its label and icon show.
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
          {pills.map(({ id, name, label = name, icon, state }) => (
            <TapPill
              key={id}
              label={label}
              icon={icon}
              aria-label={`${name}, ${state}`}
              isOn={id === value}
              onPress={() => onChange(id)}
              onLayout={({ nativeEvent }) => noteLeft(id, nativeEvent.layout)}
            />
          ))}
        </PillStrip>
      </Grow>
      <Across gap={0}>
        {pills.length > MOST_PILLS_TO_SWIPE && (
          <RoomListButton pills={pills} value={value} onChange={onChange} />
        )}
        <GlyphButton icon="search" label={say("seating.find")} onPress={() => setFinding(true)} />
      </Across>
      {isFinding && (
        <SitterSearch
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
