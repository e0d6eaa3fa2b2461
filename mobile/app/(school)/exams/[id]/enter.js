import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { Page } from "../../../../src/components/Page.js";
import { ManualEntry } from "../../../../src/components/results/ManualEntry.js";
import { NothingToMark } from "../../../../src/components/results/NothingToMark.js";
import { ResultViewer } from "../../../../src/components/results/ResultViewer.js";
import { CameraDenied } from "../../../../src/components/scans/CameraDenied.js";
import { useMarking } from "../../../../src/hooks/results.js";
import { useWording } from "../../../../src/hooks/wording.js";
import {
  awaitsMarks,
  canEnter,
  pileOf,
  standingResult,
} from "../../../../src/services/marking-list.js";

function Pile({ header, marking }) {
  const { id: examId, sessionId, roomId, classId, studentId, camera } = useLocalSearchParams();
  const { say } = useWording();
  const pile = pileOf(marking.students, { roomId, classId });
  // Fixed at the start, since a colleague's result must not change whose answers are being typed.
  const [firstId] = useState(
    studentId ?? (pile.find(awaitsMarks) ?? pile.find(canEnter))?.studentId,
  );
  const [shownId, setShownId] = useState(firstId);
  const [prefersTotal, setPrefersTotal] = useState(false);
  const student = pile.find((candidate) => candidate.studentId === shownId);

  if (!student || !canEnter(student)) {
    const hasResult = student && standingResult(student);
    return (
      <Page {...header} title={say("results.oneTitle")}>
        {hasResult ? <ResultViewer student={student} /> : <NothingToMark marking={marking} />}
      </Page>
    );
  }
  return (
    <ManualEntry
      key={shownId}
      header={header}
      target={{ examId, sessionId, examTitle: marking.exam.title }}
      pile={pile}
      student={student}
      notice={camera === "denied" && shownId === firstId && <CameraDenied />}
      prefersTotal={prefersTotal}
      onPrefer={setPrefersTotal}
      onMove={setShownId}
    />
  );
}

export default function EnterByHandScreen() {
  const { id: examId, sessionId } = useLocalSearchParams();
  const { say } = useWording();
  const read = useMarking({ examId, sessionId });
  const header = {
    kind: "exams",
    icon: "create",
    title: say("results.enterTitle"),
    subtitle: read.data?.exam.title,
  };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(marking) => <Pile header={header} marking={marking} />}
    </LoadedPage>
  );
}
