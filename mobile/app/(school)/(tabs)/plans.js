import { useLocalSearchParams, useRouter } from "expo-router";
import { PlusButton } from "../../../src/components/BigButton.js";
import { Page } from "../../../src/components/Page.js";
import { PLAN_LOOK } from "../../../src/components/plans/PlanDraft.js";
import { PlanFilters } from "../../../src/components/plans/PlanFilters.js";
import { PlanWeek } from "../../../src/components/plans/PlanWeek.js";
import { UnfinishedPlans } from "../../../src/components/plans/UnfinishedPlans.js";
import { useToday } from "../../../src/hooks/clock.js";
import { useWeekPlans } from "../../../src/hooks/plans.js";
import { useSignedIn } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function PlansTab() {
  const { user } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const today = useToday();
  const { teacherId = user.id, classId, date = today, savedId } = useLocalSearchParams();
  const week = useWeekPlans(teacherId, date);
  const plans = week.plans.filter((plan) => !classId || plan.classId === classId);

  const add =
    teacherId === user.id
      ? () => router.push({ pathname: "/plan/new", params: { date, classId } })
      : undefined;

  return (
    <Page
      isTab
      {...PLAN_LOOK}
      title={say("common.tabs.plans")}
      subtitle={
        plans.length > 0
          ? say("plans.planCount", { count: plans.length })
          : say("plans.lessonPlans")
      }
      floating={add && <PlusButton label={say("plans.newPlan")} onPress={add} />}
    >
      <PlanFilters
        filter={{ teacherId, classId, date }}
        plans={plans}
        onChange={(changes) => router.setParams({ ...changes, savedId: undefined })}
      />
      <PlanWeek
        key={`${teacherId} ${classId} ${date}`}
        read={week.read}
        plans={plans}
        savedId={savedId}
        header={<UnfinishedPlans />}
        onCreate={add}
      />
    </Page>
  );
}
