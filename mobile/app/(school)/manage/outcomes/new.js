import { outcomeSchema } from "@chalkbell/shared/schemas/school.js";
import { useLocalSearchParams } from "expo-router";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { OutcomeFields } from "../../../../src/components/admin/RecordFields.js";

export default function NewOutcomeScreen() {
  const { subjectId = null } = useLocalSearchParams();
  return (
    <NewRecord
      records="outcomes"
      schema={outcomeSchema}
      blank={{ subjectId, code: "", text: "" }}
      carryOver={(saved) => ({ subjectId: saved.subjectId })}
    >
      <OutcomeFields />
    </NewRecord>
  );
}
