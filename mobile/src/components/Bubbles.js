import { BLANK, CHOICES } from "@chalkbell/shared/scoring.js";
import { StyleSheet, View } from "react-native";
import { usePhone } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { kinds, palette, sizes } from "../theme/index.js";
import { Across } from "./Across.js";
import { Tappable } from "./Tappable.js";
import { Type } from "./Type.js";

export const NUMBER_WIDTH = 30;
export const BUBBLES_WIDTH = CHOICES.length * sizes.touch;

/** A question's number and its letters, as on the sheet. Those in `entry` are filled in the kind's colour. */
export function Bubbles({ no, entry, kind, onEnter }) {
  const { say } = useWording();
  const { haptics } = usePhone();
  const filled = { backgroundColor: kinds[kind].solid, borderColor: kinds[kind].solid };

  function enter(letters) {
    haptics.tick();
    onEnter(no, letters);
  }
  const addMark = (letter) =>
    enter(CHOICES.filter((other) => other === letter || entry.includes(other)).join(""));

  return (
    <Across gap={0}>
      <Type variant="cardTitle" maxFontSizeMultiplier={1} style={styles.number} aria-hidden>
        {no}
      </Type>
      {CHOICES.map((letter) => (
        <Tappable
          key={letter}
          role="radio"
          aria-label={say("results.bubble", { no, letter })}
          aria-checked={entry.includes(letter)}
          onPress={() => enter(entry === letter ? BLANK : letter)}
          onLongPress={() => addMark(letter)}
          accessibilityActions={[{ name: "longpress", label: say("results.addMark") }]}
          onAccessibilityAction={() => addMark(letter)}
          style={styles.target}
        >
          <View style={[styles.bubble, entry.includes(letter) && filled]}>
            <Type
              variant="label"
              maxFontSizeMultiplier={1.3}
              color={entry.includes(letter) ? palette.onDark : palette.secondText}
            >
              {letter}
            </Type>
          </View>
        </Tappable>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  number: { width: NUMBER_WIDTH },
  target: { width: sizes.touch, height: sizes.touch, padding: 4 },
  bubble: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: sizes.touch / 2,
    backgroundColor: palette.surface,
  },
});
