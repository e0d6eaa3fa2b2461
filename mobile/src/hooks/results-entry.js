import {
  answerFits,
  answerTo,
  BLANK,
  isTotalOnly,
  totalPoints,
} from "@chalkbell/shared/scoring.js";
import { useMutation } from "@tanstack/react-query";
import { isEqual } from "es-toolkit";
import { useCallback, useState } from "react";
import { answerFrom, entriesOfResult } from "../services/answer-entries.js";
import { scoreOn, standingResult } from "../services/marking-list.js";
import { useFeedback } from "./feedback.js";
import { useSaveResult } from "./results.js";
import { useWording } from "./wording.js";

/** One student's answers being edited. Those that the user has not touched follow `given`. */
export function useAnswerEntries(paper, given) {
  const { questions } = paper;
  const [edits, setEdits] = useState({});
  const enter = useCallback((no, entry) => setEdits((all) => ({ ...all, [no]: entry })), []);

  const entries = questions.map(({ no }) => (no in edits ? edits[no] : answerTo({ no }, given)));
  const typed = questions.map((question) => answerFrom(question, answerTo(question, entries)));
  const answers = typed.map((answer, index) =>
    answerFits(questions[index], answer) ? answer : BLANK,
  );

  const isValid = isEqual(answers, typed);

  return {
    entries,
    enter,
    answers,
    score: isValid ? scoreOn(paper, { answers }) : null,
    isValid,
    isChanged: !isEqual(entries, given),
  };
}

/** A total is typed as if the whole paper were one written question. */
function useTotalEntry(paper, earlier) {
  const whole = { no: 1, kind: "written", points: totalPoints(paper.questions) };
  const form = useAnswerEntries({ questions: [whole] }, [earlier?.score ?? null]);
  return { ...form, question: whole };
}

/** Entering one student's result by hand, as answers or as a total. `save` calls `onSaved` when done. */
export function useManualEntry({ target, student, prefersTotal, onSaved }) {
  const { confirm, notify, showProblem } = useFeedback();
  const { say } = useWording();
  const saveResult = useSaveResult(target);
  const { paper, fullName } = student;
  const earlier = standingResult(student);

  const [asTotal, setAsTotal] = useState(earlier ? isTotalOnly(earlier) : prefersTotal);
  const sheet = useAnswerEntries(paper, entriesOfResult(paper.questions, earlier));
  const total = useTotalEntry(paper, earlier);
  const form = asTotal ? total : sheet;
  // Saving a flagged total unchanged says that it still holds.
  const needsResending = (asTotal && earlier?.needsReview) || student.draft?.problem;

  const agreesToZero = () =>
    confirm({
      title: say("results.emptyTitle", { name: fullName }),
      message: say("results.emptyMessage"),
      action: say("results.saveZero"),
    });

  async function checkAndSave() {
    if (!form.isValid) return;
    if (earlier && !form.isChanged && !needsResending) return onSaved();
    if (form.answers.every((answer) => answer === BLANK) && !(await agreesToZero())) return;

    const content = asTotal ? { answers: [], score: total.score } : { answers: sheet.answers };
    if (!(await saveResult(student, { ...content, source: "manual" }))) return;
    notify(say("results.saved", { name: fullName }));
    onSaved();
  }

  const save = useMutation({ mutationFn: checkAndSave, onError: showProblem });
  return { form, hasChanges: sheet.isChanged || total.isChanged, asTotal, setAsTotal, save };
}
