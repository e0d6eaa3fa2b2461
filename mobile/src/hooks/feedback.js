import { createContext, use } from "react";

export const FeedbackContext = createContext(null);

/**
 * `confirm({ title, message, action, isDestructive })` resolves to whether the user agreed.
 * `notify(text)` shows a passing note, and `clearNote()` ends it early.
 * `showProblem(error)` explains a failure in a dialog.
 */
export const useFeedback = () => use(FeedbackContext);
