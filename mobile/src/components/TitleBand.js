import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "../hooks/leaving.js";
import { useWording } from "../hooks/wording.js";
import { palette, sizes } from "../theme/index.js";
import { Across, Grow } from "./Across.js";
import { KindMark } from "./Glyph.js";
import { Headline, isLongHeadline } from "./Headline.js";
import { GlyphButton } from "./Tappable.js";
import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

const LONG_SUBTITLE = 48;
const LONGEST_TITLE_BETWEEN_ICONS = 22;

export function TitleBand({ kind, icon, title, subtitle, action, hasBack }) {
  const { say } = useWording();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const isWordy = isLongHeadline(title) || subtitle?.length > LONG_SUBTITLE;
  const isCrowded = isWordy || (Boolean(action) && title.length > LONGEST_TITLE_BETWEEN_ICONS);

  return (
    <Across
      gap={4}
      style={[styles.bar, { paddingTop: top + 10, paddingLeft: hasBack ? 4 : sizes.gutter }]}
    >
      {hasBack && <GlyphButton icon="arrow-back" label={say("common.back")} onPress={goBack} />}
      {!(isCrowded && hasBack) && <KindMark kind={kind} icon={icon} />}
      <Grow style={styles.words}>
        <Headline>{title}</Headline>
        {Boolean(subtitle) && (
          <Type variant="second" maxFontSizeMultiplier={isWordy ? 1.1 : TIGHT_TEXT_SCALE}>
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
