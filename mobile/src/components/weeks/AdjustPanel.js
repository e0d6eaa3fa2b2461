import { dateIn, instantAt, timeIn } from "@chalkbell/shared/time.js";
import { without } from "es-toolkit";
import { useState } from "react";
import { useMoveExam } from "../../hooks/exam-weeks.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { ColumnsOrStack } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { WriteProblem } from "../Callout.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { Type } from "../Type.js";
import { ProposedDuties } from "./ProposedDuties.js";

export function AdjustPanel({ week, session, onChange, onClose }) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const move = useMoveExam(week);
  const [date, setDate] = useState(dateIn(session.start, timeZone));
  const [time, setTime] = useState(timeIn(session.start, timeZone));
  const start = instantAt(date, time, timeZone);

  const replace = (changed) =>
    onChange({
      ...week,
      sessions: week.sessions.map((each) => (each === session ? changed : each)),
    });

  function finishMove(moved) {
    onChange(moved);
    onClose();
  }

  return (
    <BottomPanel title={session.examTitle} onClose={onClose}>
      <PanelScroller>
        <ColumnsOrStack>
          <MomentBox mode="date" label={say("common.date")} value={date} onChange={setDate} />
          <MomentBox mode="time" label={say("exams.start")} value={time} onChange={setTime} />
        </ColumnsOrStack>
        {start === session.start ? (
          <ProposedDuties week={week} session={session} onChange={replace} />
        ) : (
          <>
            <Type variant="second">{say("weeks.moveHint")}</Type>
            <WriteProblem problem={move.error} />
            <BigButton
              label={say("weeks.move")}
              isBusy={move.isPending}
              onPress={() =>
                move.mutate({ examId: session.examId, start }, { onSuccess: finishMove })
              }
            />
          </>
        )}
        <BigButton
          tone="danger"
          label={say("weeks.leaveOut")}
          onPress={() => onChange({ ...week, sessions: without(week.sessions, session) })}
        />
      </PanelScroller>
    </BottomPanel>
  );
}
