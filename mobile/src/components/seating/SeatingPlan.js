import { countBy } from "es-toolkit";
import { useEffect, useMemo, useRef, useState } from "react";
import { useLeaveGuard } from "../../hooks/leaving.js";
import { useMay } from "../../hooks/runtime.js";
import { useSeatChoice } from "../../hooks/seating-choice.js";
import { useSeatingDraft } from "../../hooks/seating-draft.js";
import { useOwnRoomId } from "../../hooks/session.js";
import { useWording } from "../../hooks/wording.js";
import { roomsToCheck, seatOf } from "../../services/seating-view.js";
import { Page } from "../Page.js";
import { Scroller } from "../Scroller.js";
import { Type } from "../Type.js";
import { ChosenSeat } from "./ChosenSeat.js";
import { PlanButtons } from "./PlanButtons.js";
import { PlanNotice } from "./PlanNotice.js";
import { PlanRoom } from "./PlanRoom.js";
import { PlanTags } from "./PlanTags.js";
import { RoomPills } from "./RoomPills.js";
import { SharePlanButton } from "./SharePlanButton.js";

const ROWS_ON_A_SMALL_PHONE = 4;

export function SeatingPlan({ session, saved, ...header }) {
  const { say } = useWording();
  const mayWrite = useMay("seating.write");
  const draft = useSeatingDraft(session.id, saved);
  const choice = useSeatChoice(draft);
  const [shown, setShown] = useState({ roomId: useOwnRoomId(session) });
  const scroller = useRef(null);
  useLeaveGuard(draft.isChanged);

  useEffect(() => {
    if (shown.focus?.row > ROWS_ON_A_SMALL_PHONE) scroller.current.scrollToEnd();
  }, [shown.focus]);

  const { plan } = draft;
  const room = plan.rooms.find(({ id }) => id === shown.roomId) ?? plan.rooms[0];
  const usedByRoom = countBy(plan.seats, (seat) => seat.roomId);
  const toCheck = useMemo(() => roomsToCheck(plan), [plan]);

  function pillFor({ id, name, capacity: total }) {
    const used = usedByRoom[id] ?? 0;
    const needsLook = toCheck.some((each) => each.id === id);
    return {
      id,
      name,
      label: `${name} · ${used}/${total}`,
      icon: needsLook ? "warning" : undefined,
      state: say(needsLook ? "seating.roomToCheck" : "seating.roomUse", { used, total }),
    };
  }

  function showStudent(studentId) {
    const seat = seatOf(plan, studentId);
    if (seat) setShown({ roomId: seat.roomId, focus: { ...seat } });
    choice.chooseStudent(studentId);
  }

  const footer =
    choice.student || choice.place ? (
      <ChosenSeat rooms={plan.rooms} choice={choice} />
    ) : (
      mayWrite && <PlanButtons draft={draft} />
    );

  return (
    <Page action={<SharePlanButton session={session} draft={draft} />} footer={footer} {...header}>
      <Scroller ref={scroller}>
        <PlanTags plan={plan} />
        <PlanNotice sessionId={session.id} draft={draft} onPick={showStudent} />
        <RoomPills
          pills={plan.rooms.map(pillFor)}
          value={room.id}
          onChange={(roomId) => setShown({ roomId })}
          plan={plan}
          onFind={showStudent}
        />
        <PlanRoom key={room.id} plan={plan} room={room} choice={choice} focus={shown.focus} />
        {plan.seats.length > 0 && (
          <Type variant="second" centered>
            {say(mayWrite ? "seating.howToSwap" : "seating.howToRead")}
          </Type>
        )}
      </Scroller>
    </Page>
  );
}
