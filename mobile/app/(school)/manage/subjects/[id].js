import { subjectSchema } from "@chalkbell/shared/schemas/school.js";
import { useLocalSearchParams } from "expo-router";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { SubjectFields } from "../../../../src/components/admin/RecordFields.js";
import { RelatedLink } from "../../../../src/components/admin/RelatedLink.js";

export default function ChangeSubjectScreen() {
  const { id } = useLocalSearchParams();
  return (
    <ExistingRecord records="subjects" schema={subjectSchema}>
      <SubjectFields />
      <RelatedLink records="outcomes" href={`/manage/outcomes?subjectId=${id}`} />
    </ExistingRecord>
  );
}
