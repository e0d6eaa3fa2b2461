import { supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { useLocalSearchParams, useRouter } from "expo-router";
import { BigButton } from "../../../../src/components/BigButton.js";
import { EdgeCard, DetailLine } from "../../../../src/components/Cards.js";
import { SessionCard } from "../../../../src/components/exams/SessionCard.js";
import { StepTiles } from "../../../../src/components/exams/StepTiles.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { Scroller } from "../../../../src/components/Scroller.js";
import { GlyphButton } from "../../../../src/components/Tappable.js";
import { GroupHeading, Type } from "../../../../src/components/Type.js";
import { useNow } from "../../../../src/hooks/clock.js";
import {
  useRemoveExam,
  useExamRecord,
  useExamSessions,
  useTeachesAny,
} from "../../../../src/hooks/exams.js";
import { useMay, useSignedIn } from "../../../../src/hooks/runtime.js";
import { useNames } from "../../../../src/hooks/school.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function OneExamScreen() {
  const { id } = useLocalSearchParams();
  const { say, moment } = useWording();
  const { user } = useSignedIn();
  const router = useRouter();
  const now = useNow();
  const mayWrite = useMay("sessions.write");
  const examRead = useExamRecord(id);
  const sessionsRead = useExamSessions(id);
  const teaches = useTeachesAny(examRead.data?.classIds);
  const deleteExam = useRemoveExam(examRead.data);
  const subjectName = useNames("/subjects");
  const className = useNames("/classes");

  const mayEdit = mayWrite && Boolean(examRead.data);
  const hasDuty =
    mayWrite || sessionsRead.data?.some((session) => supervisesOrMarks(user, session));

  async function deleteAndLeave() {
    // The screens behind this one may be of the exam's own sessions.
    if (await deleteExam()) router.dismissTo("/");
  }

  return (
    <Page
      kind="exams"
      icon="document-text"
      title={examRead.data?.title ?? say("common.exam")}
      action={
        mayEdit && (
          <GlyphButton
            icon="create-outline"
            label={say("exams.editExam")}
            onPress={() => router.push(`/exams/${id}/edit`)}
          />
        )
      }
      footer={
        mayEdit && (
          <BigButton
            icon="add"
            label={say("exams.scheduleSession")}
            onPress={() => router.push(`/sessions/new?examId=${id}`)}
          />
        )
      }
    >
      <Loaded reads={[examRead, sessionsRead]}>
        {(exam, sessions) => (
          <Scroller>
            <EdgeCard>
              <DetailLine icon="book-outline" label={say("common.subjects")}>
                {exam.subjectIds.map(subjectName).join(", ") || say("common.none")}
              </DetailLine>
              <DetailLine icon="school-outline" label={say("common.classes")}>
                {exam.classIds.map(className).sort(compareNames).join(", ")}
              </DetailLine>
            </EdgeCard>

            <StepTiles
              links={{
                key: hasDuty && `/exams/${id}/key`,
                scan: hasDuty && `/exams/${id}/scan`,
                results: (hasDuty || teaches) && `/exams/${id}/results`,
                report: (hasDuty || teaches) && `/reports?examId=${id}`,
              }}
            />
            <GroupHeading>{say("exams.sessions")}</GroupHeading>
            {sessions.length === 0 && <Type variant="second">{say("exams.notScheduled")}</Type>}
            {sessions.map((session) => (
              <SessionCard
                key={session.id}
                session={session}
                now={now}
                title={moment(session.start)}
              />
            ))}
            {mayWrite && (
              <BigButton
                tone="danger"
                icon="trash-outline"
                label={say("exams.deleteExam")}
                onPress={deleteAndLeave}
              />
            )}
          </Scroller>
        )}
      </Loaded>
    </Page>
  );
}
