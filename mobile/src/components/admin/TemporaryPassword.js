import { useSignedIn } from "../../hooks/runtime.js";
import { useSharePdf } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { EdgeCard, DetailLine } from "../Cards.js";
import { Type } from "../Type.js";
import { CopyButton } from "./CopyButton.js";

/** `account` is the server's reply to adding a user or resetting a password. Nothing stores it. */
export function TemporaryPassword({ account, onClose }) {
  const { institution } = useSignedIn();
  const { say } = useWording();
  const slip = useSharePdf();
  const { id, displayName, username, temporaryPassword } = account;

  const lines = [
    { icon: "business-outline", label: say("account.institutionCode"), value: institution.code },
    { icon: "person-outline", label: say("admin.users.username"), value: username },
    { icon: "key-outline", label: say("admin.password.temporary"), value: temporaryPassword },
  ];

  const shareSlip = () =>
    slip.mutate({
      path: "/password-slips",
      body: { accounts: [{ id, temporaryPassword }] },
      name: displayName,
    });

  return (
    <BottomPanel title={displayName} onClose={onClose}>
      <PanelScroller>
        <EdgeCard kind="staff">
          {lines.map(({ icon, label, value }) => (
            <DetailLine key={icon} icon={icon} label={label}>
              <Type variant="title" maxFontSizeMultiplier={1.1}>
                {value}
              </Type>
            </DetailLine>
          ))}
        </EdgeCard>
        <Type variant="second">{say("admin.password.shownOnce")}</Type>
      </PanelScroller>
      <EqualColumns>
        <CopyButton
          label={say("admin.password.copy")}
          text={lines.map(({ label, value }) => `${label}: ${value}`).join("\n")}
        />
        <BigButton
          tone="plain"
          icon="share-outline"
          label={say("admin.password.shareSlip")}
          isBusy={slip.isPending}
          onPress={shareSlip}
        />
      </EqualColumns>
      <BigButton label={say("common.done")} onPress={onClose} />
    </BottomPanel>
  );
}
