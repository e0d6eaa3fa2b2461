import { StyleSheet } from "react-native";
import { kinds } from "../theme/index.js";
import { Across } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Type } from "./Type.js";

/** A status as an icon, a word and a colour. */
export function StatusTag({ kind, icon, label }) {
  const { tint, line, figure } = kinds[kind];
  return (
    <Across gap={4} style={[styles.tag, { backgroundColor: tint, borderColor: line }]}>
      {icon && <Glyph name={icon} size={13} color={figure} />}
      <Type variant="tag" color={figure} style={styles.label}>
        {label}
      </Type>
    </Across>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
