import { unionBy } from "es-toolkit";
import { useFormContext } from "react-hook-form";
import { usePlanOutcomes } from "../../hooks/plans-editor.js";
import { useClassChoices, useOwnLessons } from "../../hooks/plans.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { asChoices, useClassList, useSubjectList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { soleSubjectId } from "../../services/plan-rules.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { MomentEntry } from "../fields/MomentEntry.js";
import { TextEntry } from "../fields/TextEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";
import { OutcomesEntry } from "./OutcomesEntry.js";

// A plan keeps a class or subject that has been archived since.
const including = (choices, value, label) =>
  label ? unionBy(choices, [{ value, label }], (choice) => choice.value) : choices;

export function PlanFields({ plan }) {
  const { say } = useWording();
  const { getValues, setValue } = useFormContext();
  const classChoices = useClassChoices(useSignedIn().user.id);
  const subjects = useSubjectList();
  const outcomes = usePlanOutcomes(plan);
  const lessons = useOwnLessons();

  function suggestSubject(classId) {
    const subjectId = soleSubjectId(lessons, classId);
    if (subjectId && !getValues("subjectId"))
      setValue("subjectId", subjectId, { shouldDirty: true, shouldValidate: true });
  }

  function dropOtherOutcomes(subjectId) {
    const fits = (id) =>
      outcomes.some((outcome) => outcome.id === id && outcome.subjectId === subjectId);
    setValue("outcomeIds", getValues("outcomeIds").filter(fits), { shouldDirty: true });
  }

  return (
    <>
      <TextEntry name="title" label={say("plans.title")} placeholder={say("plans.titleExample")} />
      <ChoiceEntry
        name="classId"
        label={say("common.class")}
        choices={including(classChoices, plan.classId, plan.className)}
        empty={<NoChoicesYet read={useClassList()} />}
        onChange={suggestSubject}
      />
      <ChoiceEntry
        name="subjectId"
        label={say("common.subject")}
        choices={including(asChoices(subjects.data), plan.subjectId, plan.subjectName)}
        empty={<NoChoicesYet read={subjects} />}
        onChange={dropOtherOutcomes}
      />
      <MomentEntry name="date" mode="date" label={say("common.date")} />
      <OutcomesEntry plan={plan} />
      <TextEntry
        multiline
        name="objectives"
        label={say("plans.objectives")}
        placeholder={say("plans.objectivesExample")}
      />
      <TextEntry
        multiline
        name="activities"
        label={say("plans.activities")}
        placeholder={say("plans.activitiesExample")}
      />
    </>
  );
}
