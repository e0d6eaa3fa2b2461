import { studentsTooFarBack, usableIn } from "@chalkbell/shared/seating.js";
import { useMemo } from "react";
import { useMay } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { hasClassmateBeside, kindsByClass, sittersIn } from "../../services/seating-view.js";
import { RoomGrid } from "./RoomGrid.js";
import {
  BlockedSeat,
  FreeSeat,
  LEAVES_HOLDS_ALONE,
  SeatFace,
  TakenSeat,
  useSeatSize,
} from "./Seat.js";

export const NOTE_ICONS = {
  pinned: "lock-closed",
  needsFront: "arrow-up-circle",
  besideClassmate: "people",
};

/** One room of the plan. `choice` is from useSeatChoice. */
export function PlanRoom({ plan, room, choice, focus }) {
  const { say } = useWording();
  const mayWrite = useMay("seating.write");
  const seatSize = useSeatSize();
  const classKinds = useMemo(() => kindsByClass(plan.students), [plan.students]);
  const sitterAt = useMemo(() => sittersIn(plan, room.id), [plan, room.id]);
  const tooFarBack = useMemo(() => studentsTooFarBack(plan), [plan]);
  const isUsable = usableIn([room]);
  const placeOf = (seat) => ({ roomId: room.id, ...seat });

  function faceAt(seat) {
    const { student, pinned } = sitterAt(seat);
    // With one class in the session, every neighbour is a classmate and no swap would help.
    const besideClassmate = classKinds.size > 1 && hasClassmateBeside(sitterAt, seat);
    const applies = { pinned, needsFront: student.needsFrontSeat, besideClassmate };
    const notes = Object.keys(NOTE_ICONS).filter((note) => applies[note]);
    return {
      student,
      kind:
        besideClassmate || tooFarBack.includes(student)
          ? "warning"
          : classKinds.get(student.classId),
      icons: notes.map((note) => NOTE_ICONS[note]),
      notes: notes.map((note) => say(`seating.notes.${note}`)),
    };
  }

  function tap(seat) {
    if (isUsable(placeOf(seat))) choice.tap(placeOf(seat));
  }

  function renderSeat(seat) {
    if (!isUsable(placeOf(seat))) return <BlockedSeat />;
    const props = {
      seat,
      isChosen: choice.isChosen(placeOf(seat)),
      ...(mayWrite && LEAVES_HOLDS_ALONE),
    };
    const onPress = () => tap(seat);
    if (sitterAt(seat)) return <TakenSeat {...props} {...faceAt(seat)} onPress={onPress} />;
    return <FreeSeat {...props} onPress={mayWrite ? onPress : undefined} />;
  }

  const dragging = {
    renderLifted: (seat) => sitterAt(seat) && <SeatFace {...faceAt(seat)} isChosen />,
    onDrop: (from, to) => choice.drop(placeOf(from), placeOf(to)),
    onTap: tap,
  };

  return (
    <RoomGrid
      room={room}
      seatSize={seatSize}
      renderSeat={renderSeat}
      focus={focus}
      dragging={mayWrite ? dragging : undefined}
    />
  );
}
