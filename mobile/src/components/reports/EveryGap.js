import { matchesSearch } from "@chalkbell/shared/text.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useWording } from "../../hooks/wording.js";
import { namedGaps, outcomeLabel } from "../../services/report-figures.js";
import { Callout } from "../Callout.js";
import { CardList } from "../Scroller.js";
import { SearchEntry } from "../SearchEntry.js";
import { Vacancy } from "../Vacancy.js";
import { GapCard, gapKey } from "./GapCard.js";

function gapsMatching(report, search) {
  const textOf = (gap) => `${gap.className} ${outcomeLabel(gap.outcome)}`;
  return namedGaps(report).filter((gap) => !search || matchesSearch(textOf(gap), search));
}

export function EveryGap({ report, filters }) {
  const { say } = useWording();
  const [text, setText] = useState("");
  // Searching a thousand gaps must not hold up the typing.
  const search = useDeferredValue(text);
  const gaps = useMemo(() => gapsMatching(report, search), [report, search]);
  const counts = { shown: report.gaps.length, total: report.gapCount };

  return (
    <CardList
      items={gaps}
      keyOf={gapKey}
      header={
        <>
          <SearchEntry value={text} onChange={setText} />
          {counts.shown < counts.total && (
            <Callout
              kind="neutral"
              title={say("reports.worstOnly", counts)}
              message={say("reports.worstOnlyAdvice")}
            />
          )}
        </>
      }
      empty={<Vacancy icon="search" title={say(search ? "common.noMatches" : "reports.noGaps")} />}
      renderItem={(gap) => <GapCard gap={gap} threshold={report.threshold} filters={filters} />}
    />
  );
}
