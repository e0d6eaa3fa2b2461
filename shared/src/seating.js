import { countBy, groupBy, isEqual, range, sumBy } from "es-toolkit";
import { isInsideRoom, roomCapacity, seatKey } from "./rooms.js";

/*
 * A plan is `{ rooms, students, seats }`:
 *   rooms     [{ id, name, rows, cols, blockedSeats }]
 *   students  [{ id, fullName, classId, paperId, needsFrontSeat }]
 *   seats     [{ roomId, row, col, studentId, pinned }], the taken ones only
 */

export const placeKey = ({ roomId, row, col }) => `${roomId} ${row}-${col}`;

export const totalCapacity = (rooms) => sumBy(rooms, roomCapacity);

export const isOverCapacity = ({ rooms, students }) => students.length > totalCapacity(rooms);

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const layoutOf = ({ rows, cols, blockedSeats }) => [rows, cols, [...blockedSeats].sort()];

export const hasSameLayout = (room, other) => isEqual(layoutOf(room), layoutOf(other));

/** The room's seats that are not blocked, as `{ row, col }`, row by row from the board. */
export function usableSeats({ rows, cols, blockedSeats }) {
  const blocked = new Set(blockedSeats);
  return range(rows * cols)
    .map((index) => ({ row: Math.floor(index / cols) + 1, col: (index % cols) + 1 }))
    .filter((seat) => !blocked.has(seatKey(seat)));
}

/** Gives a test of whether a seat is inside one of these rooms and not blocked. */
export function usableIn(rooms) {
  const layouts = indexById(
    rooms.map((room) => ({ ...room, blocked: new Set(room.blockedSeats) })),
  );
  return (seat) => {
    const room = layouts.get(seat.roomId);
    const key = seatKey(seat);
    return room !== undefined && isInsideRoom(room, key) && !room.blocked.has(key);
  };
}

/**
 * Counts the pairs who sit side by side or one behind the other. Each count includes the one
 * before it, since classmates have the same paper.
 */
export function countPairs({ students, seats }) {
  const studentsById = indexById(students);
  const pairs = { sameClass: 0, samePaper: 0, all: 0 };

  for (const inRoom of Object.values(groupBy(seats, (seat) => seat.roomId))) {
    const grid = [];
    for (const { row, col, studentId } of inRoom) {
      grid[row] ??= [];
      grid[row][col] = studentsById.get(studentId);
    }
    for (const { row, col } of inRoom) {
      const student = grid[row][col];
      for (const neighbour of [grid[row][col + 1], grid[row + 1]?.[col]]) {
        if (!neighbour) continue;
        pairs.all += 1;
        if (neighbour.paperId === student.paperId) pairs.samePaper += 1;
        if (neighbour.classId === student.classId) pairs.sameClass += 1;
      }
    }
  }
  return pairs;
}

export function unseatedStudents({ students, seats }) {
  const seated = new Set(seats.map((seat) => seat.studentId));
  return students.filter((student) => !seated.has(student.id));
}

/** The students who need a front seat, and sit behind their room's first usable row. */
export function studentsTooFarBack({ rooms, students, seats }) {
  const needingFront = indexById(students.filter((student) => student.needsFrontSeat));
  const frontRows = new Map(rooms.map((room) => [room.id, usableSeats(room)[0]?.row]));
  return seats
    .filter((seat) => needingFront.has(seat.studentId) && seat.row > frontRows.get(seat.roomId))
    .map((seat) => needingFront.get(seat.studentId));
}

/** What is wrong with a plan as it stands, saved or not, as `{ reason, count }`, worst first. */
export function planShortfalls(plan) {
  return [
    { reason: "over_capacity", count: plan.students.length - totalCapacity(plan.rooms) },
    { reason: "unseated", count: unseatedStudents(plan).length },
    { reason: "too_far_back", count: studentsTooFarBack(plan).length },
  ].filter(({ count }) => count > 0);
}

/** Swaps whoever sits at two places, either of which may be empty. A pin goes with its student. */
export function swapPlaces(seats, first, second) {
  const destinations = new Map([
    [placeKey(first), second],
    [placeKey(second), first],
  ]);
  return seats.map((seat) => {
    const place = destinations.get(placeKey(seat));
    return place ? { ...seat, roomId: place.roomId, row: place.row, col: place.col } : seat;
  });
}

/** Whether these rooms differ from the `layouts` that a plan was saved with. */
export function roomsChangedSince(layouts, rooms) {
  const roomsById = indexById(rooms);
  const isUnchanged = (layout) =>
    roomsById.has(layout.roomId) && hasSameLayout(layout, roomsById.get(layout.roomId));
  return layouts.length !== rooms.length || !layouts.every(isUnchanged);
}

/**
 * Why a saved plan was marked as needing attention. `saved` is its stored `{ layouts, seats }`,
 * and `plan` is what still holds of them.
 */
export function attentionReasons(plan, saved) {
  const roomsById = indexById(plan.rooms);
  const keptLayouts = saved.layouts.filter((layout) => roomsById.has(layout.roomId));
  const leftCount = sumBy(keptLayouts, (layout) => layout.seatedCount) - saved.seats.length;

  const reasons = planShortfalls(plan);
  if (leftCount > 0) reasons.push({ reason: "students_left", count: leftCount });
  if (roomsChangedSince(saved.layouts, plan.rooms)) reasons.push({ reason: "rooms_changed" });
  return reasons.length > 0 ? reasons : [{ reason: "details_changed" }];
}

/** How far the register of these students has got. */
export const countAttendance = (students) => ({
  present: 0,
  absent: 0,
  unrecorded: 0,
  ...countBy(students, (student) => student.attendance ?? "unrecorded"),
});
