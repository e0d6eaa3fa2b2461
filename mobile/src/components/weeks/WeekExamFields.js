import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useExamList } from "../../hooks/exams.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard } from "../Cards.js";
import { RoundButton } from "../exams/RoundButton.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NumberEntry } from "../fields/TextEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

export function WeekExamFields() {
  const { say } = useWording();
  const read = useExamList();
  const exams = read.data ?? [];
  const [examIds, usual, ownDurations] = useWatch({
    name: ["examIds", "durationMin", "ownDurations"],
  });
  const [showsEach, setShowsEach] = useState(Object.values(ownDurations).some(Boolean));

  const choices = exams
    .filter((exam) => !exam.isScheduled || examIds.includes(exam.id))
    .map((exam) => ({
      value: exam.id,
      label: exam.title,
      detail: say("common.classCount", { count: exam.classIds.length }),
    }));
  const chosen = exams.filter((exam) => examIds.includes(exam.id));

  return (
    <>
      <ChoiceEntry
        name="examIds"
        label={say("weeks.exams")}
        hint={say("weeks.examsHint")}
        choices={choices}
        empty={<NoChoicesYet read={read} message={say("weeks.createExamsFirst")} />}
      />
      {chosen.length === 0 && <RoundButton />}
      <NumberEntry name="durationMin" label={say("exams.duration")} />
      {!showsEach && chosen.length > 1 && (
        <BigButton
          tone="plain"
          icon="timer-outline"
          label={say("weeks.ownDurations")}
          onPress={() => setShowsEach(true)}
        />
      )}
      {showsEach && chosen.length > 0 && (
        <EdgeCard>
          {chosen.map((exam) => (
            <NumberEntry
              key={exam.id}
              name={`ownDurations.${exam.id}`}
              label={exam.title}
              placeholder={usual ? String(usual) : ""}
            />
          ))}
        </EdgeCard>
      )}
    </>
  );
}
