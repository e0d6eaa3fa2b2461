import { isTotalOnly, totalPoints } from "@chalkbell/shared/scoring.js";
import { isEqual } from "es-toolkit";
import { useCallback } from "react";
import { markingFor, scoreOn, standingResult } from "../services/marking-list.js";
import { useNow } from "./clock.js";
import { useDrafts } from "./drafts.js";
import { useSupervisedSessions } from "./exams.js";
import { useFeedback } from "./feedback.js";
import { useAskedRemoval } from "./removal.js";
import { usePhone, useSignedIn } from "./runtime.js";
import { FLEETING, useList, useRead, useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

/** An exam's keys, students and results, as `markingFor` gives them. */
export function useMarking({ examId, sessionId }, options) {
  const { user } = useSignedIn();
  const drafts = useDrafts("/results");
  const supervised = useSupervisedSessions().data;
  const now = useNow(60_000);
  const select = useCallback(
    (list) => markingFor(list, { drafts, supervised: supervised ?? [], user, now }),
    [drafts, supervised, user, now],
  );
  // Colleagues mark the same exam at once, so it is fetched again whenever a screen shows it.
  return useRead(`/exams/${examId}/marking`, { sessionId }, { select, staleTime: 0, ...options });
}

export const useResultHistory = (result) => useList(`/results/${result.id}/history`, {}, FLEETING);

/** A score in the user's language, or a dash while it is not known. */
export function useScoreText() {
  const { number } = useWording();
  return (score) => (Number.isFinite(score) ? number(score, 2) : "–");
}

const differs = (a, b) => !isEqual(a.answers, b.answers) || (isTotalOnly(a) && a.score !== b.score);

/**
 * Gives `save(student, { answers, score, source })`, which asks before it replaces a result, and
 * resolves to whether the new one is in the outbox.
 */
export function useSaveResult({ examId, sessionId, examTitle }) {
  const { outbox } = useSignedIn();
  const { newId, haptics } = usePhone();
  const { confirm } = useFeedback();
  const { say } = useWording();
  const scoreText = useScoreText();

  const userAgrees = ({ fullName }, earlier, score) =>
    confirm({
      title: say("results.replaceTitle", { name: fullName }),
      message: say(earlier.enteredByName ? "results.replaceSaved" : "results.replaceUnsent", {
        author: earlier.enteredByName,
        earlier: scoreText(earlier.score),
        score: scoreText(score),
      }),
      action: say("results.replace"),
    });

  return async (student, content) => {
    const { studentId, fullName, paper } = student;
    const earlier = standingResult(student);
    const score = scoreOn(paper, content);
    if (earlier && differs(earlier, content) && !(await userAgrees(student, earlier, score))) {
      return false;
    }

    const { id = newId(), version } = earlier ?? {};
    await outbox.put({
      path: "/results",
      record: { ...content, id, examId, studentId, ...(version && { version }) },
      about: { fullName, examTitle, sessionId, score, outOf: totalPoints(paper.questions) },
    });
    haptics.success();
    return true;
  };
}

/** Asks, then drops the student's unsent result, or else removes the saved one. Resolves to whether it did. */
export function useRemoveResult({ fullName, draft, result }) {
  const { outbox } = useSignedIn();
  const { say } = useWording();
  const removal = useWrite(() =>
    draft && result
      ? outbox.discard(draft.record.id)
      : outbox.erase("/results", (result ?? draft.record).id),
  );

  const question = {
    title: say(draft ? "results.discardTitle" : "results.removeTitle", { name: fullName }),
    message: say(draft ? "results.discardMessage" : "results.removeMessage"),
    action: say(draft ? "common.discard" : "common.remove"),
  };
  return useAskedRemoval(question, removal.mutateAsync);
}
