import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { useRouter } from "expo-router";
import { useFeedback } from "./feedback.js";
import { useRuntime, useSignedIn } from "./runtime.js";
import { FLEETING, useList, useRead, useRemove, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

// Throughout, `records` names a collection of the API, such as "rooms".

export const useSchoolSummary = () =>
  useRead("/institution/summary", undefined, { refetchInterval: MINUTE_MS });

export const useTimeZoneList = () => useList("/time-zones", undefined, FLEETING);

/** An archived record is saved before it is restored, so that a name now taken can be changed. */
export const useSaveRecord = (records, create) =>
  useWrite(async (api, record) => {
    if (create && !record.id) return create(api, record);
    const saved = await api.save(`/${records}`, record);
    return saved.archived ? api.post(`/${records}/${saved.id}/restore`) : saved;
  });

export const createRoomSeries = (api, series) => api.post("/room-series", series);

/**
 * Says why the record cannot go, or asks whether to delete or archive it, whichever the server
 * would do. Resolves to whether it is gone.
 */
export function useRemoveRecord(records) {
  const { api } = useSignedIn();
  const { confirm, notify, showProblem } = useFeedback();
  const { say, explain } = useWording();
  const router = useRouter();
  const remove = useRemove(`/${records}`);

  async function askAndRemove(id, name) {
    const { outcome, outcomeCount } = await api.get(`/${records}/${id}/removal`);
    const words = (part) => say(`admin.removal.${outcome}.${part}`, { name });
    const alsoGoing = outcomeCount ? [say("admin.removal.outcomes", { count: outcomeCount })] : [];
    const isAgreed = await confirm({
      title: words("title"),
      message: [...alsoGoing, words("message")].join(" "),
      action: words("action"),
      isDestructive: true,
    });
    if (!isAgreed) return false;
    await remove.mutateAsync(id);
    notify(words("done"));
    return true;
  }

  async function showRefusal(problem, name) {
    if (problem.status !== 409) return showProblem(problem);
    const sessionId = problem.details?.sessionId;
    const opensSession = await confirm({
      title: say("admin.removal.blocked", { name }),
      message: explain(problem),
      action: sessionId && say("admin.removal.openSession"),
      dismissal: say("common.ok"),
    });
    if (opensSession) router.push(`/sessions/${sessionId}`);
    return false;
  }

  return (id, name) => askAndRemove(id, name).catch((problem) => showRefusal(problem, name));
}

export const useResetPassword = () =>
  useWrite((api, id) => api.post(`/users/${id}/password-reset`));

export function useSaveInstitution() {
  const { reloadProfile } = useRuntime().account;
  // Also after a refusal, which may be for a stale version.
  return useWrite((api, institution) =>
    api.put("/institution", institution).finally(reloadProfile),
  );
}
