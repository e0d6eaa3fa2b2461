import { use } from "react";
import { StyleSheet } from "react-native";
import { ActivityIndicator, FAB } from "react-native-paper";
import { useHasLargeText } from "../hooks/text-size.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { InColumnContext } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Tappable } from "./Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

const TONES = {
  main: { backgroundColor: palette.brand, borderColor: palette.brand, color: palette.onDark },
  plain: {
    backgroundColor: palette.surface,
    borderColor: kinds.brand.line,
    color: palette.brandText,
  },
  danger: { backgroundColor: palette.surface, borderColor: kinds.bad.line, color: kinds.bad.solid },
  disabled: {
    backgroundColor: palette.hairline,
    borderColor: palette.hairline,
    color: palette.secondText,
  },
};

/** `tone` is "main", "plain" or "danger". Unlike Paper's Button, a long label wraps. */
export function BigButton({
  label,
  icon,
  tone = "main",
  isBusy = false,
  disabled = false,
  onPress,
}) {
  const { color, ...surface } = TONES[disabled ? "disabled" : tone];
  const isInColumn = use(InColumnContext);
  const hasLargeText = useHasLargeText();
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, surface, isInColumn && styles.fills]}
    >
      {isBusy && <ActivityIndicator size={18} color={color} />}
      {icon && !isBusy && !hasLargeText && <Glyph name={icon} size={18} color={color} />}
      <Type
        variant="strong"
        color={color}
        {...(isInColumn && { maxFontSizeMultiplier: TIGHT_TEXT_SCALE })}
        centered
        style={styles.label}
      >
        {label}
      </Type>
    </Tappable>
  );
}

/** The floating "+". Pass it to a Page as `floating`. */
export function PlusButton({ label, onPress }) {
  return (
    <FAB
      icon="add"
      accessibilityLabel={label}
      color={palette.onDark}
      style={styles.plus}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: sizes.controlRadius,
  },
  fills: { flexGrow: 1 },
  label: { flexShrink: 1 },
  plus: {
    position: "absolute",
    right: sizes.gutter,
    bottom: sizes.gutter,
    borderRadius: sizes.cardRadius,
    backgroundColor: palette.brand,
  },
});
