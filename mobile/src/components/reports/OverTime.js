import { useReportLinks } from "../../hooks/reports-links.js";
import { useTrend } from "../../hooks/reports.js";
import { useWording } from "../../hooks/wording.js";
import { hasTopic } from "../../services/report-figures.js";
import { EdgeCard } from "../Cards.js";
import { Loaded } from "../Loaded.js";
import { Type } from "../Type.js";
import { ExamSeries } from "./ExamSeries.js";

/** Success across exams. It is a read of its own, so a report is shown with or without it. */
export function OverTime({ filters }) {
  const { say } = useWording();
  const { openExam } = useReportLinks();
  const read = useTrend(filters);
  const title = say("reports.overTime");

  if (!read.data) {
    return (
      <EdgeCard>
        <Type variant="cardTitle" role="heading">
          {title}
        </Type>
        <Loaded reads={[read]} />
      </EdgeCard>
    );
  }

  const exams = read.data.exams.map((exam) => ({
    id: exam.examId,
    label: exam.title,
    date: exam.date,
    value: hasTopic(filters) ? exam.success : exam.average,
    onPress: () => openExam(exam.examId, filters.classId),
  }));
  return <ExamSeries title={title} exams={exams} threshold={read.data.threshold} />;
}
