import { outcomeSchema } from "@chalkbell/shared/schemas/school.js";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { OutcomeFields } from "../../../../src/components/admin/RecordFields.js";

export default function ChangeOutcomeScreen() {
  return (
    <ExistingRecord records="outcomes" schema={outcomeSchema} nameOf={(outcome) => outcome.code}>
      <OutcomeFields />
    </ExistingRecord>
  );
}
