import { sumBy } from "es-toolkit";
import { fewestRooms, seatsIn, withoutSpareRooms } from "./room-sets.js";
import { freeDuring, heldDuring, leanBooking, staffedBooking } from "./rules.js";
import { bookedExams, improveEach, tryRebooking } from "./week.js";

// Any number of the classes' own rooms beats an empty one, and any number of those beats turning
// a lesson out of its room.
const ROOM_COSTS = { own: 1, empty: 1000, taught: 1_000_000 };

function roomCosts(lessons, exam) {
  const taughtIds = lessons.busyDuring(exam.booking.slot).roomIds;
  const ownIds = lessons.ownRoomIds(exam);
  return (room) => {
    if (taughtIds.has(room.id)) return ROOM_COSTS.taught;
    return ownIds.has(room.id) ? ROOM_COSTS.own : ROOM_COSTS.empty;
  };
}

/** Uses up each kind of room before it turns to the next. */
function cheapestRooms(rooms, size, costOf) {
  const chosen = [];
  for (const cost of Object.values(ROOM_COSTS)) {
    const ofKind = rooms.filter((room) => costOf(room) === cost);
    const rest = fewestRooms(ofKind, size - seatsIn(chosen));
    if (rest) return withoutSpareRooms([...chosen, ...rest], size);
    chosen.push(...ofKind);
  }
  return null;
}

/** Keeps every exam's time, and moves it into its classes' own rooms where it can. */
export function preferOwnRooms(week, lessons) {
  const costsFor = new Map(bookedExams(week).map((exam) => [exam, roomCosts(lessons, exam)]));

  function tryChoosingAgain(exams) {
    const slots = new Map(exams.map((exam) => [exam, exam.booking.slot]));
    return tryRebooking(exams, {
      rebook(exam) {
        const slot = slots.get(exam);
        const free = freeDuring(week, slot);
        const rooms = cheapestRooms(free.rooms, exam.size, costsFor.get(exam));
        return staffedBooking(slot, rooms, free.supervisors) ?? leanBooking(exam, slot, free);
      },
      totalCost: () => sumBy(exams, (exam) => sumBy(exam.booking.rooms, costsFor.get(exam))),
    });
  }

  improveEach(week, (exam) => {
    const isOwn = (room) => costsFor.get(exam)(room) === ROOM_COSTS.own;
    const inItsRooms = heldDuring(week.exams, exam.booking.slot).filter(
      (other) => other !== exam && other.booking.rooms.some(isOwn),
    );
    return tryChoosingAgain([exam, ...inItsRooms]) || tryChoosingAgain([exam]);
  });
}
