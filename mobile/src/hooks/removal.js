import { useFeedback } from "./feedback.js";

/**
 * Gives a function that asks `question`, as `confirm` takes it, and then awaits `remove`. It
 * explains a failure, and resolves to whether the thing is gone. A question that needs the server's
 * counts is given as an async function.
 */
export function useAskedRemoval(question, remove) {
  const { confirm, showProblem } = useFeedback();

  return async () => {
    try {
      const asked = typeof question === "function" ? await question() : question;
      const isAgreed = await confirm({ ...asked, isDestructive: true });
      if (isAgreed) await remove();
      return isAgreed;
    } catch (problem) {
      showProblem(problem);
      return false;
    }
  };
}
