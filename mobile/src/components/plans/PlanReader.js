import { useWording } from "../../hooks/wording.js";
import { EdgeCard } from "../Cards.js";
import { Page } from "../Page.js";
import { Scroller } from "../Scroller.js";
import { Type } from "../Type.js";
import { PLAN_LOOK } from "./PlanDraft.js";
import { PlanFacts } from "./PlanFacts.js";

/** Another teacher's plan. */
export function PlanReader({ plan }) {
  const { say } = useWording();
  return (
    <Page {...PLAN_LOOK} title={say("plans.lessonPlan")} subtitle={plan.teacherName}>
      <Scroller>
        <EdgeCard kind="plans">
          <PlanFacts plan={plan} fields={["title", "classId", "subjectId", "date"]} />
        </EdgeCard>
        <EdgeCard>
          <PlanFacts plan={plan} fields={["outcomeIds", "objectives", "activities"]} />
        </EdgeCard>
        <Type variant="second" centered>
          {say("plans.authorOnly")}
        </Type>
      </Scroller>
    </Page>
  );
}
