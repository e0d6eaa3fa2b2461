import { date, id, ids } from "@chalkbell/shared/schemas/fields.js";
import { useRouter } from "expo-router";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useFeedback } from "../../hooks/feedback.js";
import { useSchemaForm } from "../../hooks/forms.js";
import { useDraftPlans } from "../../hooks/plans-editor.js";
import { useClassChoices, useOwnLessons } from "../../hooks/plans.js";
import { usePhone, useSignedIn } from "../../hooks/runtime.js";
import { useClassList } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dateForCopy } from "../../services/plan-rules.js";
import { EditorPage } from "../EditorPage.js";
import { ChoiceEntry } from "../fields/ChoiceEntry.js";
import { MomentBox } from "../fields/MomentEntry.js";
import { NoChoicesYet } from "../NoChoicesYet.js";

const copyingSchema = z.object({ classIds: ids(200).min(1), dates: z.record(id, date) });
const NOTHING_CHOSEN = { classIds: [], dates: {} };

/** One copy for each chosen class, on a date of its own. */
export function PlanCopier({ plan, ...header }) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const { newId } = usePhone();
  const router = useRouter();
  const choices = useClassChoices(useSignedIn().user.id);
  const lessons = useOwnLessons();
  const form = useSchemaForm(copyingSchema, NOTHING_CHOSEN);
  const { classIds, dates } = useWatch({ control: form.control });

  const dateOf = (classId) => dates[classId] ?? dateForCopy(plan, classId, lessons);
  const save = useDraftPlans(plan, () =>
    classIds.map((classId) => ({
      ...plan,
      id: newId(),
      version: 0,
      classId,
      date: dateOf(classId),
    })),
  );

  function showCopies(copies) {
    notify(say("plans.copied", { count: copies.length }));
    router.dismissTo(`/plans?date=${copies[0].date}&savedId=${copies[0].id}`);
  }

  return (
    <EditorPage
      {...header}
      subtitle={plan.title}
      form={form}
      save={save}
      saveLabel={say("plans.copy")}
      onSaved={showCopies}
    >
      <ChoiceEntry
        name="classIds"
        label={say("common.classes")}
        hint={say("plans.copyHint", { name: plan.className })}
        choices={choices}
        empty={<NoChoicesYet read={useClassList()} />}
      />
      {choices
        .filter(({ value }) => classIds.includes(value))
        .map(({ value, label }) => (
          <MomentBox
            key={value}
            mode="date"
            label={say("plans.dateFor", { name: label })}
            value={dateOf(value)}
            onChange={(picked) => form.setValue("dates", { ...dates, [value]: picked })}
          />
        ))}
    </EditorPage>
  );
}
