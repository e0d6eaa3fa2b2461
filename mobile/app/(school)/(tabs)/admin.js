import { AdminMenu } from "../../../src/components/admin/AdminMenu.js";
import { LicenceWarning } from "../../../src/components/admin/LicenceWarning.js";
import { SetUpChecklist } from "../../../src/components/admin/SetUpChecklist.js";
import { Loaded } from "../../../src/components/Loaded.js";
import { Page } from "../../../src/components/Page.js";
import { Scroller } from "../../../src/components/Scroller.js";
import { useSchoolSummary } from "../../../src/hooks/admin.js";
import { useSignedIn } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function AdminTab() {
  const { institution } = useSignedIn();
  const { say, date } = useWording();
  const summaryRead = useSchoolSummary();

  return (
    <Page
      isTab
      kind="admin"
      icon="settings"
      title={say("common.tabs.admin")}
      subtitle={say("admin.licence.validTo", { date: date(institution.licenceExpires) })}
    >
      <Scroller>
        <LicenceWarning />
        <Loaded reads={[summaryRead]}>
          {(summary) => (
            <>
              <SetUpChecklist counts={summary.counts} />
              <AdminMenu summary={summary} />
            </>
          )}
        </Loaded>
      </Scroller>
    </Page>
  );
}
