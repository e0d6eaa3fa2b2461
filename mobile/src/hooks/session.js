import { dutyRoomId } from "../services/duties.js";
import { useFeedback } from "./feedback.js";
import { useSignedIn } from "./runtime.js";
import { useRemove, useSave } from "./server-data.js";
import { useWording } from "./wording.js";

/** The header of a screen about one session, which may still be loading. */
export function useSessionHeader(session, icon, title) {
  const { moment } = useWording();
  const subtitle = session && `${session.examTitle} · ${moment(session.start)}`;
  return { kind: "exams", icon, title, subtitle };
}

/** "235 students", or "Make-up for 9 students". */
export function useSittersText() {
  const { say } = useWording();
  return ({ studentIds, studentCount: count }) =>
    say(studentIds.length > 0 ? "exams.makeUpCount" : "common.studentCount", { count });
}

/** The id of the room that this user supervises in the session, if they have one. */
export const useOwnRoomId = (session) => dutyRoomId(session, useSignedIn().user);

export function useSessionActions(session) {
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();
  const save = useSave("/sessions");
  const remove = useRemove("/sessions");

  const setStatus = (status) => save.mutate({ ...session, status }, { onError: showProblem });
  const ask = (key) =>
    confirm({
      title: say(`exams.${key}Title`),
      message: say(`exams.${key}Message`),
      action: say(`exams.${key}`),
      dismissal: say("exams.keepSession"),
      isDestructive: true,
    });

  return {
    isBusy: save.isPending || remove.isPending,
    reinstate: () => setStatus("scheduled"),
    async cancel() {
      if (await ask("cancelSession")) setStatus("cancelled");
    },
    async remove(onSuccess) {
      if (await ask("deleteSession"))
        remove.mutate(session.id, { onSuccess, onError: showProblem });
    },
  };
}
