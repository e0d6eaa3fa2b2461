import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { PlanEditor } from "../../../src/components/plans/PlanEditor.js";
import { useToday } from "../../../src/hooks/clock.js";
import { useOwnLessons } from "../../../src/hooks/plans.js";
import { usePhone } from "../../../src/hooks/runtime.js";
import { BLANK_PLAN, nextLessonDate, soleSubjectId } from "../../../src/services/plan-rules.js";

export default function NewPlanScreen() {
  const router = useRouter();
  const today = useToday();
  const lessons = useOwnLessons();
  const { newId } = usePhone();
  const [id] = useState(() => newId());
  const {
    classId = null,
    subjectId = soleSubjectId(lessons, classId) ?? null,
    outcomeId,
    date = nextLessonDate(lessons, { classId, subjectId, date: today }) ?? today,
  } = useLocalSearchParams();

  const blank = { ...BLANK_PLAN, id, classId, subjectId, date };

  // A lesson for a gap has its own half-typed text, and leads back to the report.
  if (outcomeId) {
    const route = `/plan/new?classId=${classId}&subjectId=${subjectId}&outcomeId=${outcomeId}`;
    return <PlanEditor isNew plan={{ ...blank, outcomeIds: [outcomeId] }} route={route} />;
  }
  return (
    <PlanEditor
      isNew
      plan={blank}
      route="/plan/new"
      onSaved={(saved) =>
        router.dismissTo({
          pathname: "/plans",
          params: {
            savedId: saved.id,
            date: saved.date,
            classId: classId ? saved.classId : undefined,
          },
        })
      }
    />
  );
}
