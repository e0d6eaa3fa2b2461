import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";
import { useWording } from "../hooks/wording.js";
import { palette, sizes } from "../theme/index.js";
import { MAX_TEXT_SCALE } from "./Type.js";

export function SearchEntry({ value, onChange }) {
  const { say } = useWording();
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={say("common.search")}
      placeholderTextColor={palette.faintText}
      icon="search"
      clearIcon="close"
      searchAccessibilityLabel={say("common.search")}
      clearAccessibilityLabel={say("common.clear")}
      autoCorrect={false}
      maxLength={100}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: sizes.controlRadius,
    backgroundColor: palette.surface,
  },
  input: { minHeight: sizes.touch, fontSize: 15 },
});
