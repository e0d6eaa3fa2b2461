import { MAX_QUESTIONS } from "@chalkbell/shared/papers.js";
import { sortBy } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useSchemaForm } from "../../hooks/forms.js";
import { useWording } from "../../hooks/wording.js";
import { numberRuns, withAnswers } from "../../services/key-edits.js";
import { pasteFormSchema } from "../../services/key-forms.js";
import { readKeyText } from "../../services/key-text.js";
import { NumberEntry, TextEntry } from "../fields/TextEntry.js";
import { FormPanel } from "./FormPanel.js";

function AnswersEntry({ answerKey }) {
  const { say } = useWording();
  const { data: typed } = pasteFormSchema.safeParse(useWatch());
  const answers = typed && readKeyText(typed.text, answerKey, typed.from).answers;
  const found = answers && { count: answers.length, numbers: numberRuns(sortBy(answers, ["no"])) };

  return (
    <TextEntry
      name="text"
      label={say("keys.paste.answers")}
      placeholder="ABDCE…"
      hint={found ? say("keys.paste.found", found) : say("keys.paste.hint")}
      multiline
      autoFocus
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function PastePanel({ draft, onClose }) {
  const { say } = useWording();
  const form = useSchemaForm(pasteFormSchema, { text: "", from: 1 });

  function fill({ text, from }) {
    const { answers, problem } = readKeyText(text, draft.key, from);
    if (problem) {
      const details = { ...problem, limit: MAX_QUESTIONS };
      form.setError("text", { message: say(`keys.paste.problems.${problem.reason}`, details) });
      return;
    }
    draft.changeQuestions((questions) => withAnswers(questions, answers));
    onClose();
  }

  return (
    <FormPanel
      title={say("keys.paste.title")}
      form={form}
      doneLabel={say("keys.paste.fill")}
      onDone={fill}
      onClose={onClose}
    >
      <AnswersEntry answerKey={draft.key} />
      {draft.key.questions.length > 0 && (
        <NumberEntry name="from" label={say("keys.paste.from")} hint={say("keys.paste.fromHint")} />
      )}
    </FormPanel>
  );
}
