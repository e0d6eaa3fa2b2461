import { Refusal } from "@chalkbell/shared/errors/index.js";
import { useQuery } from "@tanstack/react-query";
import { monthSpan } from "../services/calendar.js";
import { useAskedRemoval } from "./removal.js";
import { useSignedIn } from "./runtime.js";
import { useClassList } from "./school.js";
import { FLEETING, useList, useRead, useRemove, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

export const useExamList = () => useList("/exams");
export const useExamRecord = (id) => useRead(`/exams/${id}`);
export const useExamSessions = (examId) => useList("/sessions", { examId });

export const useSessionRecord = (id) => useRead(`/sessions/${id}`);
export const useMonthSessions = (date) => useList("/sessions", monthSpan(date));

export const useSupervisedSessions = () =>
  useList("/sessions", { supervisorId: useSignedIn().user.id });

/** Whether the user teaches one of these classes, and so may read its results. */
export function useTeachesAny(classIds = []) {
  const { user } = useSignedIn();
  const { data: classes = [] } = useClassList();
  return classes.some(
    ({ id, teacherIds }) => classIds.includes(id) && teacherIds.includes(user.id),
  );
}

export const useCreateExams = (exams) =>
  useWrite(async (api) => {
    for (const exam of exams) await api.post("/exams", exam);
  });

/** The fields of a make-up for those absent from a session, with that session's length and markers. */
export function useMakeUpDraft(sessionId) {
  const { api } = useSignedIn();
  return useQuery({
    ...FLEETING,
    queryKey: ["make-up", sessionId],
    enabled: Boolean(sessionId),
    async queryFn() {
      const { durationMin, markerIds } = await api.get(`/sessions/${sessionId}`);
      const { makeUp } = await api.get(`/sessions/${sessionId}/absentees`);
      if (!makeUp) throw new Refusal("no_make_up_needed");
      return { ...makeUp, durationMin, markerIds };
    },
  });
}

/** Asks, with the counts, then deletes. Resolves to whether the exam is gone. */
export function useRemoveExam(exam) {
  const { api } = useSignedIn();
  const { say } = useWording();
  const remove = useRemove("/exams");

  async function question() {
    const { sessionCount, resultCount } = await api.get(`/exams/${exam.id}/removal`);
    return {
      title: say("exams.deleteTitle", { title: exam.title }),
      message: say("exams.deleteMessage", {
        sessions: say("exams.sessionCount", { count: sessionCount }),
        results: say("exams.resultCount", { count: resultCount }),
      }),
      action: say("common.delete"),
    };
  }

  return useAskedRemoval(question, () => remove.mutateAsync(exam.id));
}
