import { sessionStatus } from "@chalkbell/shared/sessions.js";
import { useRouter } from "expo-router";
import { useNow } from "../../hooks/clock.js";
import { useSupervisedSessions } from "../../hooks/exams.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { dutyRoomId, pressingDuties } from "../../services/duties.js";
import { RecordCard } from "../Cards.js";
import { GroupHeading } from "../Type.js";
import { SessionStatusTag } from "./SessionTags.js";

/** What the user supervises today or next, above the calendar. */
export function OwnDuties() {
  const { user, institution } = useSignedIn();
  const { say, moment } = useWording();
  const router = useRouter();
  const now = useNow();
  const roomName = useNames("/rooms");
  const sessions = pressingDuties(useSupervisedSessions().data ?? [], now, institution.timeZone);

  function place(session) {
    const roomId = dutyRoomId(session, user);
    return roomId ? roomName(roomId) : session.roomIds.map(roomName).join(", ");
  }

  if (sessions.length === 0) return null;
  return (
    <>
      <GroupHeading>{say("exams.yourDuties")}</GroupHeading>
      {sessions.map((session) => (
        <RecordCard
          key={session.id}
          kind="brand"
          title={session.examTitle}
          subtitle={`${moment(session.start)} · ${place(session)}`}
          trailing={<SessionStatusTag status={sessionStatus(session, now)} />}
          onPress={() => router.push(`/sessions/${session.id}`)}
        />
      ))}
    </>
  );
}
