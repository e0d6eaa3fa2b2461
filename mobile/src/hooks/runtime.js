import { may } from "@chalkbell/shared/roles.js";
import { createContext, use } from "react";
import { useStore } from "zustand";

export const RuntimeContext = createContext(null);
export const SignedInContext = createContext(null);

export const useRuntime = () => use(RuntimeContext);

export const usePhone = () => useRuntime().phone;

export const useServerAnswers = () =>
  useStore(useRuntime().server.connection, (state) => state.isOnline);

/** `{ user, institution, api, queryClient, outbox }`, on any screen behind the sign-in. */
export const useSignedIn = () => use(SignedInContext);

export const useMay = (permission) => may(useSignedIn().user, permission);
