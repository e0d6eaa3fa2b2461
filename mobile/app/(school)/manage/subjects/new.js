import { subjectSchema } from "@chalkbell/shared/schemas/school.js";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { SubjectFields } from "../../../../src/components/admin/RecordFields.js";

export default function NewSubjectScreen() {
  return (
    <NewRecord
      records="subjects"
      schema={subjectSchema}
      blank={{ name: "" }}
      carryOver={() => ({})}
    >
      <SubjectFields />
    </NewRecord>
  );
}
