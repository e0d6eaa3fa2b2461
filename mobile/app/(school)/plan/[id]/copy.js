import { useLocalSearchParams } from "expo-router";
import { LoadedPage } from "../../../../src/components/LoadedPage.js";
import { PlanCopier } from "../../../../src/components/plans/PlanCopier.js";
import { usePlanRecord } from "../../../../src/hooks/plans.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function CopyPlanScreen() {
  const { say } = useWording();
  const read = usePlanRecord(useLocalSearchParams().id);
  const header = { kind: "plans", icon: "copy", title: say("plans.copyPlan") };

  return (
    <LoadedPage reads={[read]} {...header}>
      {(plan) => <PlanCopier plan={plan} {...header} />}
    </LoadedPage>
  );
}
