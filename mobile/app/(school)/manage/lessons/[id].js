import { lessonSchema } from "@chalkbell/shared/schemas/school.js";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { LessonFields } from "../../../../src/components/admin/LessonFields.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ChangeLessonScreen() {
  const { weekday } = useWording();
  const nameOf = ({ day, startTime, endTime }) => `${weekday(day)} ${startTime}–${endTime}`;
  return (
    <ExistingRecord records="lessons" schema={lessonSchema} nameOf={nameOf}>
      <LessonFields />
    </ExistingRecord>
  );
}
