import { successOf } from "@chalkbell/shared/scoring.js";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { hasTopic } from "../../services/report-figures.js";
import { SuccessChart } from "./SuccessChart.js";

export function ClassChart({ report, filters, onPick }) {
  const { say } = useWording();
  const words = useFigureWords();
  const showsSuccess = hasTopic(filters);

  function barOf(line) {
    const { classId, name, average, outOf, success, resultCount } = line;
    const bar = { id: classId, label: name, onPress: () => onPick(classId) };
    const counts = dotted(say("reports.resultCount", { count: resultCount }), words.missing(line));
    if (average === null) return { ...bar, value: null, detail: counts };

    const mean = words.average(average, report.unit);
    const figure = report.unit === "points" ? `${mean} / ${words.score(outOf)}` : mean;
    if (showsSuccess) {
      const detail = dotted(say("reports.classAverageOf", { figure }), counts);
      return { ...bar, value: success, detail };
    }
    return {
      ...bar,
      value: successOf({ earned: average, possible: outOf }),
      figure,
      detail: counts,
    };
  }

  return (
    <SuccessChart
      title={say(showsSuccess ? "reports.byClass" : "reports.classAverages")}
      bars={report.classes.map(barOf)}
      threshold={report.threshold}
    />
  );
}
