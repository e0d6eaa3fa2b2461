import { Refusal } from "@chalkbell/shared/errors/index.js";
import { seatKey } from "@chalkbell/shared/rooms.js";
import {
  indexById,
  isOverCapacity,
  placeKey,
  totalCapacity,
  usableIn,
} from "@chalkbell/shared/seating.js";
import { labelOf } from "../references.js";

export function refuseOverCapacity(plan) {
  if (!isOverCapacity(plan)) return;
  throw new Refusal("over_capacity", {
    enrolled: plan.students.length,
    capacity: totalCapacity(plan.rooms),
  });
}

/** Names the first of `ids` that `members` lacks. One that is not the school's is not found. */
async function refuseOutsiders(queries, ids, members, code) {
  const outsiderId = ids.find((id) => !members.has(id));
  if (outsiderId) throw new Refusal(code, { name: labelOf(await queries.getById(outsiderId)) });
}

/** Refuses a plan unless each seat is a usable one of its rooms, held by one of its students alone. */
export async function checkSeats({ store }, plan) {
  const rooms = indexById(plan.rooms);
  const students = indexById(plan.students);
  const roomIds = plan.seats.map((seat) => seat.roomId);
  const studentIds = plan.seats.map((seat) => seat.studentId);
  await refuseOutsiders(store.rooms, roomIds, rooms, "room_outside_session");
  await refuseOutsiders(store.students, studentIds, students, "student_outside_session");

  const isUsable = usableIn(plan.rooms);
  const describe = (seat) => ({ room: rooms.get(seat.roomId).name, seat: seatKey(seat) });
  const takenPlaces = new Set();
  const seatedIds = new Set();
  for (const seat of plan.seats) {
    if (!isUsable(seat)) throw new Refusal("seat_unusable", describe(seat));
    if (takenPlaces.has(placeKey(seat))) throw new Refusal("seat_taken_twice", describe(seat));
    if (seatedIds.has(seat.studentId)) {
      throw new Refusal("student_seated_twice", { name: students.get(seat.studentId).fullName });
    }
    takenPlaces.add(placeKey(seat));
    seatedIds.add(seat.studentId);
  }
}
