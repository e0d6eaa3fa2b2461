import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, Keyboard, Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { FeedbackContext } from "../hooks/feedback.js";
import { useRuntime } from "../hooks/runtime.js";
import { useWording } from "../hooks/wording.js";
import { Coverable } from "./Coverable.js";
import { QuestionDialog } from "./QuestionDialog.js";
import { TIGHT_TEXT_SCALE } from "./Type.js";

const NOTE_MS = 3000;

/** Draws the dialogs and notes of useFeedback above its children. */
export function FeedbackHost({ children }) {
  const { say, explain } = useWording();
  const [question, setQuestion] = useState(null);
  const [note, setNote] = useState(null);
  const userId = useStore(useRuntime().account.store, ({ profile }) => profile?.user.id);

  // Whoever awaits a question that goes unanswered would otherwise stay busy for ever.
  useEffect(() => () => question?.resolve(false), [question]);

  // Either may name a student, and the server can end a sign-in at any moment.
  useEffect(() => {
    setQuestion(null);
    setNote(null);
  }, [userId]);

  const feedback = useMemo(() => {
    function confirm(asked) {
      Keyboard.dismiss();
      return new Promise((resolve) => setQuestion({ ...asked, resolve }));
    }
    const showProblem = (problem) =>
      problem.code === "unreachable"
        ? confirm({ title: explain(problem), message: say("common.connectAndRetry") })
        : confirm({ title: say("common.notDone"), message: explain(problem) });
    function notify(text) {
      setNote(text);
      // The Snackbar is a live region, which only Android reads out.
      if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
    }
    return { confirm, showProblem, notify, clearNote: () => setNote(null) };
  }, [say, explain]);

  function answer(isAgreed) {
    setQuestion(null);
    question.resolve(isAgreed);
  }

  return (
    <FeedbackContext value={feedback}>
      <Coverable isCovered={Boolean(question)}>{children}</Coverable>
      {note && (
        <Snackbar
          key={note}
          visible
          duration={NOTE_MS}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          onDismiss={() => setNote(null)}
          wrapperStyle={styles.note}
        >
          {note}
        </Snackbar>
      )}
      {question && <QuestionDialog {...question} onAnswer={answer} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a footer's buttons, and never in the way of a tap.
  note: { bottom: 76, pointerEvents: "none" },
});
