import { userSchema } from "@chalkbell/shared/schemas/accounts.js";
import { useLocalSearchParams } from "expo-router";
import { PasswordReset } from "../../../../src/components/admin/PasswordReset.js";
import { ExistingRecord } from "../../../../src/components/admin/RecordEditor.js";
import { UserFields } from "../../../../src/components/admin/RecordFields.js";
import { RelatedLink } from "../../../../src/components/admin/RelatedLink.js";
import { Callout } from "../../../../src/components/Callout.js";
import { SwitchEntry } from "../../../../src/components/fields/SwitchEntry.js";
import { useGoBack } from "../../../../src/hooks/leaving.js";
import { useRuntime, useSignedIn } from "../../../../src/hooks/runtime.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function ChangeUserScreen() {
  const { id } = useLocalSearchParams();
  const { account } = useRuntime();
  const { say } = useWording();
  const goBack = useGoBack();
  const isOwn = useSignedIn().user.id === id;

  function finish() {
    goBack();
    if (isOwn) account.reloadProfile();
  }

  return (
    <ExistingRecord
      records="users"
      schema={userSchema}
      nameOf={(user) => user.displayName}
      onSaved={finish}
    >
      {isOwn && (
        <Callout kind="brand" title={say("admin.users.own")} message={say("admin.users.ownHint")} />
      )}
      <UserFields />
      <SwitchEntry
        name="active"
        label={say("admin.users.active")}
        hint={say("admin.users.activeHint")}
      />
      {!isOwn && <PasswordReset />}
      <RelatedLink records="lessons" href={`/manage/timetable?by=teacher&ownerId=${id}`} />
    </ExistingRecord>
  );
}
