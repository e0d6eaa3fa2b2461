import { sortBy, sumBy, without } from "es-toolkit";
import { useRoomChoices, useStaffChoices } from "../../hooks/session-choices.js";
import { useObstacleFinder } from "../../hooks/session-editor.js";
import { useWording } from "../../hooks/wording.js";
import { dotted } from "../../services/dotted.js";
import { dutyCounter, withDutyChanged } from "../../services/exam-week.js";
import { Across } from "../Across.js";
import { SeatsForStudents } from "../exams/SeatsAgainstStudents.js";
import { ChoicePill } from "../Pills.js";
import { GroupHeading } from "../Type.js";

/** Each room of a proposed session with its supervisor. Either can be swapped for one that is free. */
export function ProposedDuties({ week, session, onChange }) {
  const { say } = useWording();
  const rooms = useRoomChoices();
  const staff = useStaffChoices(session.supervisorIds);
  const findObstacle = useObstacleFinder(session, without(week.sessions, session));
  const dutiesOf = dutyCounter(week.sessions);

  const ownRooms = (rooms.read.data ?? []).filter(({ id }) => session.roomIds.includes(id));
  const staffChoices = sortBy(staff.choices, [({ value }) => dutiesOf(value)]).map((choice) => ({
    ...choice,
    detail: say("weeks.dutyCount", { count: dutiesOf(choice.value) }),
  }));

  const isTaken = (id) =>
    findObstacle(id)?.isClash || [...session.roomIds, ...session.supervisorIds].includes(id);
  const onOffer = (choices, ownId) =>
    choices
      .filter(({ value }) => value === ownId || !isTaken(value))
      .map((choice) => ({
        ...choice,
        detail: dotted(choice.detail, findObstacle(choice.value)?.reason),
      }));

  return (
    <>
      <GroupHeading>{say("weeks.roomsAndSupervisors")}</GroupHeading>
      <SeatsForStudents
        seats={sumBy(ownRooms, (room) => room.capacity)}
        students={session.studentCount}
      />
      {session.duties.map(({ roomId, supervisorId }, index) => (
        <Across key={index} wraps gap={4}>
          <ChoicePill
            isRequired
            label={say("common.room")}
            choices={onOffer(rooms.choices, roomId)}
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
        </Across>
      ))}
    </>
  );
}
