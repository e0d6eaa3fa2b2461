import { StyleSheet, View } from "react-native";

/**
 * Keeps screen readers out of its children while a panel or dialog covers them. Android has no
 * modal views, and one on iOS hides only its own siblings.
 */
export function Coverable({ isCovered, children }) {
  // A collapsable view would move all its native children each time that it was covered.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.whole}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ whole: { flex: 1 } });
