import { useState } from "react";
import { useRowWording } from "../../hooks/imports-wording.js";
import { useGoBack } from "../../hooks/leaving.js";
import { useNameSearch } from "../../hooks/name-search.js";
import { useWording } from "../../hooks/wording.js";
import { leftOutCount } from "../../services/import-report.js";
import { TemporaryPassword } from "../admin/TemporaryPassword.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { RecordCard } from "../Cards.js";
import { Page } from "../Page.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { Vacancy } from "../Vacancy.js";
import { CountTiles, NewRecords } from "./ReportSummary.js";
import { ShareSlipsButton } from "./ShareSlipsButton.js";

function SavedNotice({ flow: { kind, saving, mayBeSaved } }) {
  const { say } = useWording();
  const { removed } = saving.data.counts;
  const leftOut = leftOutCount(saving.data);
  const remarks = [
    removed > 0 && say(`imports.removal.${kind}.done`, { count: removed }),
    leftOut > 0 && say("imports.leftOut", { count: leftOut }),
    mayBeSaved && say("imports.savedEarlier"),
  ];
  return (
    <Callout kind="good" title={say("imports.saved")} message={remarks.filter(Boolean).join(" ")} />
  );
}

/** What was saved. For staff it holds the only copy of the temporary passwords, in memory. */
export function SavedStep({ flow, ...header }) {
  const { say } = useWording();
  const { describe } = useRowWording("staff");
  const goBack = useGoBack();
  const [opened, setOpened] = useState();
  const report = flow.saving.data;
  const { accounts = [] } = report;
  const search = useNameSearch(accounts, (account) => account.displayName);
  const hasSlips = accounts.length > 0;

  const summary = (
    <>
      <SavedNotice flow={flow} />
      <CountTiles report={report} />
      <NewRecords report={report} />
      {hasSlips && (
        <Callout
          kind="warning"
          icon="key"
          title={say("imports.slips.title")}
          message={say("imports.slips.advice")}
        />
      )}
      {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
    </>
  );
  const footer = (
    <>
      {hasSlips && <ShareSlipsButton accounts={accounts} />}
      <BigButton tone={hasSlips ? "plain" : "main"} label={say("common.done")} onPress={goBack} />
    </>
  );

  return (
    <Page footer={footer} {...header}>
      <CardList
        items={search.found}
        renderItem={(account) => (
          <RecordCard
            kind="staff"
            title={account.displayName}
            subtitle={describe(account).detail}
            onPress={() => setOpened(account)}
          />
        )}
        header={summary}
        empty={hasSlips ? <Vacancy icon="search" title={say("common.noMatches")} /> : null}
        refreshControl={undefined}
      />
      {opened && <TemporaryPassword account={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
