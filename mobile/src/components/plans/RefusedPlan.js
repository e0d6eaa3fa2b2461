import { useWording } from "../../hooks/wording.js";
import { rivalOf } from "../../services/draft-shelf.js";
import { Callout } from "../Callout.js";
import { EdgeCard } from "../Cards.js";
import { PlanVersion } from "./PlanDraft.js";

/** Above the fields of a refused draft: the reason, or the version that saving will replace. */
export function RefusedPlan({ draft }) {
  const { say, explain } = useWording();
  const rival = rivalOf(draft);
  if (!rival)
    return <Callout kind="bad" title={say("offline.notSent")} message={explain(draft.problem)} />;

  return (
    <Callout
      kind="warning"
      title={say("plans.changedElsewhere")}
      message={say("plans.savingReplaces")}
    >
      <EdgeCard>
        <PlanVersion record={rival} other={draft.record} />
      </EdgeCard>
    </Callout>
  );
}
