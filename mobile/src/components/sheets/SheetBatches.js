import { partition } from "es-toolkit";
import { useState } from "react";
import { useSheetSharing } from "../../hooks/answer-sheets.js";
import { useNameSearch } from "../../hooks/name-search.js";
import { useOwnRoomId } from "../../hooks/session.js";
import { useWording } from "../../hooks/wording.js";
import { classBatches, roomBatches, wholeBatch } from "../../services/sheet-batches.js";
import { Across, Grow } from "../Across.js";
import { Glyph } from "../Glyph.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { Segments } from "../Segments.js";
import { Type } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { BatchCard, PartsPanel } from "./SheetCards.js";
import { KeyNeeded, SeatingNeeded } from "./SheetNotices.js";

export function SheetBatches({ session, plan }) {
  const { say, explain } = useWording();
  const sharing = useSheetSharing(session);
  const ownRoomId = useOwnRoomId(session);
  const [chosen, setChosen] = useState(null);

  const batchesBy = {
    room: partition(roomBatches(plan), (batch) => batch.id === ownRoomId).flat(),
    class: classBatches(plan),
    all: [wholeBatch(plan, say("keys.sheets.everyone"))],
  };
  const groupings = Object.keys(batchesBy).filter((name) => batchesBy[name].length > 0);
  const grouping = groupings.includes(chosen) ? chosen : groupings[0];
  const search = useNameSearch(batchesBy[grouping], (batch) => batch.name);
  const keyless = batchesBy.class.filter((batch) => batch.needsKey);

  function regroup(name) {
    setChosen(name);
    search.setText("");
  }

  if (plan.students.length === 0) {
    return <Vacancy icon="people" title={explain({ code: "sheets_need_students" })} />;
  }
  return (
    <>
      <CardList
        items={search.found}
        header={
          <>
            {keyless.length > 0 && <KeyNeeded examId={session.examId} classes={keyless} />}
            {plan.status !== "ready" && <SeatingNeeded session={session} status={plan.status} />}
            <Segments
              choices={groupings.map((value) => ({ value, label: say(`keys.sheets.by.${value}`) }))}
              value={grouping}
              onChange={regroup}
            />
            <Across>
              <Glyph name="print-outline" />
              <Grow>
                <Type variant="second">{say("keys.sheets.advice")}</Type>
              </Grow>
            </Across>
            {search.isOffered && <SearchEntry value={search.text} onChange={search.setText} />}
          </>
        }
        empty={<Vacancy icon="search" title={say("common.noMatches")} />}
        renderItem={(batch) => (
          <BatchCard
            batch={batch}
            grouping={grouping}
            isOwnRoom={batch.id === ownRoomId}
            sharing={sharing}
          />
        )}
      />
      {sharing.split && <PartsPanel batch={sharing.split} sharing={sharing} />}
    </>
  );
}
