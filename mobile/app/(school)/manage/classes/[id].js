import { classSchema } from "@chalkbell/shared/schemas/school.js";
import { useLocalSearchParams } from "expo-router";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { ClassFields } from "../../../../src/components/admin/RecordFields.js";
import { RelatedLink } from "../../../../src/components/admin/RelatedLink.js";

export default function ChangeClassScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ExistingRecord records="classes" schema={classSchema}>
      <ClassFields />
      <RelatedLink records="students" href={`/manage/students?classId=${id}`} />
      <RelatedLink records="lessons" href={`/manage/timetable?by=class&ownerId=${id}`} />
    </ExistingRecord>
  );
}
