import { userSchema } from "@chalkbell/shared/schemas/accounts.js";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { NewRecord } from "../../../../src/components/admin/RecordEditor.js";
import { UserFields } from "../../../../src/components/admin/RecordFields.js";
import { TemporaryPassword } from "../../../../src/components/admin/TemporaryPassword.js";
import { useGoBack } from "../../../../src/hooks/leaving.js";

export default function NewUserScreen() {
  const { role = "teacher" } = useLocalSearchParams();
  const goBack = useGoBack();
  const [account, setAccount] = useState();

  function finish() {
    setAccount(undefined);
    goBack();
  }

  return (
    <NewRecord
      records="users"
      schema={userSchema}
      blank={{ displayName: "", username: "", role }}
      onSaved={setAccount}
    >
      <UserFields />
      {account && <TemporaryPassword account={account} onClose={finish} />}
    </NewRecord>
  );
}
