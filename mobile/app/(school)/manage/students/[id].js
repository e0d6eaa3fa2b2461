import { studentSchema } from "@chalkbell/shared/schemas/school.js";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { StudentFields } from "../../../../src/components/admin/RecordFields.js";

export default function ChangeStudentScreen() {
  return (
    <ExistingRecord
      records="students"
      schema={studentSchema}
      nameOf={(student) => student.fullName}
    >
      <StudentFields />
    </ExistingRecord>
  );
}
