import { useMemo } from "react";
import { useStore } from "zustand";
import { wordingFor } from "../i18n/index.js";
import { languageFor } from "../store/preferences.store.js";
import { useRuntime } from "./runtime.js";

export function useWording() {
  const { phone, preferences, account } = useRuntime();
  const language = useStore(preferences, (state) => languageFor(state, phone));
  const timeZone = useStore(account.store, (state) => state.profile?.institution.timeZone ?? "UTC");
  return useMemo(() => wordingFor(language, timeZone), [language, timeZone]);
}
