import { Image, StyleSheet, useWindowDimensions } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { kinds } from "../../theme/index.js";
import { Across } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { Bubbles, BUBBLES_WIDTH, NUMBER_WIDTH } from "../Bubbles.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";

// On a narrower phone, five full-size targets leave room for the word but not for a box round it.
const WIDTH_FOR_TAG = 380;

/** An answer that the reader is unsure of, with its row of the photo above the same five letters. */
export function DoubtCard({ doubt, entry, onEnter }) {
  const { say } = useWording();
  const { no, reason, crop } = doubt;
  const label = say(`scans.reasons.${reason}`);
  const { width } = useWindowDimensions();
  return (
    <EdgeCard kind="warning" style={styles.card}>
      <Image source={{ uri: crop }} alt={say("scans.crop", { no })} style={styles.crop} />
      <Across wraps gap={2} style={styles.answer}>
        <Bubbles no={no} entry={entry} kind="warning" onEnter={onEnter} />
        {width >= WIDTH_FOR_TAG ? (
          <StatusTag kind="warning" label={label} />
        ) : (
          <Type variant="tag" color={kinds.warning.figure}>
            {label}
          </Type>
        )}
      </Across>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingLeft: 12, paddingRight: 10, paddingBottom: 10 },
  crop: { width: BUBBLES_WIDTH, aspectRatio: 5, marginLeft: NUMBER_WIDTH, borderRadius: 8 },
  answer: { justifyContent: "space-between" },
});
