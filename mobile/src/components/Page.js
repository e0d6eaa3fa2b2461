import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, sizes } from "../theme/index.js";
import { AccountButton } from "./account/AccountButton.js";
import { ConnectionStrip } from "./ConnectionStrip.js";
import { TitleBand } from "./TitleBand.js";
import { TextScaleContext, TIGHT_TEXT_SCALE } from "./Type.js";

/**
 * The frame of every screen: `{ kind, icon, title, subtitle, action }` make its header, and
 * `footer` holds the main buttons, in reach of the thumb. Put a Scroller or CardList inside.
 */
export function Page({ isTab = false, footer, floating, children, ...header }) {
  const insets = useSafeAreaInsets();
  const bottom = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.page, Boolean(footer) && styles.white, { paddingBottom: bottom }]}>
      <TitleBand hasBack={!isTab} action={isTab && <AccountButton />} {...header} />
      {/* Android draws edge to edge, so there too the keyboard no longer resizes the window. */}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <View style={styles.page}>
          {children}
          {floating}
        </View>
        <ConnectionStrip />
        <TextScaleContext value={TIGHT_TEXT_SCALE}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </TextScaleContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  white: { backgroundColor: palette.surface },
  footer: {
    gap: sizes.gap,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.surface,
  },
});
