import { StyleSheet } from "react-native";
import { kinds } from "../../theme/index.js";
import { EdgeCard } from "../Cards.js";
import { Type } from "../Type.js";

/** A code to be typed on a board. A screen reader spells it out. */
export function BigCode({ code, caption }) {
  return (
    <EdgeCard kind="devices" edge="top">
      <Type
        variant="figure"
        centered
        selectable
        color={kinds.devices.figure}
        maxFontSizeMultiplier={1}
        aria-label={[...code].join(" ")}
        style={styles.code}
      >
        {code}
      </Type>
      <Type variant="second" centered>
        {caption}
      </Type>
    </EdgeCard>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, lineHeight: 42, letterSpacing: 1.5 } });
