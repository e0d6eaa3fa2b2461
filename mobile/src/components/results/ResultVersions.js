import { isTotalOnly } from "@chalkbell/shared/scoring.js";
import { useResultHistory } from "../../hooks/results.js";
import { useWording } from "../../hooks/wording.js";
import { changedAnswers } from "../../services/answer-entries.js";
import { Across } from "../Across.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { StatusTag } from "../StatusTag.js";
import { Type } from "../Type.js";
import { answerText } from "./answer-text.js";
import { ScoreOutOf } from "./ExamineeCard.js";

function notesOn(value, before, wording) {
  const { say, moment } = wording;
  const notes = changedAnswers(before?.answers ?? [], value.answers).map(({ no, from, to }) =>
    say("results.answerChanged", {
      no,
      from: answerText(from, wording),
      to: answerText(to, wording),
    }),
  );
  if (isTotalOnly(value) && !value.answersHidden) notes.push(say("results.totalOnly"));
  if (value.change === "removed") {
    notes.push(
      say("results.removedBy", { name: value.changedByName, when: moment(value.changedAt) }),
    );
  }
  return notes;
}

function PastValue({ value, before, outOf, isCurrent }) {
  const wording = useWording();
  const notes = notesOn(value, before, wording);
  return (
    <RecordCard
      kind={isCurrent ? "brand" : undefined}
      title={wording.say(`results.sources.${value.source}`, { name: value.enteredByName })}
      subtitle={wording.moment(value.updatedAt)}
      trailing={<ScoreOutOf variant="cardTitle" score={value.score} outOf={outOf} />}
    >
      {notes.length > 0 && (
        <Across wraps gap={6}>
          {notes.map((note) => (
            <StatusTag key={note} kind="neutral" label={note} />
          ))}
        </Across>
      )}
    </RecordCard>
  );
}

/** Every value that a student's result has had, newest first, each with what it changed. */
export function ResultVersions({ student, onClose }) {
  const { say } = useWording();
  const read = useResultHistory(student.result);
  return (
    <BottomPanel title={say("results.history")} onClose={onClose}>
      <Loaded reads={[read]}>
        {(earlier) => (
          <PanelScroller>
            {[student.result, ...earlier].map((value, index) => (
              <PastValue
                key={value.id}
                value={value}
                before={earlier[index]}
                outOf={student.outOf}
                isCurrent={index === 0}
              />
            ))}
            {earlier.length === 0 && <Type variant="second">{say("results.neverChanged")}</Type>}
          </PanelScroller>
        )}
      </Loaded>
    </BottomPanel>
  );
}
