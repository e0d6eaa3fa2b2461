import { useFeedback } from "./feedback.js";
import { useRuntime } from "./runtime.js";
import { useWrite } from "./server-data.js";
import { useWording } from "./wording.js";

/** Signs out, after asking if some work is unsent. */
export function useAskedSignOut() {
  const { account } = useRuntime();
  const { confirm } = useFeedback();
  const { say } = useWording();

  const userAgrees = (count) =>
    confirm({
      title: say("offline.signOutTitle", { count }),
      message: say("offline.signOutMessage"),
      action: say("account.signOut"),
      dismissal: say("offline.staySignedIn"),
      isDestructive: true,
    });

  return async () => {
    const { count } = account.store.getState().workspace.backlog.getState();
    if (count === 0 || (await userAgrees(count))) await account.signOut();
  };
}

export const useChangePassword = () =>
  useWrite((api, { currentPassword, newPassword }) =>
    api.post("/me/password", { currentPassword, newPassword }),
  );
