import { overseesSchool } from "@chalkbell/shared/roles.js";
import { supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { useRouter } from "expo-router";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { SeatingTag } from "./SessionTags.js";

/** What this user can do next with the session. */
export function SessionSteps({ session }) {
  const { user } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const isOnDuty = overseesSchool(user) || supervisesOrMarks(user, session);

  return (
    <>
      {isOnDuty && (
        <RecordCard
          kind="exams"
          icon="grid"
          title={say("exams.seatingPlan")}
          trailing={<SeatingTag seatingStatus={session.seatingStatus} />}
          onPress={() => router.push(`/sessions/${session.id}/seating`)}
        />
      )}
      <RecordCard
        kind="neutral"
        icon="document-text"
        title={say("exams.openExam")}
        onPress={() => router.push(`/exams/${session.examId}`)}
      />
    </>
  );
}
