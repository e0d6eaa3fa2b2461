import { sortBy } from "es-toolkit";
import { useWatch } from "react-hook-form";
import { useClassGaps, usePlanOutcomes } from "../../hooks/plans-editor.js";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useOutcomeList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

/** The subject's outcomes, with the class's gaps marked and first. */
export function OutcomesEntry({ plan }) {
  const { say } = useWording();
  const { gapThreshold } = useSignedIn().institution;
  const figures = useFigureWords();
  const [classId, subjectId, outcomeIds] = useWatch({
    name: ["classId", "subjectId", "outcomeIds"],
  });
  const gaps = new Map(useClassGaps(classId).map((gap) => [gap.outcomeId, gap.success]));
  const outcomes = usePlanOutcomes(plan).filter(
    (outcome) => outcome.subjectId === subjectId || outcomeIds.includes(outcome.id),
  );

  const choices = sortBy(outcomes, [({ id }) => gaps.get(id) ?? Infinity]).map(
    ({ id, code, text }) => ({
      value: id,
      label: code,
      detail: text,
      tag: gaps.has(id) && {
        kind: "bad",
        icon: "alert-circle",
        label: say("plans.gap", { success: figures.success(gaps.get(id), gapThreshold) }),
      },
    }),
  );
  const chosenTexts = choices
    .filter(({ value }) => outcomeIds.includes(value))
    .map(({ detail }) => detail);
  const gapCount = choices.filter(({ tag }) => tag).length;

  return (
    <ChoiceEntry
      name="outcomeIds"
      label={say("common.outcomes")}
      choices={choices}
      disabled={!subjectId}
      placeholder={subjectId ? undefined : say("plans.subjectFirst")}
      hint={chosenTexts.join("\n") || (gapCount > 0 && say("plans.gapHint", { count: gapCount }))}
      empty={<NoChoicesYet read={useOutcomeList()} />}
    />
  );
}
