import { useRouter } from "expo-router";
import { useDraftChoices } from "../../hooks/drafts.js";
import { useWording } from "../../hooks/wording.js";
import { rivalOf } from "../../services/draft-shelf.js";
import { kinds } from "../../theme/index.js";
import { Across, EqualColumns } from "../Across.js";
import { BigButton } from "../BigButton.js";
import { EdgeCard, RecordCard } from "../Cards.js";
import { Type } from "../Type.js";
import { DRAFT_KINDS } from "./draft-kinds.js";
import { DraftTag } from "../DraftTag.js";

function Side({ heading, keepLabel, onKeep, children }) {
  return (
    <EdgeCard>
      <Type variant="cardTitle" role="heading">
        {heading}
      </Type>
      {children}
      <BigButton tone="plain" icon="checkmark" label={keepLabel} onPress={onKeep} />
    </EdgeCard>
  );
}

function BothVersions({ draft, choices }) {
  const { say } = useWording();
  const { Version } = DRAFT_KINDS[draft.path];
  const { record, about } = draft;
  return (
    <>
      <Side
        heading={say("offline.mine")}
        keepLabel={say("offline.keepMine")}
        onKeep={choices.insist}
      >
        <Version record={record} other={rivalOf(draft)} about={about} />
      </Side>
      <Side
        heading={say("offline.theirs")}
        keepLabel={say("offline.keepTheirs")}
        onKeep={choices.discard}
      >
        <Version record={rivalOf(draft)} other={record} about={about} />
      </Side>
    </>
  );
}

/** One unsent change: what it is, why the server refused it, and what can be done about it. */
export function DraftCard({ draft }) {
  const wording = useWording();
  const { say, explain } = wording;
  const router = useRouter();
  const choices = useDraftChoices(draft);
  const { kind, icon, describe, editorOf } = DRAFT_KINDS[draft.path];
  const isConflict = Boolean(rivalOf(draft));

  return (
    <RecordCard
      kind={kind}
      icon={icon}
      {...describe(draft, wording)}
      trailing={!draft.problem && <DraftTag draft={draft} />}
    >
      {draft.problem && (
        <Across wraps gap={6}>
          <DraftTag draft={draft} />
          <Type variant="label" color={kinds.bad.solid}>
            {isConflict ? say("offline.conflict") : explain(draft.problem)}
          </Type>
        </Across>
      )}
      {isConflict && <BothVersions draft={draft} choices={choices} />}
      {draft.problem && !isConflict && (
        <BigButton
          tone="plain"
          icon="refresh"
          label={say("offline.sendAgain")}
          onPress={choices.insist}
        />
      )}
      <EqualColumns>
        <BigButton
          tone="plain"
          icon="create-outline"
          label={say("offline.edit")}
          onPress={() => router.push(editorOf(draft))}
        />
        <BigButton
          tone="danger"
          icon="trash-outline"
          label={say("common.discard")}
          onPress={choices.discard}
        />
      </EqualColumns>
    </RecordCard>
  );
}
