import { indexById, placeKey, swapPlaces, usableIn } from "@chalkbell/shared/seating.js";
import { seatOf } from "./seating-view.js";

/** The saved plan with the editor's seats, less any whose student or seat has gone meanwhile. */
export function withDraftSeats(saved, seats) {
  const isUsable = usableIn(saved.rooms);
  const enrolled = indexById(saved.students);
  return {
    ...saved,
    seats: seats.filter((seat) => isUsable(seat) && enrolled.has(seat.studentId)),
  };
}

const describe = (seat) => `${placeKey(seat)} ${seat.studentId} ${seat.pinned}`;

export function hasSameSeats(plan, other) {
  const seats = new Set(plan.seats.map(describe));
  return (
    seats.size === other.seats.length && other.seats.every((seat) => seats.has(describe(seat)))
  );
}

/** The seats with this student at `place`. Whoever was there gets the student's old seat, if any. */
export function seatStudentAt(plan, studentId, place) {
  const oldSeat = seatOf(plan, studentId);
  if (oldSeat) return swapPlaces(plan.seats, oldSeat, place);
  const others = plan.seats.filter((seat) => placeKey(seat) !== placeKey(place));
  return [...others, { ...place, studentId, pinned: false }];
}

export const withPinSwitched = ({ seats }, studentId) =>
  seats.map((seat) => (seat.studentId === studentId ? { ...seat, pinned: !seat.pinned } : seat));
