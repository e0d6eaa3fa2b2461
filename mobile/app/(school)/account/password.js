import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
  withConfirmation,
} from "@chalkbell/shared/schemas/accounts.js";
import { EditorPage } from "../../../src/components/EditorPage.js";
import { TextEntry } from "../../../src/components/fields/TextEntry.js";
import { Type } from "../../../src/components/Type.js";
import { useChangePassword } from "../../../src/hooks/account.js";
import { useFeedback } from "../../../src/hooks/feedback.js";
import { useSchemaForm } from "../../../src/hooks/forms.js";
import { useGoBack } from "../../../src/hooks/leaving.js";
import { useWording } from "../../../src/hooks/wording.js";

const schema = withConfirmation(passwordChangeSchema);
const BLANK = { currentPassword: "", newPassword: "", confirmPassword: "" };
const SECRET = { secureTextEntry: true, autoCapitalize: "none", autoCorrect: false };

export default function PasswordScreen() {
  const { say } = useWording();
  const { notify } = useFeedback();
  const goBack = useGoBack();
  const form = useSchemaForm(schema, BLANK);
  const save = useChangePassword();

  function finish() {
    notify(say("account.passwordChanged"));
    goBack();
  }

  return (
    <EditorPage
      kind="brand"
      icon="key"
      title={say("account.changePassword")}
      form={form}
      save={save}
      onSaved={finish}
    >
      <TextEntry
        name="currentPassword"
        label={say("account.currentPassword")}
        autoComplete="current-password"
        {...SECRET}
      />
      <TextEntry
        name="newPassword"
        label={say("account.newPassword")}
        hint={say("account.passwordHint", { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        {...SECRET}
      />
      <TextEntry
        name="confirmPassword"
        label={say("account.confirmPassword")}
        autoComplete="new-password"
        {...SECRET}
      />
      <Type variant="second">{say("account.otherPhones")}</Type>
    </EditorPage>
  );
}
