import { Pressable, StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { palette, sizes } from "../theme/index.js";
import { Glyph } from "./Glyph.js";

/** Anything that can be pressed, and shows that it was. */
export function Tappable({ style, role = "button", ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

export function GlyphButton({ icon, label, color = palette.text, isBusy, disabled, onPress }) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={styles.square}
    >
      {isBusy ? (
        <ActivityIndicator size={20} />
      ) : (
        <Glyph name={icon} size={24} color={disabled ? palette.outline : color} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  square: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
  },
});
