import { sessionHours } from "@chalkbell/shared/sessions.js";
import { intersection } from "es-toolkit";
import { useSignedIn } from "../../hooks/runtime.js";
import { useNames } from "../../hooks/school.js";
import { useWording } from "../../hooks/wording.js";
import { Across } from "../Across.js";
import { RecordCard } from "../Cards.js";
import { listOfNames } from "../name-list.js";
import { StatusTag } from "../StatusTag.js";

const MOST_LETTERS_SHOWN = 120;

export function ProposedCard({ session, onPress }) {
  const { timeZone } = useSignedIn().institution;
  const { say } = useWording();
  const roomName = useNames("/rooms");
  const staffName = useNames("/users");

  const fromLessons = [
    ...intersection(session.roomIds, session.roomIdsWithLesson).map(roomName),
    ...intersection(session.supervisorIds, session.supervisorIdsWithLesson).map(staffName),
  ];
  const listed = (names) => listOfNames(names, say, MOST_LETTERS_SHOWN);
  const rooms = listed(session.roomIds.map(roomName));
  const students = say("common.studentCount", { count: session.studentCount });

  return (
    <RecordCard
      kind="exams"
      title={session.examTitle}
      subtitle={`${sessionHours(session, timeZone)} · ${students}\n${rooms}`}
      onPress={onPress}
    >
      {fromLessons.length > 0 && (
        <Across>
          <StatusTag
            kind="warning"
            icon="warning"
            label={say("weeks.fromLessons", { names: listed(fromLessons) })}
          />
        </Across>
      )}
    </RecordCard>
  );
}
