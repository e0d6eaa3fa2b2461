import { isWritten } from "@chalkbell/shared/scoring.js";
import { partition } from "es-toolkit";
import { useState } from "react";
import { useDiscardQuestion, useGoBack, useLeaveGuard } from "../../hooks/leaving.js";
import { useManualEntry } from "../../hooks/results-entry.js";
import { useRemoveResult } from "../../hooks/results.js";
import { useWording } from "../../hooks/wording.js";
import { nextToMark, standingResult } from "../../services/marking-list.js";
import { kinds } from "../../theme/index.js";
import { Across } from "../Across.js";
import { Page } from "../Page.js";
import { Segments } from "../Segments.js";
import { GlyphButton } from "../Tappable.js";
import { ChoiceRows } from "./ChoiceRows.js";
import { ResultOrigin } from "./ResultOrigin.js";
import { SaveAndNext } from "./SaveAndNext.js";
import { SheetBody } from "./SheetBody.js";
import { StudentFinder } from "./StudentFinder.js";
import { PointsBox, WrittenMarks } from "./WrittenMarks.js";

/** One student of `pile`, entered by hand. `onMove(studentId)` asks for another. */
export function ManualEntry({
  header,
  target,
  pile,
  student,
  notice,
  prefersTotal,
  onPrefer,
  onMove,
}) {
  const { say } = useWording();
  const agreesToDiscard = useDiscardQuestion();
  const goBack = useGoBack();
  const removeResult = useRemoveResult(student);
  const earlier = standingResult(student);
  // Someone who came to correct one result goes back afterwards, and not on through the pile.
  const [isCorrection] = useState(Boolean(earlier));
  const next = !isCorrection && nextToMark(pile, student.studentId);
  const [written, choices] = partition(student.paper.questions, isWritten);

  const { form, hasChanges, asTotal, setAsTotal, save } = useManualEntry({
    target,
    student,
    prefersTotal,
    onSaved: () => (next ? onMove(next.studentId) : leave()),
  });
  const release = useLeaveGuard(hasChanges);
  const fields = { entries: form.entries, onEnter: form.enter };

  function leave() {
    release();
    goBack();
  }

  async function skipTo(studentId) {
    if (!hasChanges || (await agreesToDiscard())) onMove(studentId);
  }

  function chooseWay(isTotal) {
    setAsTotal(isTotal);
    onPrefer(isTotal);
  }

  const actions = (
    <Across gap={0}>
      {earlier && (
        <GlyphButton
          icon="trash-outline"
          color={kinds.bad.solid}
          label={say("results.remove")}
          onPress={async () => (await removeResult()) && leave()}
        />
      )}
      <StudentFinder pile={pile} value={student.studentId} onChange={skipTo} />
    </Across>
  );
  const footer = (
    <SaveAndNext
      label={say(next ? "results.saveAndNext" : "common.save")}
      isValid={form.isValid}
      isBusy={save.isPending}
      onPress={() => save.mutate()}
      other={
        next
          ? {
              label: say("results.skip"),
              icon: "play-skip-forward-outline",
              onPress: () => skipTo(next.studentId),
            }
          : { label: say("common.cancel"), onPress: goBack }
      }
    />
  );

  return (
    <Page {...header} action={actions} footer={footer}>
      <SheetBody
        student={student}
        score={form.isChanged ? form.score : earlier?.score}
        outOf={student.outOf}
      >
        {notice}
        <ResultOrigin student={student} />
        <Segments
          choices={[
            { value: false, label: say("results.eachAnswer") },
            { value: true, label: say("results.totalOnly") },
          ]}
          value={asTotal}
          onChange={chooseWay}
        />
        {asTotal ? (
          <PointsBox
            {...fields}
            question={form.question}
            label={say("results.total")}
            hint={say("results.totalHint")}
            autoFocus={!earlier}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={() => save.isPending || save.mutate()}
          />
        ) : (
          <>
            <ChoiceRows {...fields} heading={say("results.choices")} questions={choices} />
            <WrittenMarks
              {...fields}
              questions={written}
              autoFocus={!earlier && choices.length === 0}
            />
          </>
        )}
      </SheetBody>
    </Page>
  );
}
