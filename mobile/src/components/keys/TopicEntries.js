import { compact, union } from "es-toolkit";
import { useFormContext, useWatch } from "react-hook-form";
import { useKeyOutcomes } from "../../hooks/keys.js";
import { useNames, useOutcomeList, useSubjectList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { UNCHANGED } from "../../services/key-edits.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

/** The exam's subjects and any others that the key names, or every subject if the exam names none. */
function useSubjectIds(exam, { questions }) {
  const subjects = useSubjectList().data ?? [];
  const offered = exam.subjectIds.length > 0 ? exam.subjectIds : subjects.map(({ id }) => id);
  return union(offered, compact(questions.map((question) => question.subjectId)));
}

/** A form's `subjectId` and `outcomeId`, which it keeps in agreement. */
export function TopicEntries({ exam, answerKey, isOptional }) {
  const { say } = useWording();
  const { setValue } = useFormContext();
  const [subjectId, outcomeId] = useWatch({ name: ["subjectId", "outcomeId"] });
  const subjectName = useNames("/subjects");
  const subjectIds = useSubjectIds(exam, answerKey);
  const outcomesRead = useOutcomeList();
  const outcomes = useKeyOutcomes(answerKey);

  const wanted = subjectIds.includes(subjectId) ? [subjectId] : subjectIds;
  const outcomeChoices = outcomes
    .filter((outcome) => wanted.includes(outcome.subjectId) || outcome.id === outcomeId)
    .map(({ id, code, text }) => ({ value: id, label: `${code} · ${text}` }));
  const blanks = compact([
    isOptional && { value: UNCHANGED, label: say("keys.kinds.unchanged") },
    { value: null, label: say("common.none") },
  ]);

  const subjectOf = (id) => outcomes.find((outcome) => outcome.id === id)?.subjectId;

  function followSubject(chosenId) {
    if (subjectOf(outcomeId) !== chosenId) setValue("outcomeId", blanks[0].value);
  }

  function followOutcome(chosenId) {
    if (subjectOf(chosenId)) setValue("subjectId", subjectOf(chosenId));
  }

  return (
    <>
      {subjectIds.length > 1 && (
        <ChoiceEntry
          name="subjectId"
          label={say("common.subject")}
          choices={[...blanks, ...subjectIds.map((id) => ({ value: id, label: subjectName(id) }))]}
          onChange={followSubject}
        />
      )}
      <ChoiceEntry
        name="outcomeId"
        label={say("common.outcome")}
        choices={outcomeChoices.length > 0 ? [...blanks, ...outcomeChoices] : []}
        placeholder={blanks[0].label}
        empty={<NoChoicesYet read={outcomesRead} />}
        onChange={followOutcome}
      />
    </>
  );
}
