import { useWatch } from "react-hook-form";
import { useResetPassword } from "../../hooks/admin.js";
import { useFeedback } from "../../hooks/feedback.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { TemporaryPassword } from "./TemporaryPassword.js";

/** In a user's editor, gives them a new temporary password. */
export function PasswordReset() {
  const { confirm, showProblem } = useFeedback();
  const { say } = useWording();
  const [id, active, archived] = useWatch({ name: ["id", "active", "archived"] });
  const renewal = useResetPassword();

  async function askAndReset() {
    const isAgreed = await confirm({
      title: say("admin.password.resetTitle"),
      message: say("admin.password.resetMessage"),
      action: say("admin.password.resetAction"),
      isDestructive: true,
    });
    if (isAgreed) renewal.mutate(id, { onError: showProblem });
  }

  if (archived || !active) return null;
  return (
    <>
      <BigButton
        tone="plain"
        icon="key-outline"
        label={say("admin.password.reset")}
        isBusy={renewal.isPending}
        onPress={askAndReset}
      />
      {renewal.data && <TemporaryPassword account={renewal.data} onClose={renewal.reset} />}
    </>
  );
}
