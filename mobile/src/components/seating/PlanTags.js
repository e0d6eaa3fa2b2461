import { countPairs, totalCapacity } from "@chalkbell/shared/seating.js";
import { useMemo } from "react";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { StatusTag } from "../StatusTag.js";

/** The seats used, and the neighbours who could still copy from each other. */
export function PlanTags({ plan }) {
  const { say } = useWording();
  const { sameClass, samePaper } = useMemo(() => countPairs(plan), [plan]);
  const used = plan.seats.length;

  return (
    <Across wraps gap={6}>
      <StatusTag
        kind="brand"
        icon="people"
        label={say("seating.seatsUsed", { used, total: totalCapacity(plan.rooms) })}
      />
      {used > 0 && sameClass === 0 && (
        <StatusTag kind="good" icon="checkmark-circle" label={say("seating.noPairs")} />
      )}
      {sameClass > 0 && (
        <StatusTag
          kind="warning"
          icon="people"
          label={say("seating.classPairs", { count: sameClass })}
        />
      )}
      {plan.papers.length > 1 && samePaper > sameClass && (
        <StatusTag
          kind="neutral"
          icon="documents"
          label={say("seating.paperPairs", { count: samePaper })}
        />
      )}
    </Across>
  );
}
