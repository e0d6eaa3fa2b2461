import { acceptsChoice, answerTo, BLANK, DOUBLE_MARK } from "@chalkbell/shared/scoring.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { answerFrom } from "../../services/answer-entries.js";
import { kinds } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { Glyph } from "../Glyph.js";
import { GroupHeading, Type } from "../Type.js";
import { Bubbles } from "../Bubbles.js";

const LOOKS = {
  right: { kind: "good", icon: "checkmark-circle" },
  wrong: { kind: "bad", icon: "close-circle" },
  double: { kind: "warning" },
  blank: { kind: "neutral" },
  voided: { kind: "neutral" },
};

function verdictOn(question, answer) {
  if (question.voided) return "voided";
  if (answer === BLANK) return "blank";
  if (answer === DOUBLE_MARK) return "double";
  // A key that was fetched before the session began comes without its correct answers.
  if (!question.correct) return undefined;
  return acceptsChoice(question, answer) ? "right" : "wrong";
}

function Verdict({ verdict }) {
  const { say } = useWording();
  const { kind, icon } = LOOKS[verdict];
  const word = say(`results.verdicts.${verdict}`);
  if (!icon) {
    return (
      <Type variant="small" maxFontSizeMultiplier={1.2}>
        {word}
      </Type>
    );
  }
  return (
    <View accessible role="img" aria-label={word}>
      <Glyph name={icon} color={kinds[kind].solid} />
    </View>
  );
}

// A paper has up to 600 bubbles, so a tap redraws only its own row.
const ChoiceRow = memo(function ChoiceRow({ question, entry, onEnter }) {
  const verdict = verdictOn(question, answerFrom(question, entry));
  const kind = verdict ? LOOKS[verdict].kind : "brand";
  return (
    <Across gap={0}>
      <Bubbles no={question.no} entry={entry} kind={kind} onEnter={onEnter} />
      <Grow style={styles.verdict}>{verdict && <Verdict verdict={verdict} />}</Grow>
    </Across>
  );
});

/** A card of choice questions. `entries` are to the whole paper. */
export function ChoiceRows({ heading, questions, entries, onEnter }) {
  const { say } = useWording();
  if (questions.length === 0) return null;
  return (
    <>
      <GroupHeading>{heading}</GroupHeading>
      <EdgeCard style={styles.card}>
        {questions.map((question) => (
          <ChoiceRow
            key={question.no}
            question={question}
            entry={answerTo(question, entries)}
            onEnter={onEnter}
          />
        ))}
      </EdgeCard>
      <Type variant="second" centered>
        {say("results.bubbleHint")}
      </Type>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  verdict: { alignItems: "flex-end" },
});
