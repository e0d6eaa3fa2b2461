import { useMutation } from "@tanstack/react-query";
import { compact, union } from "es-toolkit";
import { useState } from "react";
import { useFeedback } from "./feedback.js";
import { useSignedIn } from "./runtime.js";
import { useSharePdf } from "./sharing.js";
import { useWording } from "./wording.js";

/**
 * `share(batch)` shares a batch that fits one PDF. A longer one becomes `split`, with the server's
 * counts, and `sharePart` then shares each of its parts.
 */
export function useSheetSharing(session) {
  const { api } = useSignedIn();
  const { showProblem } = useFeedback();
  const { say } = useWording();
  const sharePdf = useSharePdf();
  const counting = useMutation({
    mutationFn: (batch) => api.get(`/sessions/${session.id}/answer-sheets`, batch.filter),
  });
  const [split, setSplit] = useState(null);
  const [made, setMade] = useState({});
  const isBusy = counting.isPending || sharePdf.isPending;

  function sharePart({ id, name, filter, partCount }, part) {
    const words = [session.examTitle, name, partCount > 1 && say("keys.sheets.part", { part })];
    const remember = (earlier) => ({
      ...earlier,
      [id]: { partCount, parts: union(earlier[id]?.parts ?? [], [part]) },
    });
    sharePdf.mutate(
      {
        path: `/sessions/${session.id}/print/answer-sheets`,
        params: { ...filter, part },
        name: compact(words).join(" "),
      },
      { onSuccess: () => setMade(remember) },
    );
  }

  const share = (batch) =>
    counting.mutate(batch, {
      onSuccess(counts) {
        if (counts.partCount > 1) setSplit({ ...batch, ...counts });
        else sharePart({ ...batch, ...counts }, 1);
      },
      onError: showProblem,
    });

  return {
    share,
    sharePart,
    split,
    closeSplit: () => setSplit(null),
    isBusy,
    isMaking: (batch) => isBusy && counting.variables.id === batch.id,
    isMakingPart: (part) => sharePdf.isPending && sharePdf.variables.params.part === part,
    isMade: ({ id }) => id in made && made[id].parts.length === made[id].partCount,
    isPartMade: ({ id }, part) => id in made && made[id].parts.includes(part),
  };
}
