import { useLocalSearchParams } from "expo-router";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { PLAN_LOOK } from "../../../../src/components/plans/PlanDraft.js";
import { PlanEditor } from "../../../../src/components/plans/PlanEditor.js";
import { PlanReader } from "../../../../src/components/plans/PlanReader.js";
import { useLeftoverPlan } from "../../../../src/hooks/plans-editor.js";
import { usePlanRecord } from "../../../../src/hooks/plans.js";
import { useSignedIn } from "../../../../src/hooks/runtime.js";
import { useWording } from "../../../../src/hooks/wording.js";
import { BLANK_PLAN } from "../../../../src/services/plan-rules.js";

export default function OnePlanScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSignedIn();
  const { say } = useWording();
  const route = `/plan/${id}`;
  const read = usePlanRecord(id);

  // Half-typed text opens even when its plan has been deleted or cannot be fetched.
  if (useLeftoverPlan(route))
    return <PlanEditor plan={read.data ?? { ...BLANK_PLAN, id }} route={route} />;

  return (
    <LoadedPage {...PLAN_LOOK} title={say("plans.lessonPlan")} reads={[read]}>
      {(plan) =>
        plan.teacherId === user.id ? (
          <PlanEditor plan={plan} route={route} />
        ) : (
          <PlanReader plan={plan} />
        )
      }
    </LoadedPage>
  );
}
