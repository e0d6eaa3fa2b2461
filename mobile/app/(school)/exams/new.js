import { useRouter } from "expo-router";
import { ExamEditor } from "../../../src/components/exams/ExamEditor.js";
import { useWording } from "../../../src/hooks/wording.js";

const BLANK = { title: "", subjectIds: [], classIds: [] };

export default function NewExamScreen() {
  const { say } = useWording();
  const router = useRouter();
  return (
    <ExamEditor
      kind="exams"
      icon="document-text"
      title={say("exams.newExam")}
      exam={BLANK}
      onSaved={(exam) => router.replace(`/exams/${exam.id}`)}
    />
  );
}
