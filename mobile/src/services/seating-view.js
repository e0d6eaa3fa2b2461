import { seatKey } from "@chalkbell/shared/rooms.js";
import {
  countPairs,
  indexById,
  studentsTooFarBack,
  unseatedStudents,
} from "@chalkbell/shared/seating.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { groupBy, uniqBy } from "es-toolkit";

// Amber, green and red are left out, since they mean something.
const CLASS_KINDS = ["brand", "devices", "plans", "messages", "admin", "reports"];

export const seatOf = ({ seats }, studentId) => seats.find((seat) => seat.studentId === studentId);

const classesOf = (students) =>
  uniqBy(students, (student) => student.classId)
    .map(({ classId, className }) => ({ id: classId, name: className }))
    .sort((a, b) => compareNames(a.name, b.name));

/** By class id, the kind whose colours its seats have. */
export const kindsByClass = (students) =>
  new Map(
    classesOf(students).map(({ id }, index) => [id, CLASS_KINDS[index % CLASS_KINDS.length]]),
  );

/** Gives a function from a `{ row, col }` of this room to its `{ student, pinned }`, if it is taken. */
export function sittersIn({ students, seats }, roomId) {
  const studentsById = indexById(students);
  const sitters = new Map(
    seats
      .filter((seat) => seat.roomId === roomId)
      .map((seat) => [
        seatKey(seat),
        { student: studentsById.get(seat.studentId), pinned: seat.pinned },
      ]),
  );
  return (seat) => sitters.get(seatKey(seat));
}

export function hasClassmateBeside(sitterAt, { row, col }) {
  const { classId } = sitterAt({ row, col }).student;
  return [
    { row: row - 1, col },
    { row: row + 1, col },
    { row, col: col - 1 },
    { row, col: col + 1 },
  ].some((seat) => sitterAt(seat)?.student.classId === classId);
}

/** The rooms in which a swap could part classmates, or bring forward someone who needs it. */
export function roomsToCheck({ rooms, students, seats }) {
  const studentsById = indexById(students);
  const seatsByRoom = groupBy(seats, (seat) => seat.roomId);
  const hasOtherClasses = classesOf(students).length > 1;

  return rooms.filter((room) => {
    const taken = seatsByRoom[room.id] ?? [];
    const sitting = taken.map((seat) => studentsById.get(seat.studentId));
    const part = { rooms: [room], students: sitting, seats: taken };
    return (
      (hasOtherClasses && countPairs(part).sameClass > 0) || studentsTooFarBack(part).length > 0
    );
  });
}

/**
 * The parts that a register is taken in, as `{ id, name, students, room }`: each room that has
 * anyone in it, then by class, with no `room`, those who have no seat.
 */
export function registerGroups(plan) {
  const roomIds = new Map(plan.seats.map((seat) => [seat.studentId, seat.roomId]));
  const members = groupBy(plan.students, ({ id, classId }) => roomIds.get(id) ?? classId);
  const rooms = plan.rooms.map((room) => ({ id: room.id, name: room.name, room }));
  return [...rooms, ...classesOf(unseatedStudents(plan))]
    .filter(({ id }) => members[id])
    .map((group) => ({ ...group, students: members[group.id] }));
}
