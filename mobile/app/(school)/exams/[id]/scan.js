import { useLocalSearchParams } from "expo-router";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { Page } from "../../../../src/components/Page.js";
import { NothingToMark } from "../../../../src/components/results/NothingToMark.js";
import { ScanDesk } from "../../../../src/components/scans/ScanDesk.js";
import { SheetReview } from "../../../../src/components/scans/SheetReview.js";
import { StrandedPhotos } from "../../../../src/components/scans/StrandedPhotos.js";
import { useMarking } from "../../../../src/hooks/results.js";
import { useCapture, useQueuedPhotos } from "../../../../src/hooks/scans.js";
import { useWording } from "../../../../src/hooks/wording.js";
import { canEnter, nextToMark, scannedStudent } from "../../../../src/services/marking-list.js";
import { checkedAgainst } from "../../../../src/services/photo-stages.js";
import { isWithheld } from "../../../../src/services/query-cache.js";

function Scanning({ header, target, marking, queued }) {
  const capture = useCapture(target);
  const { students } = marking;
  const photos = queued.map((photo) => checkedAgainst(marking.paperOf, photo));
  const photo = photos.find(({ reading }) => reading);

  if (photo) {
    const student = scannedStudent(marking, photo.reading);
    const wantsCamera = photos.length === 1 && nextToMark(students, student.studentId);
    return (
      <SheetReview
        key={photo.id}
        target={target}
        students={students}
        student={student}
        photo={photo}
        onRetake={() => capture.take(photo)}
        onSaved={() => wantsCamera && !capture.isBusy && capture.take()}
      />
    );
  }
  if (photos.length === 0 && !students.some(canEnter)) {
    return (
      <Page {...header}>
        <NothingToMark marking={marking} />
      </Page>
    );
  }
  return (
    <ScanDesk
      header={header}
      target={target}
      students={students}
      photos={photos}
      capture={capture}
    />
  );
}

export default function ScanSheetsScreen() {
  const { id: examId, sessionId } = useLocalSearchParams();
  const { say } = useWording();
  const read = useMarking({ examId, sessionId });
  const queued = useQueuedPhotos().filter((photo) => photo.target.examId === examId);
  const target = { examId, sessionId, examTitle: read.data?.exam.title };
  const header = {
    kind: "exams",
    icon: "scan",
    title: say("scans.title"),
    subtitle: target.examTitle,
  };

  if (isWithheld(read.error)) {
    return (
      <Page {...header}>
        <StrandedPhotos photos={queued} problem={read.error} />
      </Page>
    );
  }
  return (
    <LoadedPage reads={[read]} {...header}>
      {(marking) => <Scanning header={header} target={target} marking={marking} queued={queued} />}
    </LoadedPage>
  );
}
