import { RoundEditor } from "../../../src/components/exams/RoundEditor.js";
import { LoadedPage } from "../../../src/components/LoadedPage.js";
import { useExamList } from "../../../src/hooks/exams.js";
import { useClassList, useSubjectList } from "../../../src/hooks/school.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function ExamRoundScreen() {
  const { say } = useWording();
  const header = { kind: "exams", icon: "documents", title: say("exams.round.title") };

  return (
    <LoadedPage reads={[useSubjectList(), useClassList(), useExamList()]} {...header}>
      {(subjects, classes, exams) => (
        <RoundEditor school={{ subjects, classes, exams }} {...header} />
      )}
    </LoadedPage>
  );
}
