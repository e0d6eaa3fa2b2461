import { institutionSchema } from "@chalkbell/shared/schemas/accounts.js";
import { LANGUAGE_CHOICES } from "../../../src/components/account/LanguageChoice.js";
import { LicenceWarning } from "../../../src/components/admin/LicenceWarning.js";
import { EdgeCard, DetailLine } from "../../../src/components/Cards.js";
import { EditorPage } from "../../../src/components/EditorPage.js";
import { ChoiceEntry, SegmentsEntry } from "../../../src/components/fields/ChoiceEntry.js";
import { NumberEntry, TextEntry } from "../../../src/components/fields/TextEntry.js";
import { NoChoicesYet } from "../../../src/components/NoChoicesYet.js";
import { GroupHeading } from "../../../src/components/Type.js";
import { useSaveInstitution, useTimeZoneList } from "../../../src/hooks/admin.js";
import { useSchemaForm } from "../../../src/hooks/forms.js";
import { useSignedIn } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";

export default function InstitutionScreen() {
  const { institution } = useSignedIn();
  const { say, date, zone } = useWording();
  const zones = useTimeZoneList();
  const form = useSchemaForm(institutionSchema, institution);
  const save = useSaveInstitution();

  return (
    <EditorPage
      kind="admin"
      icon="options"
      title={say("admin.institution.title")}
      form={form}
      save={save}
    >
      <TextEntry name="name" label={say("admin.name")} autoCapitalize="words" />
      <ChoiceEntry
        name="timeZone"
        label={say("admin.institution.timeZone")}
        hint={say("admin.institution.timeZoneHint")}
        placeholder={zone(institution.timeZone)}
        choices={(zones.data ?? []).map((name) => ({ value: name, label: zone(name) }))}
        empty={<NoChoicesYet read={zones} />}
      />
      <SegmentsEntry
        name="language"
        label={say("admin.institution.language")}
        hint={say("admin.institution.languageHint")}
        choices={LANGUAGE_CHOICES}
      />
      <NumberEntry
        name="gapThreshold"
        hasDecimals
        label={say("admin.institution.gapThreshold")}
        hint={say("admin.institution.gapThresholdHint")}
      />
      <GroupHeading>{say("admin.licence.title")}</GroupHeading>
      <LicenceWarning />
      <EdgeCard>
        <DetailLine icon="ribbon-outline" label={say("admin.licence.type")}>
          {say("admin.licence.validTo", { date: date(institution.licenceExpires) })}
        </DetailLine>
        <DetailLine icon="business-outline" label={say("account.institutionCode")}>
          {institution.code}
        </DetailLine>
      </EdgeCard>
    </EditorPage>
  );
}
