import { useFigureWords, useReportLinks } from "../../hooks/reports.js";
import { useWording } from "../../hooks/wording.js";
import { hasTopic } from "../../services/report-figures.js";
import { Across, EqualColumns } from "../Across.js";
import { FigureTile } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";

const inLines = (...lines) => lines.filter(Boolean).join("\n");

function AverageTile({ report: { overall, unit, classes }, filters }) {
  const { say } = useWording();
  const { average, score } = useFigureWords();
  const name = say(classes.length === 1 ? "reports.classAverage" : "reports.average");
  // An exam's papers need not be worth the same.
  const hasOneTotal = classes.every(
    (line) => line.resultCount === 0 || line.outOf === overall.outOf,
  );

  return (
    <FigureTile
      kind="reports"
      icon="trending-up"
      figure={average(overall.average, unit)}
      label={inLines(
        hasTopic(filters) ? say("reports.wholeExamAverage") : name,
        unit === "points" && hasOneTotal && say("reports.outOf", { points: score(overall.outOf) }),
      )}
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
          label={inLines(
            say("reports.results", { count: resultCount }),
            absentCount > 0 && say("reports.absent", { students: absentCount }),
          )}
        />
        <FigureTile
          kind={hasGaps ? "bad" : "neutral"}
          icon={hasGaps ? "alert" : "checkmark"}
          figure={report.gapCount}
          label={say("reports.gapTile", { count: report.gapCount })}
          onPress={hasGaps ? () => openGaps(filters) : undefined}
        />
      </EqualColumns>
      {awaitingCount > 0 && (
        <Across>
          <StatusTag
            kind="warning"
            icon="hourglass"
            label={say("reports.awaiting", { students: awaitingCount })}
          />
        </Across>
      )}
    </>
  );
}
