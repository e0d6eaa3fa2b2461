import { answerTo, isWritten, totalPoints } from "@chalkbell/shared/scoring.js";
import { useMutation } from "@tanstack/react-query";
import { partition } from "es-toolkit";
import { useEffect, useState } from "react";
import { useFeedback } from "../../hooks/feedback.js";
import { useLeaveGuard } from "../../hooks/leaving.js";
import { useAnswerEntries } from "../../hooks/results-entry.js";
import { useSaveResult, useScoreText } from "../../hooks/results.js";
import { usePhone, useSignedIn } from "../../hooks/runtime.js";
import { useDiscardPhoto } from "../../hooks/scans.js";
import { useWording } from "../../hooks/wording.js";
import { entriesOfReading } from "../../services/answer-entries.js";
import { sheetPlace, standingResult } from "../../services/marking-list.js";
import { kinds } from "../../theme/index.js";
import { Callout } from "../Callout.js";
import { Page } from "../Page.js";
import { ChoiceRows } from "../results/ChoiceRows.js";
import { SaveAndNext } from "../results/SaveAndNext.js";
import { SheetBody } from "../results/SheetBody.js";
import { WrittenMarks } from "../results/WrittenMarks.js";
import { GlyphButton } from "../Tappable.js";
import { GroupHeading } from "../Type.js";
import { DoubtCard } from "./DoubtCard.js";

const GLANCE_MS = 600;

/** Buzzes, and holds saving back for a moment, so that tapping through a pile cannot pass a doubt unseen. */
function useGlance(isNeeded) {
  const { haptics } = usePhone();
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    if (!isNeeded) return undefined;
    haptics.warning();
    const timer = setTimeout(() => setOver(true), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [isNeeded, haptics]);
  return isNeeded && !isOver;
}

function placeInWords(students, student, say) {
  const { seat, className } = student;
  const where = seat ? say("results.room", { room: seat.roomName }) : className;
  return `${say("scans.sheetPlace", sheetPlace(students, student))} · ${where}`;
}

/** What was read on one photo, to correct and save. The photo goes once its result is in the outbox. */
export function SheetReview({ target, students, student, photo, onRetake, onSaved }) {
  const { say } = useWording();
  const { photoQueue } = useSignedIn();
  const { showProblem } = useFeedback();
  const scoreText = useScoreText();
  const saveResult = useSaveResult(target);
  const discard = useDiscardPhoto();

  const { doubts, uncertain } = photo.reading;
  const { questions } = student.paper;
  const [written, choices] = partition(questions, isWritten);
  const earlier = standingResult(student);
  const form = useAnswerEntries(student.paper, entriesOfReading(questions, photo.reading, earlier));
  const fields = { entries: form.entries, onEnter: form.enter };
  const isGlancing = useGlance(doubts.length > 0);
  useLeaveGuard(form.isChanged);

  const save = useMutation({
    async mutationFn() {
      if (!(await saveResult(student, { answers: form.answers, source: "scan" }))) return;
      await photoQueue.discard(photo.id);
      onSaved();
    },
    onError: showProblem,
  });

  return (
    <Page
      kind="exams"
      icon="scan"
      title={say("scans.checkAnswers")}
      subtitle={placeInWords(students, student, say)}
      action={
        <GlyphButton
          icon="trash-outline"
          color={kinds.bad.solid}
          label={say("scans.discardPhoto")}
          onPress={() => discard(photo)}
        />
      }
      footer={
        <SaveAndNext
          isValid={form.isValid}
          disabled={!form.isValid || isGlancing}
          isBusy={save.isPending}
          onPress={() => save.mutate()}
          other={{ label: say("scans.retake"), icon: "camera-outline", onPress: onRetake }}
        />
      }
    >
      <SheetBody student={student} score={form.score} outOf={totalPoints(questions)}>
        {earlier && !save.isPending && (
          <Callout
            kind="brand"
            title={say("scans.alreadyMarked", { score: scoreText(earlier.score) })}
          />
        )}
        {doubts.length > 0 && (
          <GroupHeading>{say("scans.needALook", { count: doubts.length })}</GroupHeading>
        )}
        {doubts.map((doubt) => (
          <DoubtCard
            key={doubt.no}
            doubt={doubt}
            entry={answerTo(doubt, form.entries)}
            onEnter={form.enter}
          />
        ))}
        <WrittenMarks {...fields} questions={written} />
        <ChoiceRows
          {...fields}
          heading={say("scans.readClearly")}
          questions={choices.filter(({ no }) => !uncertain.includes(no))}
        />
      </SheetBody>
    </Page>
  );
}
