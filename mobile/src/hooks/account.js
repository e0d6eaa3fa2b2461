import { useRuntime } from "./runtime.js";
import { useWrite } from "./server-data.js";

export const useSignOut = () => useRuntime().account.signOut;

export const useChangePassword = () =>
  useWrite((api, { currentPassword, newPassword }) =>
    api.post("/me/password", { currentPassword, newPassword }),
  );
