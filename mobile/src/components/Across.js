import { Children, createContext } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../hooks/text-size.js";
import { sizes } from "../theme/index.js";

/** Children side by side, centred on one line. */
export function Across({ gap = sizes.gap, wraps, style, ...props }) {
  return <View style={[styles.across, { gap }, wraps && styles.wraps, style]} {...props} />;
}

/** Takes the width that its neighbours leave, and lets its text wrap. */
export function Grow({ style, ...props }) {
  return <View style={[styles.grow, style]} {...props} />;
}

/** True inside EqualColumns, where a button takes the height of its tallest neighbour. */
export const InColumnContext = createContext(false);

/** Children side by side in equal widths. */
export function EqualColumns({ children }) {
  return (
    <View style={styles.columns}>
      <InColumnContext value>
        {Children.map(children, (child) => child && <Grow>{child}</Grow>)}
      </InColumnContext>
    </View>
  );
}

/** EqualColumns for whole words and names, which large text would break in half a screen. */
export function ColumnsOrStack({ children }) {
  if (useHasLargeText()) return <View style={styles.stack}>{children}</View>;
  return <EqualColumns>{children}</EqualColumns>;
}

const styles = StyleSheet.create({
  across: { flexDirection: "row", alignItems: "center" },
  wraps: { flexWrap: "wrap" },
  grow: { flex: 1, minWidth: 0 },
  stack: { gap: sizes.gap },
  columns: { flexDirection: "row", gap: sizes.gap },
});
