import { mean } from "es-toolkit";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { useWording } from "../../hooks/wording.js";
import { EqualColumns } from "../Across.js";
import { FigureTile } from "../Cards.js";
import { Scroller } from "../Scroller.js";
import { OutcomeChart } from "./OutcomeChart.js";
import { ExamSeries } from "./ExamSeries.js";

export function StudentFigures({ progress }) {
  const { say } = useWording();
  const { score, average } = useFigureWords();
  const { exams, outcomes, threshold } = progress;
  const percents = exams.map((exam) => exam.percent).filter((percent) => percent !== null);
  const toRevise = outcomes.filter((outcome) => outcome.belowThreshold).length;

  const examBars = exams.map((exam) => ({
    id: exam.examId,
    label: exam.title,
    date: exam.date,
    value: exam.percent,
    figure: `${score(exam.score)} / ${score(exam.outOf)}`,
    detail: say("reports.classAverageOf", { figure: average(exam.classAverage, "points") }),
  }));

  return (
    <Scroller>
      <EqualColumns>
        <FigureTile
          kind="reports"
          icon="trending-up"
          figure={average(percents.length > 0 ? mean(percents) : null, "percent")}
          label={say("reports.averageOver", { count: percents.length })}
        />
        <FigureTile
          kind={toRevise > 0 ? "bad" : "neutral"}
          icon={toRevise > 0 ? "alert" : "checkmark"}
          figure={`${toRevise} / ${outcomes.length}`}
          label={say("reports.toRevise")}
        />
      </EqualColumns>
      <ExamSeries title={say("reports.scores")} exams={examBars} threshold={threshold} />
      <OutcomeChart outcomes={outcomes} threshold={threshold} />
    </Scroller>
  );
}
