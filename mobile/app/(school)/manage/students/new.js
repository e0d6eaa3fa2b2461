import { studentSchema } from "@chalkbell/shared/schemas/school.js";
import { useLocalSearchParams } from "expo-router";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { StudentFields } from "../../../../src/components/admin/RecordFields.js";

export default function NewStudentScreen() {
  const { classId = null } = useLocalSearchParams();
  return (
    <NewRecord
      records="students"
      schema={studentSchema}
      blank={{ fullName: "", number: "", classId, needsFrontSeat: false }}
      carryOver={(saved) => ({ classId: saved.classId })}
    >
      <StudentFields />
    </NewRecord>
  );
}
