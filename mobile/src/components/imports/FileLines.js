import { groupBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { useSearch } from "../../hooks/search.js";
import { useWording } from "../../hooks/wording.js";
import { lineFinder, reportLines } from "../../services/import-report.js";
import { PillStrip, TapPill } from "../Pills.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { GroupHeading } from "../Type.js";
import { Vacancy } from "../Vacancy.js";
import { FileLineCard } from "./FileLineCard.js";

const isSavedWithWarning = ({ action, notes }) =>
  notes.length > 0 && action !== "problem" && action !== "skipped";

function groupsOf(lines) {
  const warned = lines.filter(isSavedWithWarning);
  return {
    all: lines,
    ...(warned.length > 0 && { warned }),
    ...groupBy(lines, (line) => line.action),
  };
}

/** Every row of the file, to filter and search, below its children. */
export function FileLines({ kind, report, children }) {
  const { say } = useWording();
  const { text, setText, search } = useSearch();
  const [chosenGroup, setChosenGroup] = useState("all");

  const findLines = useMemo(() => lineFinder(reportLines(report)), [report]);
  const groups = useMemo(() => groupsOf(findLines(search)), [findLines, search]);
  const shownGroup = chosenGroup in groups ? chosenGroup : "all";

  const header = (
    <>
      {children}
      <GroupHeading>{say("imports.rowsOfFile")}</GroupHeading>
      <SearchEntry value={text} onChange={setText} />
      <PillStrip>
        {Object.entries(groups).map(([group, lines]) => (
          <TapPill
            key={group}
            label={`${say(`imports.lines.${group}`)} · ${lines.length}`}
            isOn={group === shownGroup}
            onPress={() => setChosenGroup(group)}
          />
        ))}
      </PillStrip>
    </>
  );

  return (
    <CardList
      items={groups[shownGroup]}
      keyOf={(line) => line.key}
      renderItem={(line) => <FileLineCard kind={kind} line={line} />}
      header={header}
      empty={<Vacancy icon="search" title={say("common.noMatches")} />}
      refreshControl={undefined}
    />
  );
}
