import { useLocalSearchParams } from "expo-router";
import { KeyEditor } from "../../../../src/components/keys/KeyEditor.js";
import { KeyViewer } from "../../../../src/components/keys/KeyViewer.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { useExamRecord, useExamSessions } from "../../../../src/hooks/exams.js";
import { useExamKeys, useMayWriteKey } from "../../../../src/hooks/keys.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function AnswerKeyScreen() {
  const { id, paperId, classId } = useLocalSearchParams();
  const { say } = useWording();
  const examRead = useExamRecord(id);
  const mayWrite = useMayWriteKey(id);
  const subtitle = examRead.data?.title;
  const header = { kind: "exams", icon: "key", title: say("exams.steps.key"), subtitle };

  return (
    <LoadedPage reads={[examRead, useExamKeys(id), useExamSessions(id)]} {...header}>
      {(exam, keys) =>
        mayWrite ? (
          <KeyEditor exam={exam} keys={keys} start={{ paperId, classId }} {...header} />
        ) : (
          <KeyViewer exam={exam} keys={keys} {...header} />
        )
      }
    </LoadedPage>
  );
}
