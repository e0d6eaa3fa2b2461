import { createContext, use, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { kinds, palette, sizes } from "../../theme/index.js";
import { Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

/** A function that scrolls the form to one of its views. */
export const ScrollToViewContext = createContext(() => {});

/**
 * A label above a control, and its error or hint below. A form focuses its first wrong field, so
 * one with no text input hands its `ref` in here, and is scrolled to.
 */
export function Labelled({ ref, label, error, hint, children }) {
  const view = useRef(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(view.current) }), [scrollToView]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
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
export function PickerBox({ text, placeholder, icon, disabled, onPress, ...labelling }) {
  const { label, error } = labelling;
  return (
    <Labelled {...labelling}>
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
