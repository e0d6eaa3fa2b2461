import { CHOICES } from "@chalkbell/shared/scoring.js";
import { pick, xor } from "es-toolkit";
import { useController, useWatch } from "react-hook-form";
import { useSchemaForm } from "../../hooks/forms.js";
import { useWording } from "../../hooks/wording.js";
import {
  acceptedLetters,
  withLetters,
  withoutQuestion,
  withQuestion,
} from "../../services/key-edits.js";
import { questionFormSchema } from "../../services/key-forms.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Labelled } from "../fields/Labelled.js";
import { SwitchEntry } from "../fields/SwitchEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";
import { TapPill } from "../Pills.js";
import { FormPanel } from "./FormPanel.js";
import { KindEntry } from "./KindEntry.js";
import { TopicEntries } from "./TopicEntries.js";

function AcceptedEntry() {
  const { say } = useWording();
  const { field } = useController({ name: "letters" });
  const kind = useWatch({ name: "kind" });

  if (kind === "written") return null;
  return (
    <Labelled label={say("keys.accepted")} hint={say("keys.acceptedHint")}>
      <EqualColumns>
        {CHOICES.map((letter) => (
          <TapPill
            key={letter}
            label={letter}
            aria-label={say("keys.accept", { letter })}
            icon={field.value.includes(letter) ? "checkmark-circle" : undefined}
            isOn={field.value.includes(letter)}
            onPress={() => field.onChange(xor(field.value, [letter]))}
          />
        ))}
      </EqualColumns>
    </Labelled>
  );
}

export function QuestionPanel({ exam, draft, question, onClose }) {
  const { say } = useWording();
  const { no } = question;
  const isLayoutFree = draft.key.resultCount === 0;
  const form = useSchemaForm(questionFormSchema, {
    ...pick(question, ["kind", "points", "voided", "subjectId", "outcomeId"]),
    letters: acceptedLetters(question),
  });

  function finishWith(edit) {
    draft.changeQuestions(edit);
    onClose();
  }
  const apply = ({ letters, ...fields }) =>
    finishWith((questions) => withLetters(withQuestion(questions, no, fields), no, letters));

  const removeButton = isLayoutFree && draft.key.questions.length > 1 && (
    <BigButton
      tone="danger"
      icon="trash-outline"
      label={say("common.remove")}
      onPress={() => finishWith((questions) => withoutQuestion(questions, no))}
    />
  );

  return (
    <FormPanel
      title={say("keys.question", { no })}
      form={form}
      beside={removeButton}
      onDone={apply}
      onClose={onClose}
    >
      {isLayoutFree && <KindEntry />}
      <AcceptedEntry />
      <NumberEntry name="points" label={say("keys.points")} hasDecimals />
      <TopicEntries exam={exam} answerKey={draft.key} />
      <SwitchEntry name="voided" label={say("keys.void")} hint={say("keys.voidHint")} />
    </FormPanel>
  );
}
