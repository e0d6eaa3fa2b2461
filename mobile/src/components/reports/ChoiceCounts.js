import { acceptsChoice, CHOICES } from "@chalkbell/shared/scoring.js";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { kinds } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { Type } from "../Type.js";

const LOOKS = {
  correct: { kind: "good", icon: "checkmark-circle" },
  doubted: { kind: "warning", icon: "help-circle" },
  other: { kind: "neutral" },
};

// `correct` is missing for a user who may not read the key.
function standingOf(question, letter) {
  if (question.correct && acceptsChoice(question, letter)) return "correct";
  return question.doubt?.choice === letter ? "doubted" : "other";
}

function ChoiceCount({ letter, count, standing }) {
  const { say } = useWording();
  const { kind, icon } = LOOKS[standing];
  const { tint, line, figure } = kinds[kind];
  const name = standing === "correct" ? say("reports.correctChoice", { letter }) : letter;

  return (
    <Grow
      accessible
      aria-label={`${name}: ${say("common.studentCount", { count })}`}
      style={[styles.cell, { backgroundColor: tint, borderColor: line }]}
    >
      <Across gap={2}>
        <Type variant="second" color={figure}>
          {letter}
        </Type>
        {icon && <Glyph name={icon} size={14} color={figure} />}
      </Across>
      <Type variant="cardTitle" color={figure}>
        {count}
      </Type>
    </Grow>
  );
}

/** How many students picked each choice of a question. */
export function ChoiceCounts({ question }) {
  const { say } = useWording();
  const { blank, double } = question.picks;
  return (
    <>
      <Across gap={6}>
        {CHOICES.map((letter) => (
          <ChoiceCount
            key={letter}
            letter={letter}
            count={question.picks[letter]}
            standing={standingOf(question, letter)}
          />
        ))}
      </Across>
      {blank + double > 0 && (
        <Type variant="second">{say("reports.unanswered", { blank, double })}</Type>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", paddingVertical: 3, borderWidth: 1, borderRadius: 8 },
});
