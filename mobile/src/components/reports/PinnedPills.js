import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme/index.js";
import { PillStrip } from "../Pills.js";

/** Pills that stay above a report while it scrolls, loads or fails. */
export function PinnedPills({ children }) {
  return (
    <View style={styles.bar}>
      <PillStrip>{children}</PillStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: sizes.gutter, paddingTop: sizes.gap, paddingBottom: 4 },
});
