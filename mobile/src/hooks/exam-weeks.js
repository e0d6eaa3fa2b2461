import { Refusal } from "@chalkbell/shared/errors/index.js";
import { useMutation } from "@tanstack/react-query";
import { moveRequest, proposalRequest } from "../services/exam-week.js";
import { sendWeek } from "../services/exam-week-saving.js";
import { useSignedIn } from "./runtime.js";
import { useWrite } from "./server-data.js";

/** Gives an unsaved week, `{ request, examMode, sessions, unplaced }`. */
export function useProposeWeek() {
  const { api, institution } = useSignedIn();
  return useMutation({
    async mutationFn(form) {
      const request = proposalRequest(form, institution.timeZone);
      return {
        request,
        examMode: form.examMode,
        ...(await api.post("/exam-weeks/proposals", request)),
      };
    },
  });
}

/** Gives the week with `{ examId, start }` moved, or fails with whatever is in the way. */
export function useMoveExam(week) {
  const { api } = useSignedIn();
  return useMutation({
    async mutationFn(moved) {
      const { sessions, unplaced } = await api.post(
        "/exam-weeks/proposals",
        moveRequest(week, moved),
      );
      if (unplaced.length > 0) throw new Refusal(unplaced[0].code, unplaced[0].details);
      return { ...week, sessions };
    },
  });
}

export function useSaveWeek() {
  const { timeZone } = useSignedIn().institution;
  return useWrite((api, week) => sendWeek(api, week, timeZone));
}
