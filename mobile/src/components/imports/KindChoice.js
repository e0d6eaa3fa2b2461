import { IMPORT_KINDS } from "@chalkbell/shared/schemas/imports.js";
import { useRouter } from "expo-router";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { Page } from "../Page.js";
import { Scroller } from "../Scroller.js";
import { GroupHeading, Type } from "../Type.js";
import { KIND_LOOKS } from "./import-looks.js";

export function KindChoice() {
  const { say } = useWording();
  const router = useRouter();

  return (
    <Page kind="good" icon="document-attach" title={say("admin.importFile")}>
      <Scroller canRefresh={false}>
        <GroupHeading>{say("imports.whichKind")}</GroupHeading>
        {IMPORT_KINDS.map((kind) => (
          <RecordCard
            key={kind}
            {...KIND_LOOKS[kind]}
            title={say(`imports.kinds.${kind}.name`)}
            subtitle={say(`imports.kinds.${kind}.sources`)}
            onPress={() => router.push(`/manage/import?kind=${kind}`)}
          />
        ))}
        <Type variant="second">{say("imports.bestOrder")}</Type>
      </Scroller>
    </Page>
  );
}
