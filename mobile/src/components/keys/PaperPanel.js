import { compareNames } from "@chalkbell/shared/text.js";
import { difference, union } from "es-toolkit";
import { useSchemaForm } from "../../hooks/forms.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { paperFormSchema } from "../../services/key-forms.js";
import { classesSitting, classesWithoutPaper } from "../../services/key-papers.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { TextEntry } from "../fields/TextEntry.js";
import { Type } from "../Type.js";
import { FormPanel } from "./FormPanel.js";

/** This paper's name and classes. Another paper is added by leaving some classes out of this one. */
export function PaperPanel({ exam, draft, isSplitting, onClose }) {
  const { say } = useWording();
  const className = useNames("/classes");
  const ownIds = classesSitting(draft.key, exam);
  const offeredIds = union(ownIds, classesWithoutPaper(exam, draft.otherKeys));
  const form = useSchemaForm(paperFormSchema, {
    name: draft.key.name,
    classIds: isSplitting ? [] : ownIds,
  });
  const choices = offeredIds
    .map((id) => ({ value: id, label: className(id) }))
    .sort((a, b) => compareNames(a.label, b.label));

  function apply({ name, classIds }) {
    const takesAll = difference(offeredIds, classIds).length === 0;
    if (isSplitting && takesAll) {
      form.setError("classIds", { message: say("keys.paper.leaveOne") });
      return;
    }
    const isOnlyPaper = takesAll && draft.otherKeys.length === 0;
    draft.change(() => ({ name, classIds: isOnlyPaper ? [] : classIds }));
    onClose();
  }

  return (
    <FormPanel
      title={say(isSplitting ? "keys.paper.add" : "keys.paper.edit")}
      form={form}
      onDone={apply}
      onClose={onClose}
    >
      {isSplitting && <Type variant="second">{say("keys.paper.howToAdd")}</Type>}
      <ChoiceEntry name="classIds" label={say("keys.paper.classes")} choices={choices} />
      <TextEntry
        name="name"
        label={say("keys.paper.name")}
        placeholder={say("keys.paper.nameExample")}
        hint={say("keys.paper.nameHint")}
      />
    </FormPanel>
  );
}
