import { StyleSheet } from "react-native";
import { useServerAnswers } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { Across } from "./Across.js";
import { Glyph } from "./Glyph.js";
import { Type } from "./Type.js";

export function ConnectionStrip() {
  const { say } = useWording();
  if (useServerAnswers()) return null;
  return (
    <Across gap={8} style={styles.strip}>
      <Glyph name="cloud-offline-outline" size={16} color={palette.onDark} />
      <Type variant="label" color={palette.onDark}>
        {say("common.offline")}
      </Type>
    </Across>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 7,
    backgroundColor: kinds.neutral.solid,
  },
});
