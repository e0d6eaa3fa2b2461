import { overseesSchool } from "@chalkbell/shared/roles.js";
import { compact, keyBy, uniqBy } from "es-toolkit";
import { useMemo } from "react";
import { dotted } from "../services/dotted.js";
import { readKey } from "../services/reads.js";
import { useExamSessions } from "./exams.js";
import { useFeedback } from "./feedback.js";
import { useSignedIn } from "./runtime.js";
import { useNames, useOutcomeList } from "./school.js";
import { useList, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

const PATH = "/answer-keys";
const HIDDEN_POLL_MS = 30_000;

/** While the correct answers are hidden, this keeps asking, so that they show at the session's start. */
export const useExamKeys = (examId) =>
  useList(
    PATH,
    { examId },
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.some((key) => key.correctHidden) && HIDDEN_POLL_MS,
    },
  );

/** Judged from the sessions, since an exam with no key yet has no `mayEdit` to go by. */
export function useMayWriteKey(examId) {
  const { user } = useSignedIn();
  const sessions = useExamSessions(examId).data ?? [];
  const isMarker = (session) => !session.cancelled && session.markerIds.includes(user.id);
  return overseesSchool(user) || sessions.some(isMarker);
}

/** The school's outcomes, with the archived ones that this key still names. */
export function useKeyOutcomes({ outcomes }) {
  const live = useOutcomeList().data;
  return useMemo(() => uniqBy([...(live ?? []), ...outcomes], ({ id }) => id), [live, outcomes]);
}

/**
 * A function from a question to its outcome, and its subject if the exam has several. In a run of
 * questions on one outcome, the first has its text and the others only its code.
 */
export function useTopicText(exam, key) {
  const subjectName = useNames("/subjects");
  const outcomes = useKeyOutcomes(key);
  const outcomeById = useMemo(() => keyBy(outcomes, ({ id }) => id), [outcomes]);

  return ({ no, subjectId, outcomeId }) => {
    const subject = exam.subjectIds.length !== 1 && subjectId && subjectName(subjectId);
    const outcome = outcomeById[outcomeId];
    const previous = key.questions.find((question) => question.no === no - 1);
    return dotted(subject, outcome?.code, previous?.outcomeId !== outcomeId && outcome?.text);
  };
}

/** Changes the cached list without waiting for a read, and gives the new one. */
function useChangeList(examId) {
  const { queryClient } = useSignedIn();
  return (change) => queryClient.setQueryData(readKey(PATH, { examId }), change);
}

/**
 * Saves a key, after asking about any scores and printed sheets that this would change. It resolves
 * to the exam's keys as they now are, or to nothing if the user backs out.
 */
export function useSaveKey(examId) {
  const { confirm } = useFeedback();
  const { say } = useWording();
  const changeList = useChangeList(examId);

  function userAgrees({ resultCount, changedCount, flaggedCount, outdatedSheetCount }) {
    const effects = compact([
      changedCount > 0 && say("keys.effects.scores", { count: changedCount, resultCount }),
      flaggedCount > 0 && say("keys.effects.totals", { count: flaggedCount }),
      outdatedSheetCount > 0 && say("keys.effects.sheets", { count: outdatedSheetCount }),
    ]);
    if (effects.length === 0) return true;
    return confirm({
      title: say("keys.saveTitle"),
      message: effects.join("\n\n"),
      action: say(changedCount > 0 ? "keys.saveAndRescore" : "keys.saveAnyway"),
      dismissal: say("common.keepEditing"),
    });
  }

  return useWrite(async (api, key) => {
    if (!key.id) {
      const added = await api.post(PATH, key);
      return changeList((keys) => uniqBy([...keys, added], ({ id }) => id));
    }
    if (!(await userAgrees(await api.post(`${PATH}/${key.id}/preview`, key)))) return undefined;
    const saved = await api.put(`${PATH}/${key.id}`, key);
    return changeList((keys) => keys.map((other) => (other.id === key.id ? saved : other)));
  });
}

/** Asks, then deletes. It resolves as useSaveKey does. */
export function useDeleteKey(examId) {
  const { confirm } = useFeedback();
  const { say } = useWording();
  const changeList = useChangeList(examId);

  return useWrite(async (api, key) => {
    const { printedSheetCount: count } = await api.get(`${PATH}/${key.id}/sheets`);
    const effects = [say("keys.deleteMessage"), count > 0 && say("keys.effects.sheets", { count })];
    const isAgreed = await confirm({
      title: say("keys.deleteTitle"),
      message: compact(effects).join("\n\n"),
      action: say("common.delete"),
      isDestructive: true,
    });
    if (!isAgreed) return undefined;
    await api.delete(`${PATH}/${key.id}`);
    return changeList((keys) => keys.filter((other) => other.id !== key.id));
  });
}
