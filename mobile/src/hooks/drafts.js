import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useFeedback } from "./feedback.js";
import { useAskedRemoval } from "./removal.js";
import { useSignedIn } from "./runtime.js";
import { useWording } from "./wording.js";

export const useEveryDraft = () => useStore(useSignedIn().outbox.drafts);

/** The unsent drafts of one collection, such as "/plans", oldest first. */
export const useDrafts = (path) =>
  useStore(
    useSignedIn().outbox.drafts,
    useShallow((drafts) => drafts.filter((draft) => draft.path === path)),
  );

/** What a user can do about a draft. Whatever drops their work asks first. */
export function useDraftChoices(draft) {
  const { outbox } = useSignedIn();
  const { showProblem } = useFeedback();
  const { say } = useWording();
  const question = {
    title: say("offline.discardTitle"),
    message: say("offline.discardMessage"),
    action: say("common.discard"),
  };

  return {
    insist: () => outbox.insist(draft).catch(showProblem),
    discard: useAskedRemoval(question, () => outbox.discard(draft.record.id)),
  };
}
