import { seatKey } from "@chalkbell/shared/rooms.js";
import { useMemo } from "react";
import { useWording } from "../../hooks/wording.js";
import { sittersIn } from "../../services/seating-view.js";
import { ATTENDANCE_LOOKS } from "./AttendanceTag.js";
import { RoomGrid } from "./RoomGrid.js";
import { BlockedSeat, FreeSeat, TakenSeat, useSeatSize } from "./Seat.js";

/** One room's seats, coloured by attendance. `register` is from useRegisterDraft. */
export function RegisterRoom({ plan, room, register, focus }) {
  const { say } = useWording();
  const seatSize = useSeatSize();
  const sitterAt = useMemo(() => sittersIn(plan, room.id), [plan, room.id]);

  function renderSeat(seat) {
    if (room.blockedSeats.includes(seatKey(seat))) return <BlockedSeat />;
    const student = sitterAt(seat)?.student;
    if (!student) return <FreeSeat seat={seat} />;

    const state = register.attendanceOf(student) ?? "unrecorded";
    const { kind, icon } = ATTENDANCE_LOOKS[state];
    return (
      <TakenSeat
        seat={seat}
        student={student}
        kind={kind}
        icons={[icon]}
        notes={[say(`seating.attendance.${state}`)]}
        isChosen={student.id === focus?.studentId}
        onPress={() => register.toggle(student)}
      />
    );
  }

  return <RoomGrid room={room} seatSize={seatSize} renderSeat={renderSeat} focus={focus} />;
}
