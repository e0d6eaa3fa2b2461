import { paperForClass } from "@chalkbell/shared/papers.js";
import { isEqual } from "es-toolkit";
import { useCallback, useMemo, useState } from "react";
import { editableFields, editsOver, papersToEdit, successorOf } from "../services/key-papers.js";

/**
 * One of the exam's `papers` as it is being edited: at first the one with `paperId`, or the one
 * that `classId` sits. `change` takes a function from the key to its changed fields.
 */
export function useKeyDraft(exam, keys, { paperId, classId }) {
  const papers = useMemo(() => papersToEdit(exam, keys), [exam, keys]);

  // `base` is the paper as it was when the edits began.
  const [{ base, edits }, setDraft] = useState(() => ({
    base: keys.find((key) => key.id === paperId) ?? paperForClass(papers, classId) ?? papers[0],
  }));
  const saved = successorOf(base, papers);

  const change = useCallback(
    (changesTo) =>
      setDraft((draft) => {
        const base = draft.edits ? draft.base : saved;
        const before = draft.edits ?? editableFields(base);
        const edits = { ...before, ...changesTo(before) };
        return isEqual(edits, editableFields(base)) ? { base } : { base, edits };
      }),
    [saved],
  );
  const changeQuestions = useCallback(
    (edit) => change(({ questions }) => ({ questions: edit(questions) })),
    [change],
  );

  return {
    papers,
    otherKeys: keys.filter((key) => key.id !== saved.id),
    key: { ...saved, ...edits },
    isChanged: Boolean(edits),
    isOvertaken: Boolean(edits) && (base.id !== saved.id || base.version !== saved.version),
    change,
    changeQuestions,
    open: (paper) => setDraft({ base: paper }),
    takeTheirs: () => setDraft({ base: saved }),
    keepMine: () => setDraft({ base: saved, edits: editsOver(saved, { base, edits }) }),
  };
}
