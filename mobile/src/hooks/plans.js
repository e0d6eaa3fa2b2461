import { compact, isEqual, maxBy } from "es-toolkit";
import { useState } from "react";
import { planWeek, withoutPlan } from "../services/plan-reads.js";
import { draftedPlan, ownClassesFirst, weekWithDrafts } from "../services/plan-rules.js";
import { reviseReads } from "../services/query-cache.js";
import { useDrafts } from "./drafts.js";
import { useFeedback } from "./feedback.js";
import { useAskedRemoval } from "./removal.js";
import { useSignedIn } from "./runtime.js";
import { asChoices, useClassList } from "./school.js";
import { FLEETING, useList, useRead, useWrite } from "./server-data.js";
import { useSharePdf } from "./sharing.js";
import { useWording } from "./wording.js";

export const useOwnLessons = () =>
  useList("/lessons", { teacherId: useSignedIn().user.id }).data ?? [];

export const useClassChoices = (teacherId) =>
  asChoices(ownClassesFirst(useClassList().data ?? [], teacherId));

function useDraftedPlans() {
  const { user } = useSignedIn();
  return useDrafts("/plans").map((draft) => draftedPlan(draft, user.id));
}

/** `plans` has the user's drafts among the server's plans, also while `read` has nothing. */
export function useWeekPlans(teacherId, date) {
  const week = planWeek(teacherId, date);
  const read = useList("/plans", week);
  return { read, plans: weekWithDrafts(read.data ?? [], useDraftedPlans(), week) };
}

/** A read of one plan. Its data is the draft, or else the newest copy that the phone has seen. */
export function usePlanRecord(id) {
  const { queryClient } = useSignedIn();
  const drafted = useDraftedPlans().find((plan) => plan.id === id);
  const read = useRead(`/plans/${id}`, undefined, { ...FLEETING, enabled: !drafted });
  const listed = queryClient
    .getQueriesData({ queryKey: ["/plans"] })
    .map(([, plans]) => plans?.find((plan) => plan.id === id));
  const newest = drafted ?? maxBy(compact([read.data, ...listed]), (plan) => plan.version);

  // A draft that has just been sent may be in no cached list, and its editor must stay open.
  const [shown, setShown] = useState(newest);
  if (newest && !isEqual(newest, shown)) setShown(newest);
  return { ...read, data: shown };
}

export function useDeletePlan({ id, title }) {
  const { outbox, queryClient } = useSignedIn();
  const { say } = useWording();
  const erase = useWrite(async () => {
    await outbox.erase("/plans", id);
    await reviseReads(queryClient, "/plans", (plans) => withoutPlan(plans, id));
  });

  const question = {
    title: say("plans.deleteTitle", { title }),
    message: say("plans.deleteMessage"),
    action: say("common.delete"),
  };
  return useAskedRemoval(question, erase.mutateAsync);
}

/** The server prints the week, so it first says that unsent changes would be missing. */
export function useShareWeek({ plans, teacherId, classId, date }) {
  const { confirm } = useFeedback();
  const { say } = useWording();
  const sharing = useSharePdf();
  const { from } = planWeek(teacherId, date);

  const userAgrees = () =>
    confirm({
      title: say("plans.shareUnsentTitle"),
      message: say("plans.shareUnsentMessage"),
      action: say("plans.shareAnyway"),
    });

  async function share() {
    if (plans.some((plan) => plan.draft) && !(await userAgrees())) return;
    sharing.mutate({
      path: "/plans/print/week",
      params: { date, teacherId, classId },
      name: `${say("plans.lessonPlans")} ${from}`,
    });
  }

  return { share, isBusy: sharing.isPending };
}
