import { useSchemaForm } from "../../hooks/forms.js";
import { useWording } from "../../hooks/wording.js";
import { UNCHANGED, withRange } from "../../services/key-edits.js";
import { rangeFormSchema } from "../../services/key-forms.js";
import { ColumnsOrStack, EqualColumns } from "../Across.js";
import { SegmentsEntry } from "../fields/ChoiceEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";
import { FormPanel } from "./FormPanel.js";
import { KindEntry } from "./KindEntry.js";
import { TopicEntries } from "./TopicEntries.js";

const NO_CHANGES = {
  points: null,
  pointsFor: "each",
  kind: UNCHANGED,
  subjectId: UNCHANGED,
  outcomeId: UNCHANGED,
};

export function RangePanel({ exam, draft, onClose }) {
  const { say } = useWording();
  const { questions, resultCount } = draft.key;
  const count = questions.length;
  const form = useSchemaForm(rangeFormSchema(count), { ...NO_CHANGES, from: 1, to: count });

  function apply(changes) {
    draft.changeQuestions((before) => withRange(before, changes));
    onClose();
  }

  return (
    <FormPanel
      title={say("keys.range.title")}
      form={form}
      doneLabel={say("keys.range.apply")}
      onDone={apply}
      onClose={onClose}
    >
      <EqualColumns>
        <NumberEntry name="from" label={say("keys.range.from")} />
        <NumberEntry name="to" label={say("keys.range.to")} />
      </EqualColumns>
      <ColumnsOrStack>
        <NumberEntry
          name="points"
          label={say("keys.points")}
          placeholder={say("keys.kinds.unchanged")}
          hasDecimals
        />
        <SegmentsEntry
          name="pointsFor"
          label={say("keys.range.pointsFor")}
          choices={["each", "total"].map((value) => ({ value, label: say(`keys.range.${value}`) }))}
        />
      </ColumnsOrStack>
      <TopicEntries exam={exam} answerKey={draft.key} isOptional />
      {resultCount === 0 && <KindEntry isOptional />}
    </FormPanel>
  );
}
