import { useReportLinks } from "../../hooks/reports-links.js";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { hasTopic } from "../../services/report-figures.js";
import { Across, EqualColumns } from "../Across.js";
import { FigureTile } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";

const USUAL_TOTAL = 100;

function AverageTile({ report: { overall, unit, classes }, filters }) {
  const { say } = useWording();
  const { average, score } = useFigureWords();
  const plainName = say(classes.length === 1 ? "reports.classAverage" : "reports.average");
  const name = hasTopic(filters) ? say("reports.wholeExamAverage") : plainName;
  // An exam's papers need not be worth the same.
  const hasOneTotal = classes.every(
    (line) => line.resultCount === 0 || line.outOf === overall.outOf,
  );
  const outOf = say("reports.outOf", { points: score(overall.outOf) });

  return (
    <FigureTile
      kind="reports"
      icon="trending-up"
      figure={average(overall.average, unit)}
      label={hasOneTotal && overall.outOf !== USUAL_TOTAL ? `${name}, ${outOf}` : name}
    />
  );
}

export function OverviewTiles({ report, filters }) {
  const { say } = useWording();
  const { openGaps } = useReportLinks();
  const { resultCount, absentCount, awaitingCount } = report.overall;
  const hasGaps = report.gapCount > 0;

  return (
    <>
      <EqualColumns>
        <AverageTile report={report} filters={filters} />
        <FigureTile
          kind="students"
          icon="people"
          figure={resultCount}
          label={say("reports.results", { count: resultCount })}
        />
        <FigureTile
          kind={hasGaps ? "bad" : "neutral"}
          icon={hasGaps ? "alert" : "checkmark"}
          figure={report.gapCount}
          label={say("reports.gapTile", { count: report.gapCount })}
          onPress={hasGaps ? () => openGaps(filters) : undefined}
        />
      </EqualColumns>
      {absentCount + awaitingCount > 0 && (
        <Across gap={6} wraps>
          {absentCount > 0 && (
            <StatusTag
              kind="neutral"
              icon="person-remove"
              label={say("reports.absent", { students: absentCount })}
            />
          )}
          {awaitingCount > 0 && (
            <StatusTag
              kind="warning"
              icon="hourglass"
              label={say("reports.awaiting", { students: awaitingCount })}
            />
          )}
        </Across>
      )}
    </>
  );
}
