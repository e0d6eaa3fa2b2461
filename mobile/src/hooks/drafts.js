import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSignedIn } from "./runtime.js";

/** The unsent drafts of one collection, such as "/plans", oldest first. */
export const useDrafts = (path) =>
  useStore(
    useSignedIn().outbox.drafts,
    useShallow((drafts) => drafts.filter((draft) => draft.path === path)),
  );

/** `mutate({ record, about })` succeeds once the draft is on disk, with or without a network. */
export function useSaveDraft(path) {
  const { outbox } = useSignedIn();
  return useMutation({ mutationFn: ({ record, about }) => outbox.put({ path, record, about }) });
}
