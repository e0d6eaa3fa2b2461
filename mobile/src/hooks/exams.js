import { sessionsOverlap } from "@chalkbell/shared/sessions.js";
import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { monthSpan } from "../services/calendar.js";
import { useFeedback } from "./feedback.js";
import { useSignedIn } from "./runtime.js";
import { FLEETING, useList, useRead, useRemove, useSave, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

export const useExamList = () => useList("/exams");
export const useExamRecord = (id) => useRead(`/exams/${id}`);
export const useExamSessions = (examId) => useList("/sessions", { examId });

export const useSessionRecord = (id) => useRead(`/sessions/${id}`);
export const useMonthSessions = (date) => useList("/sessions", monthSpan(date));

/** For each room, class and supervisor that is taken at the draft's time, the session that has it. */
export function useTakenAt({ id, start, durationMin }) {
  const date = dateIn(start, useSignedIn().institution.timeZone);
  const { data: nearby = [] } = useList(
    "/sessions",
    { from: dateAfter(date, -1), to: dateAfter(date, 1) },
    FLEETING,
  );
  // The duration may be half typed.
  const slot = { start, durationMin: Math.min(durationMin || 1, 24 * 60) };

  const others = nearby.filter(
    (other) => other.id !== id && !other.cancelled && sessionsOverlap(other, slot),
  );
  return new Map(
    others.flatMap((other) =>
      [...other.roomIds, ...other.classIds, ...other.supervisorIds].map((held) => [held, other]),
    ),
  );
}

/** With no `examId`, first creates the exam from the draft's `title` and `subjectIds`. */
export const useSaveSession = (onExamCreated) =>
  useWrite(async (api, { title, subjectIds, ...session }) => {
    if (session.examId) return api.save("/sessions", session);
    const exam = await api.post("/exams", { title, subjectIds, classIds: session.classIds });
    onExamCreated(exam);
    return api.save("/sessions", { ...session, examId: exam.id });
  });

/** Asks, with the counts, then deletes. Resolves to whether the exam is gone. */
export function useDeleteExam(exam) {
  const { api } = useSignedIn();
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();
  const remove = useRemove("/exams");

  async function askAndDelete() {
    const { sessionCount, resultCount } = await api.get(`/exams/${exam.id}/removal`);
    const isAgreed = await confirm({
      title: say("exams.deleteTitle", { title: exam.title }),
      message: say("exams.deleteMessage", {
        sessions: say("exams.sessionCount", { count: sessionCount }),
        results: say("exams.resultCount", { count: resultCount }),
      }),
      action: say("common.delete"),
      isDestructive: true,
    });
    if (isAgreed) await remove.mutateAsync(exam.id);
    return isAgreed;
  }

  return () => askAndDelete().catch(showProblem);
}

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
