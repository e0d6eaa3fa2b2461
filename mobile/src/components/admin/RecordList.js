import { useRouter } from "expo-router";
import { useState } from "react";
import { useSchoolSummary } from "../../hooks/admin.js";
import { useSearch } from "../../hooks/search.js";
import { usePagedList } from "../../hooks/server-data.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { Page } from "../Page.js";
import { PillStrip, TapPill } from "../Pills.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { StatusTag } from "../StatusTag.js";
import { Vacancy } from "../Vacancy.js";
import { AddRecordButton, ImportFileButton, NoRecordsYet } from "./AddingRecords.js";
import { RECORD_LOOKS } from "./record-looks.js";

/**
 * The screen that lists one collection, which the server searches, sorts and pages.
 * `describe(record)` gives a card's `{ title, subtitle, tag }`. `filter` narrows the list and fills
 * in a new record, and `pills` are the controls that set it.
 */
export function RecordList({ records, describe, filter, pills, importKind }) {
  const { say } = useWording();
  const router = useRouter();
  const { text, setText, search } = useSearch();
  const [archived, setArchived] = useState(false);
  const list = usePagedList(`/${records}`, { ...filter, search, archived });
  const count = useSchoolSummary().data?.counts[records];
  const look = RECORD_LOOKS[records];

  function renderCard(record) {
    const { tag, ...words } = describe(record);
    const status = record.archived
      ? { kind: "neutral", icon: "archive", label: say("admin.archived") }
      : tag;
    return (
      <RecordCard
        {...words}
        kind={record.archived ? undefined : look.kind}
        trailing={status ? <StatusTag {...status} /> : undefined}
        onPress={() => router.push(`/manage/${records}/${record.id}`)}
      />
    );
  }

  function renderEmpty() {
    if (search) return <Vacancy icon="search" title={say("common.noMatches")} />;
    if (archived) {
      return (
        <Vacancy
          icon="archive"
          title={say("admin.archiveEmpty")}
          message={say("admin.archiveHint")}
        />
      );
    }
    return <NoRecordsYet records={records} preset={filter} importKind={importKind} />;
  }

  return (
    <Page
      {...look}
      title={say(`admin.${records}.title`)}
      subtitle={count > 0 && say("admin.inAll", { count })}
      action={importKind && <ImportFileButton importKind={importKind} />}
      floating={<AddRecordButton records={records} preset={filter} />}
    >
      <CardList
        items={list.data}
        paged={list}
        renderItem={renderCard}
        empty={<Loaded reads={[list]}>{renderEmpty}</Loaded>}
        header={
          <>
            <SearchEntry value={text} onChange={setText} />
            <PillStrip>
              {pills}
              <TapPill
                label={say("admin.showArchive")}
                icon={archived ? "checkmark" : "archive-outline"}
                isOn={archived}
                onPress={() => setArchived(!archived)}
              />
            </PillStrip>
          </>
        }
      />
    </Page>
  );
}
