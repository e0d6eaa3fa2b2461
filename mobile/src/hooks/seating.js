import { useMemo, useState } from "react";
import { readKey } from "../services/reads.js";
import { hasSameSeats, withDraftSeats } from "../services/seating-edits.js";
import { useFeedback } from "./feedback.js";
import { usePhone, useSignedIn } from "./runtime.js";
import { useRead, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

const planPath = (sessionId) => `/sessions/${sessionId}/seating`;

/** The saved plan, with each student's attendance. Others change it, so every visit asks again. */
export const useSavedSeating = (sessionId, options) =>
  useRead(planPath(sessionId), undefined, { staleTime: 0, ...options });

/** A write that answers with the saved plan, which is then shown without waiting for a read. */
export function useSeatingWrite(sessionId, write) {
  const { queryClient } = useSignedIn();
  return useWrite(async (api, input) =>
    queryClient.setQueryData(readKey(planPath(sessionId)), await write(api, input)),
  );
}

/** The header of a screen about one session, which may still be loading. */
export function useSessionHeader(session, icon, title) {
  const { moment } = useWording();
  const subtitle = session && `${session.examTitle} · ${moment(session.start)}`;
  return { kind: "exams", icon, title, subtitle };
}

/** The id of the room that this user supervises in the session, if they have one. */
export function useOwnRoomId(session) {
  const { user } = useSignedIn();
  return session.duties.find((duty) => duty.supervisorId === user.id)?.roomId;
}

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
