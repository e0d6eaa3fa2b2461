import { useReportLinks } from "../../hooks/reports-links.js";
import { useWording } from "../../hooks/wording.js";
import { namedGaps } from "../../services/report-figures.js";
import { BigButton } from "../BigButton.js";
import { Callout } from "../Callout.js";
import { GroupHeading } from "../Type.js";
import { GapCard, gapKey } from "./GapCard.js";

const GAPS_ON_TAB = 4;

export function WorstGaps({ report, filters }) {
  const { say, percent } = useWording();
  const { openGaps } = useReportLinks();
  const { threshold, gapCount } = report;

  if (report.outcomes.length === 0) {
    return (
      <Callout
        kind="neutral"
        title={say("reports.noOutcomes")}
        message={say("reports.noOutcomesAdvice")}
      />
    );
  }
  return (
    <>
      <GroupHeading>{say("reports.gapsBelow", { percent: percent(threshold, 2) })}</GroupHeading>
      {gapCount === 0 && <Callout kind="good" title={say("reports.noGaps")} />}
      {namedGaps(report)
        .slice(0, GAPS_ON_TAB)
        .map((gap) => (
          <GapCard key={gapKey(gap)} gap={gap} threshold={threshold} filters={filters} />
        ))}
      {gapCount > GAPS_ON_TAB && (
        <BigButton
          tone="plain"
          label={say("reports.showAllGaps", { total: gapCount })}
          onPress={() => openGaps(filters)}
        />
      )}
    </>
  );
}
