import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "../hooks/leaving.js";
import { useWording } from "../hooks/wording.js";
import { palette, sizes } from "../theme/index.js";
import { Across, Grow } from "./Across.js";
import { KindMark } from "./Glyph.js";
import { GlyphButton } from "./Tappable.js";
import { Type } from "./Type.js";

export function TopBar({ kind, icon, title, subtitle, action, hasBack }) {
  const { say } = useWording();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();

  return (
    <Across
      gap={4}
      style={[styles.bar, { paddingTop: top + 10, paddingLeft: hasBack ? 4 : sizes.gutter }]}
    >
      {hasBack && <GlyphButton icon="arrow-back" label={say("common.back")} onPress={goBack} />}
      <KindMark kind={kind} icon={icon} />
      <Grow style={styles.words}>
        <Type variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.25}>
          {title}
        </Type>
        {Boolean(subtitle) && (
          <Type variant="second" numberOfLines={2} maxFontSizeMultiplier={1.25}>
            {subtitle}
          </Type>
        )}
      </Grow>
      {action}
    </Across>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: 10,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.surface,
  },
  words: { minHeight: sizes.touch, justifyContent: "center", marginLeft: 8 },
});
