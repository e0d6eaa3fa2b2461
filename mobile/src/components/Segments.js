import { StyleSheet, View } from "react-native";
import { palette, sizes } from "../theme/index.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

/** Two to four `{ value, label }` choices in one bar. */
export function Segments({ choices, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.bar}>
      {choices.map((choice) => {
        const isOn = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-checked={isOn}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isOn && styles.on]}
          >
            <Type
              variant="label"
              color={isOn ? palette.brandText : palette.secondText}
              maxFontSizeMultiplier={1.15}
              centered
            >
              {choice.label}
            </Type>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: "center",
    padding: 4,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  on: { backgroundColor: palette.brandTint, borderBottomColor: palette.brand },
});
