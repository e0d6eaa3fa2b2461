import { sessionHours } from "@chalkbell/shared/sessions.js";
import { intersection } from "es-toolkit";
import { useSignedIn } from "../../hooks/runtime.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { RecordCard } from "../Cards.js";
import { StatusTag } from "../StatusTag.js";

export function ProposedCard({ session, onPress }) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const roomName = useNames("/rooms");
  const staffName = useNames("/users");

  const fromLessons = [
    ...intersection(session.roomIds, session.roomIdsWithLesson).map(roomName),
    ...intersection(session.supervisorIds, session.supervisorIdsWithLesson).map(staffName),
  ];
  const students = say("common.studentCount", { count: session.studentCount });

  return (
    <RecordCard
      kind="exams"
      title={session.examTitle}
      subtitle={`${sessionHours(session, timeZone)} · ${students}\n${session.roomIds.map(roomName).join(", ")}`}
      onPress={onPress}
    >
      {fromLessons.length > 0 && (
        <Across>
          <StatusTag
            kind="warning"
            icon="warning"
            label={say("weeks.fromLessons", { names: fromLessons.join(", ") })}
          />
        </Across>
      )}
    </RecordCard>
  );
}
