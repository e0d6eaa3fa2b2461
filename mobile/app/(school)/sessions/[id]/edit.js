import { useLocalSearchParams } from "expo-router";
import { SessionEditor } from "../../../../src/components/exams/SessionEditor.js";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { useExamList, useSessionRecord } from "../../../../src/hooks/exams.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function EditSessionScreen() {
  const { say } = useWording();
  const { id } = useLocalSearchParams();
  const header = { kind: "exams", icon: "calendar", title: say("exams.editSession") };

  return (
    <LoadedPage reads={[useSessionRecord(id), useExamList()]} {...header}>
      {(session, exams) => <SessionEditor session={session} exams={exams} {...header} />}
    </LoadedPage>
  );
}
