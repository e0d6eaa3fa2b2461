import { StyleSheet, View } from "react-native";
import { kinds, palette, sizes } from "../../theme/index.js";
import { Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

/** A label above a control, and its error or hint below. */
export function Labelled({ label, error, hint, children }) {
  return (
    <View style={styles.field}>
      <Type variant="label">{label}</Type>
      {children}
      {Boolean(error) && (
        <Type variant="second" color={kinds.bad.solid} aria-live="polite">
          {error}
        </Type>
      )}
      {!error && Boolean(hint) && <Type variant="second">{hint}</Type>}
    </View>
  );
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({ label, text, placeholder, icon, error, hint, disabled, onPress }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Tappable
        aria-label={`${label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.wrong, disabled && styles.disabled]}
      >
        <Grow>
          <Type color={text ? palette.text : palette.faintText}>{text || placeholder}</Type>
        </Grow>
        {!disabled && <Glyph name={icon} />}
      </Tappable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  wrong: { borderWidth: 2, borderColor: kinds.bad.solid },
  disabled: { borderColor: palette.hairline, backgroundColor: kinds.neutral.tint },
});
