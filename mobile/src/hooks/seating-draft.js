import { useMemo, useState } from "react";
import { hasSameSeats, withDraftSeats } from "../services/seating-edits.js";
import { useFeedback } from "./feedback.js";
import { usePhone } from "./runtime.js";
import { planPath, useSeatingWrite } from "./seating.js";
import { useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

/** The `plan` as it is being edited: the saved one, until `change(seats)` or a proposal. */
export function useSeatingDraft(sessionId, saved) {
  const { say } = useWording();
  const { notify, showProblem } = useFeedback();
  const { haptics } = usePhone();
  const path = planPath(sessionId);
  const proposal = useWrite((api, { way, seats }) => api.post(`${path}/${way}`, { seats }));
  const saving = useSeatingWrite(sessionId, (api, body) => api.put(path, body));

  // Each step is `{ seats, version }`, with the version of the saved plan that the edits began from.
  const [steps, setSteps] = useState([]);
  const step = steps.at(-1);
  const plan = useMemo(() => (step ? withDraftSeats(saved, step.seats) : saved), [saved, step]);
  const isChanged = useMemo(() => plan !== saved && !hasSameSeats(plan, saved), [plan, saved]);
  const version = isChanged ? step.version : saved.version;

  const change = (seats) => setSteps((earlier) => [...earlier, { seats, version }]);
  const propose = (way, seats) =>
    proposal.mutate(
      { way, seats },
      { onSuccess: (reply) => change(reply.seats), onError: showProblem },
    );

  /** Resolves to the saved plan, or to nothing after showing why it was refused. */
  async function save() {
    try {
      const reply = await saving.mutateAsync({ version, seats: plan.seats });
      setSteps([]);
      haptics.success();
      notify(say("seating.saved"));
      return reply;
    } catch (problem) {
      showProblem(problem);
      return undefined;
    }
  }

  return {
    plan,
    isChanged,
    isOvertaken: version !== saved.version && !saving.isPending,
    isBusy: proposal.isPending || saving.isPending,
    isSaving: saving.isPending,
    proposing: proposal.isPending ? proposal.variables.way : null,
    change,
    save,
    autoSeat: () =>
      propose(
        "auto",
        plan.seats.filter((seat) => seat.pinned),
      ),
    seatTheRest: () => propose("rest", plan.seats),
    undo: () => setSteps(steps.slice(0, -1)),
    takeTheirs: () => setSteps([]),
    keepMine: () => setSteps(steps.map(({ seats }) => ({ seats, version: saved.version }))),
  };
}
