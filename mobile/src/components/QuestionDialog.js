import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";
import { useWording } from "../hooks/wording.js";
import { palette, sizes } from "../theme/index.js";
import { ColumnsOrStack } from "./Across.js";
import { BigButton } from "./BigButton.js";
import { TIGHT_TEXT_SCALE, Type } from "./Type.js";

// Paper's Dialog is this Modal, but names its backdrop to a screen reader in English only.
export function QuestionDialog({ title, message, action, dismissal, isDestructive, onAnswer }) {
  const { say } = useWording();
  // Not a percentage, since on iOS Paper puts this style inside a view with no height of its own.
  const maxHeight = 0.85 * useWindowDimensions().height;

  return (
    <Modal
      visible
      overlayAccessibilityLabel={say("common.close")}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={[styles.dialog, { maxHeight }]}
    >
      <View role="alertdialog" style={styles.content}>
        <ScrollView contentContainerStyle={styles.words}>
          <Type variant="title" role="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {title}
          </Type>
          {Boolean(message) && <Type color={palette.secondText}>{message}</Type>}
        </ScrollView>
        <ColumnsOrStack>
          <BigButton
            tone="plain"
            label={dismissal ?? say(action ? "common.cancel" : "common.ok")}
            onPress={() => onAnswer(false)}
          />
          {action && (
            <BigButton
              tone={isDestructive ? "danger" : "main"}
              label={action}
              onPress={() => onAnswer(true)}
            />
          )}
        </ColumnsOrStack>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: 20,
    borderRadius: 20,
    backgroundColor: palette.surface,
  },
  content: { flexShrink: 1, gap: sizes.gutter, padding: 20 },
  words: { gap: sizes.gutter },
});
