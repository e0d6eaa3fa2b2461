import { isWritten } from "@chalkbell/shared/scoring.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useWording } from "../../hooks/wording.js";
import { acceptedLetters } from "../../services/key-edits.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { Across, Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { Bubbles, NUMBER_WIDTH } from "../Bubbles.js";
import { StatusTag } from "../StatusTag.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";

// Where the first bubble's ring begins.
const INDENT = NUMBER_WIDTH + 4;

function useWorth(question) {
  const { say, number } = useWording();
  if (question.voided) return say("keys.voided");
  // A written mark may not pass the points, so those are shown unrounded.
  const points = number(question.points, isWritten(question) ? 4 : 2);
  return say("keys.shortPoints", { count: question.points, points });
}

function NumberAndTag({ question }) {
  const { say } = useWording();
  const letters = acceptedLetters(question).join(", ");
  return (
    <>
      <Type variant="cardTitle" maxFontSizeMultiplier={1} style={styles.number}>
        {question.no}
      </Type>
      {letters && !isWritten(question) ? (
        <StatusTag kind="good" icon="checkmark-circle" label={letters} />
      ) : (
        <StatusTag
          kind="neutral"
          icon={isWritten(question) ? "create-outline" : "eye-off-outline"}
          label={say(`keys.kinds.${question.kind}`)}
        />
      )}
    </>
  );
}

function Caption({ children }) {
  if (!children) return null;
  return (
    <Type variant="second" style={styles.caption}>
      {children}
    </Type>
  );
}

// Every prop keeps its identity until this question changes, so a tap redraws one row of the 120.
export const EditableRow = memo(function EditableRow(props) {
  const { question, topic, isFlagged, onEnter, onOpen } = props;
  const { no, voided } = question;
  const { say } = useWording();
  const worth = useWorth(question);
  const entry = acceptedLetters(question).join("");

  return (
    <>
      <Across gap={0}>
        {isWritten(question) ? (
          <NumberAndTag question={question} />
        ) : (
          <Bubbles no={no} entry={entry} kind={voided ? "neutral" : "good"} onEnter={onEnter} />
        )}
        <Tappable
          aria-label={say("keys.editQuestion", { no, worth })}
          onPress={() => onOpen(question)}
          style={styles.details}
        >
          {isFlagged ? (
            <Glyph name="alert-circle" size={22} color={kinds.bad.solid} />
          ) : (
            <Type
              variant="tag"
              color={voided ? kinds.warning.figure : palette.brandText}
              maxFontSizeMultiplier={1.2}
              style={styles.worth}
            >
              {worth}
            </Type>
          )}
          <Glyph name="chevron-forward" size={14} />
        </Tappable>
      </Across>
      <Caption>{topic}</Caption>
    </>
  );
});

export function ReadOnlyRow({ question, topic }) {
  const worth = useWorth(question);
  return (
    <>
      <Across accessible gap={0} style={styles.readOnly}>
        <NumberAndTag question={question} />
        <Grow>
          <Type variant="label" style={styles.worth}>
            {worth}
          </Type>
        </Grow>
      </Across>
      <Caption>{topic}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  number: { width: INDENT },
  details: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  worth: { flexShrink: 1, textAlign: "right" },
  caption: { marginLeft: INDENT, marginBottom: 4 },
  readOnly: { paddingVertical: 6, paddingRight: 6 },
});
