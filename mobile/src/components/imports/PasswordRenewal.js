import { useWording } from "../../hooks/wording.js";
import { EdgeCard } from "../Cards.js";
import { SwitchBox } from "../fields/SwitchEntry.js";

/** For slips that were lost or have expired. */
export function PasswordRenewal({ flow }) {
  const { say } = useWording();
  const count = flow.report.awaitingSignIn;
  if (count === 0) return null;

  return (
    <EdgeCard kind="staff">
      <SwitchBox
        label={say("imports.renew.label")}
        hint={say("imports.renew.hint", { count })}
        value={Boolean(flow.request.renewPasswords)}
        onChange={(renewPasswords) => flow.revise({ renewPasswords })}
      />
    </EdgeCard>
  );
}
