import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@chalkbell/shared/import-limits.js";
import { useShareFile, XLSX } from "../../hooks/sharing.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard, DetailLine } from "../Cards.js";
import { Page } from "../Page.js";
import { Scroller } from "../Scroller.js";
import { GroupHeading, Type } from "../Type.js";
import { openQuestion, ReadingChoices, ReadingProblem } from "./ReadingChoices.js";

function FileAdvice({ kind }) {
  const { say, language } = useWording();
  const template = useShareFile();
  const limits = {
    megabytes: MAX_IMPORT_MEGABYTES,
    rows: MAX_IMPORT_ROWS.toLocaleString(language),
  };

  const shareTemplate = () =>
    template.mutate({
      path: `/imports/${kind}/template`,
      params: { language },
      name: `Chalkbell ${say(`imports.kinds.${kind}.name`)}.xlsx`,
      mimeType: XLSX,
    });

  return (
    <>
      <EdgeCard>
        <DetailLine icon="document-text-outline" label={say("imports.file.sources")}>
          {say(`imports.kinds.${kind}.sources`)}
        </DetailLine>
        <DetailLine icon="grid-outline" label={say("imports.file.columns")}>
          {say(`imports.kinds.${kind}.columns`)}
        </DetailLine>
        <DetailLine icon="folder-outline" label={say("imports.file.formats", limits)}>
          {say("imports.file.formatNames")}
        </DetailLine>
        <DetailLine icon="repeat-outline" label={say("imports.file.again")}>
          {say(`imports.kinds.${kind}.again`)}
        </DetailLine>
      </EdgeCard>
      <GroupHeading>{say("imports.file.noFile")}</GroupHeading>
      <BigButton
        tone="plain"
        icon="share-outline"
        label={say("imports.file.shareTemplate")}
        isBusy={template.isPending}
        onPress={shareTemplate}
      />
    </>
  );
}

/** Picking a file, and answering whatever the server must know before it can show a preview. */
export function FileStep({ flow, ...header }) {
  const { say } = useWording();
  const { kind, request, preview, picking } = flow;
  const pickLabel = say(request.file ? "imports.file.chooseAnother" : "imports.file.choose");

  const footer = (
    <>
      <Type variant="second" centered>
        {say("imports.file.previewFirst")}
      </Type>
      <BigButton
        tone={openQuestion(flow) ? "plain" : "main"}
        icon="folder-open-outline"
        label={preview.isPending ? say("imports.file.reading") : pickLabel}
        isBusy={picking.isPending || preview.isPending}
        onPress={() => picking.mutate()}
      />
    </>
  );

  return (
    <Page footer={footer} {...header}>
      <Scroller canRefresh={false}>
        <ReadingProblem flow={flow} />
        <ReadingChoices flow={flow} />
        {!openQuestion(flow) && <FileAdvice kind={kind} />}
      </Scroller>
    </Page>
  );
}
