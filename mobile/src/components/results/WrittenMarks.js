import { answerFits, answerTo } from "@chalkbell/shared/scoring.js";
import { chunk } from "es-toolkit";
import { useRef } from "react";
import { View } from "react-native";
import { TextInput } from "react-native-paper";
import { useWording } from "../../hooks/wording.js";
import { answerFrom } from "../../services/answer-entries.js";
import { EqualColumns } from "../Across.js";
import { EdgeCard } from "../Cards.js";
import { NumberBox } from "../fields/TextEntry.js";
import { GroupHeading } from "../Type.js";

/** A field for a mark from 0 to the question's points. Other props go to the field. */
export function PointsBox({ question, entries, onEnter, ...props }) {
  const { say, number } = useWording();
  const entry = answerTo(question, entries);
  const points = number(question.points, 4);
  const fits = answerFits(question, answerFrom(question, entry));
  return (
    <NumberBox
      hasDecimals
      value={entry}
      onChange={(mark) => onEnter(question.no, mark)}
      placeholder={`0–${points}`}
      maxLength={9}
      right={<TextInput.Affix text={`/ ${points}`} />}
      error={!fits && say("results.outOfRange", { points })}
      {...props}
    />
  );
}

/** A card of written questions, where the keyboard's action key leads from one mark to the next. */
export function WrittenMarks({ questions, entries, onEnter, autoFocus }) {
  const { say } = useWording();
  const fields = useRef({});
  if (questions.length === 0) return null;

  function fieldFor(question) {
    const { no } = question;
    const next = questions.find((later) => later.no > no);
    return (
      <PointsBox
        key={no}
        ref={(field) => void (fields.current[no] = field)}
        label={say("results.question", { no })}
        hint={question.voided && say("results.verdicts.voided")}
        question={question}
        entries={entries}
        onEnter={onEnter}
        autoFocus={autoFocus && question === questions[0]}
        returnKeyType={next ? "next" : "done"}
        submitBehavior={next ? "submit" : "blurAndSubmit"}
        onSubmitEditing={() => next && fields.current[next.no].focus()}
      />
    );
  }

  return (
    <>
      <GroupHeading>{say("results.writtenMarks")}</GroupHeading>
      <EdgeCard>
        {chunk(questions, 2).map(([left, right]) => (
          <EqualColumns key={left.no}>
            {fieldFor(left)}
            {right ? fieldFor(right) : <View />}
          </EqualColumns>
        ))}
      </EdgeCard>
    </>
  );
}
