import { sortBy, sumBy, without } from "es-toolkit";
import { useRoomList, useStaffList } from "../../hooks/school.js";
import { useObstacleFinder } from "../../hooks/session-editor.js";
import { useWording } from "../../hooks/wording.js";
import { dutyCounter, withDutyChanged } from "../../services/exam-week.js";
import { EqualColumns } from "../Across.js";
import { SeatsForStudents } from "../exams/SeatsAgainstStudents.js";
import { ChoicePill } from "../Pills.js";
import { GroupHeading } from "../Type.js";

/** Each room of a proposed session with its supervisor. Either can be swapped for one that is free. */
export function ProposedDuties({ week, session, onChange }) {
  const { say } = useWording();
  const { data: rooms = [] } = useRoomList();
  const { data: staff = [] } = useStaffList();
  const findObstacle = useObstacleFinder(session, without(week.sessions, session));
  const dutiesOf = dutyCounter(week.sessions);

  const roomChoices = rooms.map(({ id, name, capacity }) => ({
    value: id,
    label: name,
    detail: say("common.seatCount", { count: capacity }),
  }));
  const staffChoices = sortBy(
    staff.filter((user) => user.active),
    [(user) => dutiesOf(user.id)],
  ).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    detail: say("weeks.dutyCount", { count: dutiesOf(id) }),
  }));

  const isTaken = (id) =>
    findObstacle(id)?.isClash || [...session.roomIds, ...session.supervisorIds].includes(id);
  const onOffer = (choices, ownId) =>
    choices
      .filter(({ value }) => value === ownId || !isTaken(value))
      .map((choice) => ({
        ...choice,
        detail: [choice.detail, findObstacle(choice.value)?.reason].filter(Boolean).join(" · "),
      }));

  return (
    <>
      <GroupHeading>{say("weeks.roomsAndSupervisors")}</GroupHeading>
      <SeatsForStudents
        seats={sumBy(rooms, (room) => (session.roomIds.includes(room.id) ? room.capacity : 0))}
        students={session.studentCount}
      />
      {session.duties.map(({ roomId, supervisorId }, index) => (
        <EqualColumns key={index}>
          <ChoicePill
            isRequired
            label={say("common.room")}
            choices={onOffer(roomChoices, roomId)}
            value={roomId}
            onChange={(id) => onChange(withDutyChanged(session, index, { roomId: id }))}
          />
          <ChoicePill
            isRequired
            label={say("weeks.supervisor")}
            choices={onOffer(staffChoices, supervisorId)}
            value={supervisorId}
            onChange={(id) => onChange(withDutyChanged(session, index, { supervisorId: id }))}
          />
        </EqualColumns>
      ))}
    </>
  );
}
