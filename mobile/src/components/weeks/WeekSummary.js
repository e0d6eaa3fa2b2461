import { useWording } from "../../hooks/wording.js";
import { dutyCounter } from "../../services/exam-week.js";
import { Across } from "../Across.js";
import { Callout } from "../Callout.js";
import { StatusTag } from "../StatusTag.js";

export function WeekSummary({ week: { request, sessions, unplaced } }) {
  const { say, explain } = useWording();
  const duties = request.supervisorIds.map(dutyCounter(sessions));
  const range = [...new Set([Math.min(...duties), Math.max(...duties)])].join("–");

  return (
    <>
      <Across wraps gap={6}>
        <StatusTag
          kind={unplaced.length > 0 ? "warning" : "good"}
          icon="calendar"
          label={say("weeks.placed", { placed: sessions.length, all: request.exams.length })}
        />
        <StatusTag kind="staff" icon="eye" label={say("weeks.dutiesEach", { range })} />
      </Across>
      {unplaced.map((exam) => (
        <Callout
          key={exam.examId}
          kind="warning"
          title={say("weeks.doesNotFit", { title: exam.examTitle })}
          message={explain(exam)}
        />
      ))}
    </>
  );
}
