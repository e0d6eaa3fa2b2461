import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RULER_SIZE } from "../../services/room-layout.js";
import { Type } from "../Type.js";

function LineNumber({ line, frame }) {
  return (
    <View style={[styles.number, frame]}>
      <Type variant="small" maxFontSizeMultiplier={1.2}>
        {line}
      </Type>
    </View>
  );
}

export function RowRuler({ axis, lines }) {
  return (
    <View aria-hidden style={styles.rows}>
      {lines.map((line) => (
        <LineNumber
          key={line}
          line={line}
          frame={{ top: (line - 1) * axis.step, height: axis.size }}
        />
      ))}
    </View>
  );
}

/** Stays above the seats, and follows them sideways by `offset`. */
export function ColumnRuler({ axis, lines, offset }) {
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.value }] }));
  return (
    <View aria-hidden style={[styles.columns, { width: axis.shown }]}>
      <Animated.View style={[{ width: axis.length, height: RULER_SIZE }, following]}>
        {lines.map((line) => (
          <LineNumber
            key={line}
            line={line}
            frame={{ left: (line - 1) * axis.step, width: axis.size }}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { width: RULER_SIZE },
  columns: { marginLeft: RULER_SIZE, overflow: "hidden" },
  number: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
