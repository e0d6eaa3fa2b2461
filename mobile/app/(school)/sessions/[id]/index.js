import { sessionStatus } from "@chalkbell/shared/sessions.js";
import { useLocalSearchParams, useRouter } from "expo-router";
import { Across } from "../../../../src/components/Across.js";
import { RecordCard } from "../../../../src/components/Cards.js";
import { SessionCancelling } from "../../../../src/components/exams/SessionCancelling.js";
import { SessionFacts } from "../../../../src/components/exams/SessionFacts.js";
import { SessionSteps } from "../../../../src/components/exams/SessionSteps.js";
import { SessionStatusTag } from "../../../../src/components/exams/SessionTags.js";
import { Loaded } from "../../../../src/components/Loaded.js";
import { Page } from "../../../../src/components/Page.js";
import { Scroller } from "../../../../src/components/Scroller.js";
import { StatusTag } from "../../../../src/components/StatusTag.js";
import { GlyphButton } from "../../../../src/components/Tappable.js";
import { GroupHeading } from "../../../../src/components/Type.js";
import { useNow } from "../../../../src/hooks/clock.js";
import { useSessionRecord } from "../../../../src/hooks/exams.js";
import { useMay } from "../../../../src/hooks/runtime.js";
import { useSittersText } from "../../../../src/hooks/session.js";
import { useWording } from "../../../../src/hooks/wording.js";

export default function SessionScreen() {
  const { id } = useLocalSearchParams();
  const { say, moment } = useWording();
  const sittersOf = useSittersText();
  const router = useRouter();
  const now = useNow();
  const mayWrite = useMay("sessions.write");
  const read = useSessionRecord(id);

  return (
    <Page
      kind="exams"
      icon="calendar"
      title={read.data?.examTitle ?? say("exams.session")}
      subtitle={read.data && moment(read.data.start)}
      action={
        mayWrite &&
        read.data && (
          <GlyphButton
            icon="create-outline"
            label={say("exams.editSession")}
            onPress={() => router.push(`/sessions/${id}/edit`)}
          />
        )
      }
    >
      <Loaded reads={[read]}>
        {(session) => (
          <Scroller>
            <Across wraps gap={6}>
              <SessionStatusTag status={sessionStatus(session, now)} />
              <StatusTag kind="brand" icon="people" label={sittersOf(session)} />
              {session.examMode && (
                <StatusTag kind="devices" icon="tv" label={say("exams.examMode")} />
              )}
            </Across>
            {!session.cancelled && <SessionSteps session={session} now={now} />}
            <GroupHeading>{say("exams.details")}</GroupHeading>
            <SessionFacts session={session} />
            <RecordCard
              kind="neutral"
              icon="document-text"
              title={say("exams.openExam")}
              subtitle={session.examTitle}
              onPress={() => router.push(`/exams/${session.examId}`)}
            />
            {mayWrite && <SessionCancelling session={session} />}
          </Scroller>
        )}
      </Loaded>
    </Page>
  );
}
