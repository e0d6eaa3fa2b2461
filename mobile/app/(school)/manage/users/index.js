import { useState } from "react";
import { roleChoices } from "../../../../src/components/admin/RecordFields.js";
import { RecordList } from "../../../../src/components/admin/RecordList.js";
import { ChoicePill } from "../../../../src/components/Pills.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function UserListScreen() {
  const wording = useWording();
  const { say } = wording;
  const [role, setRole] = useState();
  const deactivated = {
    kind: "warning",
    icon: "pause-circle",
    label: say("admin.users.deactivated"),
  };

  return (
    <RecordList
      records="users"
      importKind="staff"
      filter={{ role }}
      pills={
        <ChoicePill
          label={say("admin.users.role")}
          choices={roleChoices(wording)}
          value={role}
          onChange={setRole}
        />
      }
      describe={(user) => ({
        title: user.displayName,
        subtitle: `${say(`common.roles.${user.role}`)} · ${user.username}`,
        tag: !user.active && deactivated,
      })}
    />
  );
}
