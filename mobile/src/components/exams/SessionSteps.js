import { overseesSchool } from "@chalkbell/shared/roles.js";
import { hasStarted } from "@chalkbell/shared/sessions.js";
import { useRouter } from "expo-router";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { RecordCard } from "../Cards.js";
import { GroupHeading } from "../Type.js";
import { SeatingTag } from "./SessionTags.js";
import { StepTiles } from "./StepTiles.js";

/** Each next step for a manager, supervisor or marker. Once the session starts, preparing goes last. */
export function SessionSteps({ session, now }) {
  const { user } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const { id, examId } = session;
  const isUnderWay = hasStarted(session, now);

  const preparing = (
    <>
      <GroupHeading>{say("exams.prepare")}</GroupHeading>
      <RecordCard
        kind="exams"
        icon="grid"
        title={say("exams.seatingPlan")}
        trailing={<SeatingTag seatingStatus={session.seatingStatus} />}
        onPress={() => router.push(`/sessions/${id}/seating`)}
      />
      <StepTiles links={{ key: `/exams/${examId}/key`, sheets: `/sessions/${id}/answer-sheets` }} />
    </>
  );

  return (
    <>
      {!isUnderWay && preparing}
      <StepTiles
        heading={say("exams.onTheDay")}
        links={{
          register: `/sessions/${id}/register`,
          boards: "/devices",
          scan: isUnderWay && `/exams/${examId}/scan?sessionId=${id}`,
          results: isUnderWay && `/exams/${examId}/results?sessionId=${id}`,
          report: isUnderWay && `/reports?examId=${examId}`,
          absent: isUnderWay && overseesSchool(user) && `/sessions/${id}/absent`,
        }}
      />
      {isUnderWay && preparing}
    </>
  );
}
