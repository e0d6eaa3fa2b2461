import { useFeedback } from "./feedback.js";

/**
 * Gives a function that asks `question`, as `confirm` takes it, and then awaits `remove`.
 * It explains a failure, and resolves to whether the thing is gone.
 */
export function useAskedRemoval(question, remove) {
  const { confirm, showProblem } = useFeedback();

  return async () => {
    if (!(await confirm({ ...question, isDestructive: true }))) return false;
    try {
      await remove();
      return true;
    } catch (problem) {
      showProblem(problem);
      return false;
    }
  };
}
