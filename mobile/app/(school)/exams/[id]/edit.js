import { useLocalSearchParams } from "expo-router";
import { ExamEditor } from "../../../../src/components/exams/ExamEditor.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { useExamRecord } from "../../../../src/hooks/exams.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ChangeExamScreen() {
  const { say } = useWording();
  const { id } = useLocalSearchParams();
  const header = { kind: "exams", icon: "document-text", title: say("exams.editExam") };

  return (
    <LoadedPage reads={[useExamRecord(id)]} {...header}>
      {(exam) => <ExamEditor exam={exam} {...header} />}
    </LoadedPage>
  );
}
