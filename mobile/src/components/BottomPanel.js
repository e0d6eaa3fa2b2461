import { useEffect, useEffectEvent } from "react";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from "react-native";
import { Portal } from "react-native-paper";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFeedback } from "../hooks/feedback.js";
import { usePanelLayer } from "../hooks/panels.js";
import { useWording } from "../hooks/wording.js";
import { palette, sizes } from "../theme/index.js";
import { Across, Grow } from "./Across.js";
import { Coverable } from "./Coverable.js";
import { Headline } from "./Headline.js";
import { GlyphButton } from "./Tappable.js";

/**
 * A bottom sheet, open while mounted. It is drawn in a portal and not a native modal, since iOS
 * cannot present the share sheet or camera while a modal is closing. Keep the state of any text
 * field in a component inside it: a portal passes props on a frame late.
 */
export function BottomPanel({ title, isTall, onClose, children }) {
  const { say } = useWording();
  const { clearNote } = useFeedback();
  const { top, bottom } = useSafeAreaInsets();
  const { isCovered } = usePanelLayer();

  // Either would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => clearNote(), [clearNote]);

  // Registered once, since the newest handler wins and that must stay the topmost panel.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <Portal>
      <Coverable isCovered={isCovered}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: top + 40 }]}
          role="dialog"
          onAccessibilityEscape={onClose}
        >
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View
            entering={FadeInDown.duration(160)}
            style={[styles.panel, isTall && styles.tall, { paddingBottom: bottom + 12 }]}
          >
            <Across>
              <Grow>
                <Headline>{title}</Headline>
              </Grow>
              <GlyphButton icon="close" label={say("common.close")} onPress={onClose} />
            </Across>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </Coverable>
    </Portal>
  );
}

/** The part of a BottomPanel that scrolls when the screen is too short for it. */
export function PanelScroller({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    gap: sizes.gap,
    paddingTop: 12,
    paddingHorizontal: sizes.gutter,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.surface,
  },
  scrolled: { gap: sizes.gap, paddingBottom: 6 },
  tall: { flex: 1 },
});
