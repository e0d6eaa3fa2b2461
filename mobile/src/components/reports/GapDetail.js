import { useReportLinks } from "../../hooks/reports-links.js";
import { useFigureWords } from "../../hooks/reports-wording.js";
import { usePlannedOn } from "../../hooks/reports.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { weakestFirst } from "../../services/report-figures.js";
import { EqualColumns } from "../Across.js";
import { Callout } from "../Callout.js";
import { FigureTile, RecordCard } from "../Cards.js";
import { CardList } from "../Scroller.js";
import { GroupHeading } from "../Type.js";
import { OverTime } from "./OverTime.js";
import { SuccessChart } from "./SuccessChart.js";

function GapFigures({ gap }) {
  const { say, day, percent } = useWording();
  const { success } = useFigureWords();
  const { openExam } = useReportLinks();
  const plannedOn = usePlannedOn(gap);
  const { outcome, threshold, students } = gap;
  const studentsBelow = say("reports.studentsBelow", { percent: percent(threshold, 2) });

  const questionBars = weakestFirst(gap.questions).map((question) => ({
    id: `${question.examId} ${question.no}`,
    label: dotted(say("reports.question", { no: question.no }), question.title),
    value: question.success,
    onPress: () => openExam(question.examId, gap.classId),
  }));

  return (
    <>
      <RecordCard title={outcome.text} subtitle={outcome.code} />
      <EqualColumns>
        <FigureTile
          kind={gap.belowThreshold ? "bad" : "reports"}
          icon={gap.belowThreshold ? "alert" : "trending-up"}
          figure={success(gap.success, threshold)}
          label={say("reports.classSuccess")}
        />
        <FigureTile
          kind="students"
          icon="people"
          figure={`${students.length} / ${gap.studentCount}`}
          label={studentsBelow}
        />
      </EqualColumns>
      {plannedOn && (
        <Callout kind="good" title={say("reports.plannedFor", { date: day(plannedOn) })} />
      )}
      <SuccessChart title={say("reports.questions")} bars={questionBars} threshold={threshold} />
      {students.length > 0 && <GroupHeading>{studentsBelow}</GroupHeading>}
    </>
  );
}

export function GapDetail({ gap }) {
  const { say } = useWording();
  const { success } = useFigureWords();
  const { openStudent } = useReportLinks();
  const { classId, outcomeId, threshold } = gap;

  return (
    <CardList
      items={gap.students}
      keyOf={(student) => student.studentId}
      header={<GapFigures gap={gap} />}
      ListFooterComponent={<OverTime filters={{ classId, outcomeId }} />}
      renderItem={(student) => (
        <RecordCard
          kind="students"
          title={student.fullName}
          subtitle={dotted(
            say("reports.studentNumber", { number: student.number }),
            success(student.success, threshold),
          )}
          onPress={() => openStudent(student.studentId)}
        />
      )}
    />
  );
}
