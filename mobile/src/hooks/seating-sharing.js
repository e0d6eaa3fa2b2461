import { useMutation } from "@tanstack/react-query";
import { useFeedback } from "./feedback.js";
import { useSavedSeating } from "./seating.js";
import { useSharePdf } from "./sharing.js";
import { useWording } from "./wording.js";

/**
 * `mutate({ page, section, label })` shares one of the session's printed pages. The server prints
 * the saved plan, so this first asks about anything that makes it differ from what the user expects.
 */
export function useShareSeating(session, draft) {
  const { say } = useWording();
  const { confirm, showProblem } = useFeedback();
  const { refetch } = useSavedSeating(session.id, { enabled: false });
  const sharePdf = useSharePdf();

  const agreesTo = (doubt) =>
    confirm({
      title: say(`seating.doubts.${doubt}.title`),
      message: say(`seating.doubts.${doubt}.message`),
      action: say(doubt === "unsaved" ? "seating.saveAndShare" : "seating.shareAnyway"),
    });

  async function planToPrint() {
    if (draft.isChanged) return (await agreesTo("unsaved")) ? draft.save() : undefined;
    const { data: latest } = await refetch({ throwOnError: true });
    const isAsShown = latest.version === draft.plan.version;
    return isAsShown || (await agreesTo("newer")) ? latest : undefined;
  }

  const checking = useMutation({
    async mutationFn({ page, section, label }) {
      const plan = await planToPrint();
      if (!plan || (plan.status !== "ready" && !(await agreesTo(plan.status)))) return;
      sharePdf.mutate({
        path: `/sessions/${session.id}/print/${page}`,
        params: { section },
        name: `${session.examTitle} ${label}`,
      });
    },
    onError(problem) {
      showProblem(problem);
    },
  });

  return { mutate: checking.mutate, isPending: checking.isPending || sharePdf.isPending };
}
