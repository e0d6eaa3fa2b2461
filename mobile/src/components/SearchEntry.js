import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useWording } from "../hooks/wording.js";
import { fonts, palette, sizes } from "../theme/index.js";
import { Across } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { GlyphButton } from "./Tappable.js";
import { MAX_TEXT_SCALE } from "./Type.js";

/** A list of this many things is offered a search. */
export const SEARCH_FROM = 9;

/** Unlike Paper's Searchbar, it gives a screen reader no buttons that do nothing. */
export function SearchEntry({ value, onChange }) {
  const { say } = useWording();
  const [isFocused, setFocused] = useState(false);
  return (
    <Across gap={0} style={[styles.bar, isFocused && styles.focused]}>
      <Glyph name="search" />
      <TextInput
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        aria-label={say("common.search")}
        placeholder={say("common.search")}
        placeholderTextColor={palette.faintText}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.input}
      />
      {Boolean(value) && (
        <GlyphButton
          icon="close"
          color={palette.secondText}
          label={say("common.clear")}
          onPress={() => onChange("")}
        />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.brand },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: sizes.gap,
    // The bar shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: palette.text,
  },
});
