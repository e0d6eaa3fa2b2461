import { classSchema } from "@chalkbell/shared/schemas/school.js";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { ClassFields } from "../../../../src/components/admin/RecordFields.js";

export default function NewClassScreen() {
  return (
    <NewRecord
      records="classes"
      schema={classSchema}
      blank={{ name: "", grade: null, teacherIds: [] }}
      carryOver={({ grade }) => ({ grade })}
    >
      <ClassFields />
    </NewRecord>
  );
}
