import { overseesSchool } from "@chalkbell/shared/roles.js";
import { hasStarted, supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { useRouter } from "expo-router";
import { useTeachesAny } from "../../hooks/exams.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { roomsInCharge } from "../../services/duties.js";
import { resultsHref, scanHref } from "../../services/result-links.js";
import { RecordCard } from "../Cards.js";
import { GroupHeading } from "../Type.js";
import { SeatingTag } from "./SessionTags.js";
import { StepTiles } from "./StepTiles.js";

/** Each next step that is open to the user. Once the session starts, preparing goes last. */
export function SessionSteps({ session, now }) {
  const { user } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const teaches = useTeachesAny(session.classIds);
  const { id, examId } = session;
  const isUnderWay = hasStarted(session, now);
  const roomIds = roomsInCharge(session, user, now);
  const target = { examId, sessionId: id };
  const resultLinks = isUnderWay && {
    results: resultsHref(target),
    report: `/reports?examId=${examId}`,
  };

  if (!overseesSchool(user) && !supervisesOrMarks(user, session)) {
    return teaches && resultLinks && <StepTiles links={resultLinks} />;
  }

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
          message: roomIds.length > 0 && `/message?roomIds=${roomIds.join(",")}`,
          scan: isUnderWay && scanHref(target),
          ...resultLinks,
          absent: isUnderWay && overseesSchool(user) && `/sessions/${id}/absent`,
        }}
      />
      {isUnderWay && preparing}
    </>
  );
}
