import {
  isOverCapacity,
  planShortfalls,
  totalCapacity,
  unseatedStudents,
} from "@chalkbell/shared/seating.js";
import { uniqBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { SitterSearch } from "./SitterSearch.js";

function OverCapacity({ sessionId, plan }) {
  const { say, explain } = useWording();
  const router = useRouter();
  const mayEditSession = useMay("sessions.write");
  const details = { enrolled: plan.students.length, capacity: totalCapacity(plan.rooms) };

  if (!mayEditSession) return <Callout kind="bad" title={say("seating.tooFewSeats", details)} />;
  return (
    <Callout
      kind="bad"
      title={explain({ code: "over_capacity", details })}
      message={say("seating.savingBlocked")}
    >
      <BigButton
        tone="danger"
        icon="add"
        label={say("seating.addRooms")}
        onPress={() => router.push(`/sessions/${sessionId}/edit`)}
      />
    </Callout>
  );
}

function SeatingTheRest({ draft, onPick }) {
  const { say } = useWording();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <EqualColumns>
        <BigButton
          tone="plain"
          label={say("seating.placeByHand")}
          onPress={() => setPicking(true)}
        />
        <BigButton
          label={say("seating.seatTheRest")}
          isBusy={draft.proposing === "rest"}
          disabled={draft.isSaving}
          onPress={draft.seatTheRest}
        />
      </EqualColumns>
      {isPicking && (
        <SitterSearch
          title={say("seating.withoutSeat")}
          plan={draft.plan}
          students={unseatedStudents(draft.plan)}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** What is wrong with the plan, and the way to mend it. `onPick` gets a student to place by hand. */
export function PlanNotice({ sessionId, draft, onPick }) {
  const { say } = useWording();
  const mayWrite = useMay("seating.write");
  const { plan, isChanged } = draft;

  if (isOverCapacity(plan)) return <OverCapacity sessionId={sessionId} plan={plan} />;
  if (plan.students.length === 0)
    return <Callout kind="neutral" title={say("seating.noStudents")} />;
  if (plan.status === "none" && !isChanged) {
    return (
      <Callout
        kind="brand"
        title={say("seating.noPlan")}
        message={say(mayWrite ? "seating.noPlanAdvice" : "seating.noPlanForTeacher")}
      />
    );
  }

  // The server's reasons are about the saved plan, so they go once it is being edited.
  const savedReasons = isChanged ? [] : plan.attention;
  const reasons = uniqBy([...planShortfalls(plan), ...savedReasons], ({ reason }) => reason);
  if (reasons.length === 0) return null;

  const [title, ...others] = reasons.map(({ reason, count }) =>
    say(`seating.reasons.${reason}`, { count }),
  );
  const hasUnseated = plan.seats.length < plan.students.length;
  const advice = mayWrite && !isChanged && !hasUnseated ? [say("seating.checkAndSave")] : [];
  return (
    <Callout kind="warning" title={title} message={[...others, ...advice].join("\n")}>
      {mayWrite && hasUnseated && <SeatingTheRest draft={draft} onPick={onPick} />}
    </Callout>
  );
}
