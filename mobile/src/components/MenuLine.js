import { StyleSheet } from "react-native";
import { useHasLargeText } from "../hooks/text-size.js";
import { Across, Grow } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

/** One line of a BottomPanel. */
export function MenuLine({ icon, iconColor, label, detail, trailing, ...props }) {
  const isStacked = useHasLargeText();
  return (
    <Tappable style={styles.line} {...props}>
      <Glyph name={icon} size={24} color={iconColor} />
      <Grow>
        <Type>{label}</Type>
        {Boolean(detail) && <Type variant="second">{detail}</Type>}
        {isStacked && <Across>{trailing}</Across>}
      </Grow>
      {!isStacked && trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
});
