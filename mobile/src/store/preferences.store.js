import { LANGUAGES } from "@chalkbell/shared/languages.js";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** What the phone remembers whoever is signed in. A null `chosenLanguage` follows the phone. */
export const createPreferenceStore = (phone) =>
  createStore(
    persist(() => ({ chosenLanguage: null, institutionCode: "", checklistHiddenFor: null }), {
      name: "preferences",
      version: 1,
      storage: createJSONStorage(() => phone.storage),
    }),
  );

export const languageFor = ({ chosenLanguage }, phone) =>
  chosenLanguage ?? (LANGUAGES.includes(phone.language) ? phone.language : "en");
