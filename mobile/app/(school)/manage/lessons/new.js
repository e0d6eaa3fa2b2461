import { lessonSchema } from "@chalkbell/shared/schemas/school.js";
import { pick } from "es-toolkit";
import { useLocalSearchParams } from "expo-router";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { LessonFields } from "../../../../src/components/admin/RecordFields.js";

const MONDAY = 1;

export default function NewLessonScreen() {
  const { teacherId = null, classId = null, roomId = null, day = MONDAY } = useLocalSearchParams();
  const blank = {
    teacherId,
    classId,
    roomId,
    subjectId: null,
    day: Number(day),
    startTime: "",
    endTime: "",
  };

  return (
    <NewRecord
      records="lessons"
      schema={lessonSchema}
      blank={blank}
      carryOver={(saved) => pick(saved, ["teacherId", "classId", "roomId", "subjectId", "day"])}
    >
      <LessonFields />
    </NewRecord>
  );
}
