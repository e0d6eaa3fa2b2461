import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import { useWording } from "../../hooks/wording.js";
import { palette, sizes } from "../../theme/index.js";
import { MAX_TEXT_SCALE } from "../Type.js";
import { Labelled } from "./Labelled.js";

/** A text field outside a form. Other props go to the TextInput. */
function TextBox({ label, error, hint, multiline, ...props }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        error={Boolean(error)}
        multiline={multiline}
        // iOS brings a field of several lines above the keyboard only if it does not scroll itself.
        scrollEnabled={!multiline}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={palette.faintText}
        style={[styles.input, !multiline && styles.oneLine]}
        contentStyle={multiline && styles.paragraphs}
        outlineStyle={styles.outline}
        {...props}
      />
    </Labelled>
  );
}

export function TextEntry({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <TextBox
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const toNumber = (text) => (text.trim() === "" ? null : Number(text.replace(",", ".")));

/** A number outside a form: null while empty, NaN while not a number. A comma is a decimal point. */
export function NumberBox({ value, onChange, hasDecimals, ...props }) {
  const { number } = useWording();
  // "1," and "1.0" are both 1, so what was typed is kept for as long as it means the value.
  const [typed, setTyped] = useState("");
  const formatted = value == null ? "" : number(value, 4);

  function type(text) {
    setTyped(text);
    onChange(toNumber(text));
  }

  return (
    <TextBox
      inputMode={hasDecimals ? "decimal" : "numeric"}
      // An iPhone's number pad has no key that closes it, unless one is asked for.
      returnKeyType="done"
      selectTextOnFocus
      value={Object.is(toNumber(typed), value) ? typed : formatted}
      onChangeText={type}
      {...props}
    />
  );
}

export function NumberEntry({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <NumberBox
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 15, backgroundColor: palette.surface },
  oneLine: { height: 48 },
  paragraphs: { minHeight: 112, paddingTop: 12, paddingBottom: 12 },
  outline: { borderRadius: sizes.controlRadius },
});
