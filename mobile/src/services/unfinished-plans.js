import { omit } from "es-toolkit";
import { createStore } from "zustand";
import { storedJson } from "./stored-json.js";

/** What one user has typed and not saved. `typed` is a store of form values by their editor's route. */
export async function openUnfinishedPlans(storage, userId) {
  const row = storedJson(storage, `unfinished-plans.${userId}`);
  const stored = await row.read();
  const typed = createStore(() => stored ?? {});
  // On a full disk the text is still in its editor, and saving it reports the failure.
  typed.subscribe((state) => row.write(state).catch(() => {}));

  return {
    typed,
    keep: (route, values) => typed.setState({ [route]: values }),
    forget: (route) => typed.setState((state) => omit(state, [route]), true),
  };
}
