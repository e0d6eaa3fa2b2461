import { isWritten } from "@chalkbell/shared/scoring.js";
import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { palette, sizes } from "../../theme/index.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { TIGHT_TEXT_SCALE, Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";

const ICONS = { paste: "clipboard-outline", range: "options-outline", count: "list-outline" };

function Tool({ name, onOpen }) {
  const { say } = useWording();
  return (
    <EdgeCard onPress={() => onOpen(name)} style={styles.tool}>
      <Glyph name={ICONS[name]} color={palette.brand} />
      <Type
        variant="label"
        color={palette.brandText}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        centered
      >
        {say(`keys.${name}.title`)}
      </Type>
    </EdgeCard>
  );
}

/** The edits of many questions at once. */
export function KeyTools({ answerKey: { questions, resultCount }, onOpen }) {
  const { say } = useWording();
  return (
    <>
      <EqualColumns>
        {!questions.every(isWritten) && <Tool name="paste" onOpen={onOpen} />}
        <Tool name="range" onOpen={onOpen} />
        {resultCount === 0 && <Tool name="count" onOpen={onOpen} />}
      </EqualColumns>
      {resultCount > 0 && (
        <Type variant="second">{say("keys.hasResults", { count: resultCount })}</Type>
      )}
    </>
  );
}

/** The two ways to begin a key that has no questions. */
export function KeyStart({ onOpen }) {
  const { say } = useWording();
  return (
    <View style={styles.start}>
      <Vacancy kind="exams" icon="key" title={say("keys.none")} message={say("keys.howToStart")} />
      <BigButton
        icon={ICONS.paste}
        label={say("keys.paste.title")}
        onPress={() => onOpen("paste")}
      />
      <BigButton
        tone="plain"
        icon={ICONS.count}
        label={say("keys.startBlank")}
        onPress={() => onOpen("count")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, alignItems: "center", gap: 2, padding: 8 },
  start: { gap: sizes.gap },
});
