import { pick } from "es-toolkit";
import { useEffect } from "react";
import { usePhone } from "../../hooks/runtime.js";
import { useSharePdf } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";

export function ShareSlipsButton({ accounts }) {
  const { say } = useWording();
  const { documents } = usePhone();
  const slips = useSharePdf();

  // A PDF is shared from a file, and this one must not outlast the screen.
  useEffect(() => () => documents.forgetShared(), [documents]);

  const share = () =>
    slips.mutate({
      path: "/password-slips",
      body: { accounts: accounts.map((account) => pick(account, ["id", "temporaryPassword"])) },
      name: say("imports.slips.fileName"),
    });

  return (
    <BigButton
      icon="share-outline"
      label={say("imports.slips.share", { count: accounts.length })}
      isBusy={slips.isPending}
      onPress={share}
    />
  );
}
