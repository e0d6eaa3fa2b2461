import { useRouter } from "expo-router";
import { useFeedback } from "../../hooks/feedback.js";
import { useGoBack } from "../../hooks/leaving.js";
import { useDraftPlans, usePlanForm } from "../../hooks/plans-editor.js";
import { useDeletePlan } from "../../hooks/plans.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { EditorPage } from "../EditorPage.js";
import { PLAN_LOOK } from "./PlanDraft.js";
import { PlanFields } from "./PlanFields.js";
import { RefusedPlan } from "./RefusedPlan.js";

/** `route` is where half-typed text is picked up again. It goes back unless `onSaved` leads elsewhere. */
export function PlanEditor({ plan, route, isNew, onSaved }) {
  const { say } = useWording();
  const { notify } = useFeedback();
  const router = useRouter();
  const goBack = useGoBack();
  const { form, isResumed, forget } = usePlanForm(plan, route);
  const save = useDraftPlans(plan, (values) => [values]);
  const deletePlan = useDeletePlan(plan);
  const isRefused = Boolean(plan.draft?.problem);

  function finish([saved]) {
    forget();
    notify(say("plans.saved"));
    (onSaved ?? goBack)(saved);
  }

  async function remove() {
    const isGone = await deletePlan();
    if (isGone) forget();
    return isGone;
  }

  const copyButton = (
    <BigButton
      tone="plain"
      icon="copy-outline"
      label={say("plans.copyElsewhere")}
      onPress={() => router.push(`/plan/${plan.id}/copy`)}
    />
  );

  return (
    <EditorPage
      {...PLAN_LOOK}
      title={say(isNew ? "plans.newPlan" : "plans.lessonPlan")}
      form={form}
      save={save}
      summary={!isNew && !isRefused && !form.formState.isDirty && copyButton}
      onSaved={finish}
      onDiscard={forget}
      onRemove={isNew ? undefined : remove}
    >
      {isResumed && (
        <Callout
          kind="brand"
          icon="time"
          title={say("plans.resumed")}
          message={say("plans.unfinished")}
        />
      )}
      {isRefused && <RefusedPlan draft={plan.draft} />}
      <PlanFields plan={plan} />
    </EditorPage>
  );
}
