import { useState } from "react";
import { EditorPage } from "../../../src/components/EditorPage.js";
import { WeekExamFields } from "../../../src/components/weeks/WeekExamFields.js";
import { WeekReview } from "../../../src/components/weeks/WeekReview.js";
import { WeekStaffingFields } from "../../../src/components/weeks/WeekStaffingFields.js";
import { WeekTimeFields } from "../../../src/components/weeks/WeekTimeFields.js";
import { useToday } from "../../../src/hooks/clock.js";
import { useProposeWeek } from "../../../src/hooks/exam-weeks.js";
import { useSchemaForm } from "../../../src/hooks/forms.js";
import { useWording } from "../../../src/hooks/wording.js";
import { blankWeekForm, weekFormSchema } from "../../../src/services/exam-week.js";

export default function PlanWeekScreen() {
  const { say } = useWording();
  const form = useSchemaForm(weekFormSchema, blankWeekForm(useToday()));
  const propose = useProposeWeek();
  const [week, setWeek] = useState(null);

  if (week) return <WeekReview week={week} onChange={setWeek} onBack={() => setWeek(null)} />;
  return (
    <EditorPage
      kind="exams"
      icon="sparkles"
      title={say("weeks.plan")}
      form={form}
      save={propose}
      saveIcon="sparkles"
      saveLabel={say("weeks.propose")}
      onSaved={setWeek}
    >
      <WeekExamFields />
      <WeekTimeFields />
      <WeekStaffingFields />
    </EditorPage>
  );
}
