import { partition } from "es-toolkit";
import { DraftCard } from "../../src/components/offline/DraftCard.js";
import { Page } from "../../src/components/Page.js";
import { QueuedPhotos } from "../../src/components/results/QueuedPhotos.js";
import { CardList } from "../../src/components/Scroller.js";
import { Type } from "../../src/components/Type.js";
import { Vacancy } from "../../src/components/Vacancy.js";
import { useEveryDraft } from "../../src/hooks/drafts.js";
import { useBacklog } from "../../src/hooks/offline.js";
import { useWording } from "../../src/hooks/wording.js";

export default function UnsentChangesScreen() {
  const { say } = useWording();
  const { count, waitingCount } = useBacklog();
  const refusedFirst = partition(useEveryDraft(), (draft) => Boolean(draft.problem)).flat();

  const allSent = (
    <Vacancy
      kind="good"
      icon="cloud-done"
      title={say("offline.allSent")}
      message={say("offline.allSentMessage")}
    />
  );

  return (
    <Page kind="brand" icon="cloud-upload" title={say("offline.unsentChanges")}>
      <CardList
        items={refusedFirst}
        keyOf={(draft) => draft.record.id}
        header={
          <>
            {waitingCount > 0 && <Type variant="second">{say("offline.keptSafe")}</Type>}
            <QueuedPhotos />
          </>
        }
        empty={count === 0 ? allSent : null}
        renderItem={(draft) => <DraftCard draft={draft} />}
      />
    </Page>
  );
}
