import { dateIn } from "@chalkbell/shared/time.js";
import { groupBy } from "es-toolkit";
import { useRouter } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useSaveWeek } from "../../hooks/exam-weeks.js";
import { useDiscardQuestion } from "../../hooks/leaving.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { BigButton } from "../BigButton.js";
import { WriteProblem } from "../Callout.js";
import { Page } from "../Page.js";
import { CardList } from "../Scroller.js";
import { GroupHeading } from "../Type.js";
import { AdjustPanel } from "./AdjustPanel.js";
import { ProposedCard } from "./ProposedCard.js";
import { WeekSummary } from "./WeekSummary.js";

/** The proposal, to adjust and save. Going back returns to the choices that made it. */
export function WeekReview({ week, onChange, onBack }) {
  const { timeZone } = useSignedIn().institution;
  const { say, day } = useWording();
  const router = useRouter();
  const userAgrees = useDiscardQuestion();
  const save = useSaveWeek();
  const [proposed] = useState(week);
  const [openExamId, setOpenExamId] = useState(null);

  const days = Object.entries(groupBy(week.sessions, (session) => dateIn(session.start, timeZone)));
  const opened = week.sessions.find((session) => session.examId === openExamId);

  usePreventRemove(!save.isSuccess, async () => {
    if (!save.isPending && (week === proposed || (await userAgrees()))) onBack();
  });

  const showCalendar = useEffectEvent(() => router.dismissTo(`/?view=week&date=${days[0][0]}`));
  useEffect(() => {
    if (save.isSuccess) showCalendar();
  }, [save.isSuccess]);

  const footer = (
    <>
      <WriteProblem problem={save.error} />
      <BigButton
        icon="checkmark"
        label={say("weeks.saveAll", { count: week.sessions.length })}
        disabled={week.sessions.length === 0}
        isBusy={save.isPending}
        onPress={() => save.mutate(week)}
      />
    </>
  );

  return (
    <Page
      kind="exams"
      icon="sparkles"
      title={say("weeks.review")}
      subtitle={say("weeks.notSavedYet")}
      footer={footer}
    >
      <CardList
        header={<WeekSummary week={week} />}
        items={days.flatMap(([date, sessions]) => [{ date }, ...sessions])}
        keyOf={(row) => row.date ?? row.examId}
        renderItem={(row) =>
          row.date ? (
            <GroupHeading>{day(row.date)}</GroupHeading>
          ) : (
            <ProposedCard session={row} onPress={() => setOpenExamId(row.examId)} />
          )
        }
      />
      {opened && (
        <AdjustPanel
          week={week}
          session={opened}
          onChange={onChange}
          onClose={() => setOpenExamId(null)}
        />
      )}
    </Page>
  );
}
