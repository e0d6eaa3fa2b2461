import { useSchemaForm } from "../../hooks/forms.js";
import { useWording } from "../../hooks/wording.js";
import { withCount } from "../../services/key-edits.js";
import { countFormSchema } from "../../services/key-forms.js";
import { NumberEntry } from "../fields/TextEntry.js";
import { FormPanel } from "./FormPanel.js";
import { KindEntry } from "./KindEntry.js";

const USUAL_COUNT = 20;

export function CountPanel({ draft, onClose }) {
  const { say } = useWording();
  const last = draft.key.questions.at(-1);
  const form = useSchemaForm(countFormSchema, {
    count: last?.no ?? USUAL_COUNT,
    kind: last?.kind ?? "choice",
  });

  function resize({ count, kind }) {
    draft.changeQuestions((questions) => withCount(questions, count, kind));
    onClose();
  }

  return (
    <FormPanel title={say("keys.count.title")} form={form} onDone={resize} onClose={onClose}>
      <NumberEntry
        name="count"
        label={say("keys.count.questions")}
        hint={say(last ? "keys.count.hint" : "keys.count.firstHint")}
      />
      <KindEntry label={last && say("keys.count.kind")} />
    </FormPanel>
  );
}
