import { minBy, range, sumBy } from "es-toolkit";

const RANDOM_TRIES = 8;

export const seatsIn = (rooms) => sumBy(rooms, (room) => room.capacity);

/**
 * Takes the largest rooms until one more is enough, and then the smallest that is.
 * `rooms` are largest first. Gives null if they cannot seat everyone.
 */
export function fewestRooms(rooms, size) {
  let unseated = size;
  for (let count = 0; count < rooms.length; count += 1) {
    if (rooms[count].capacity >= unseated) {
      return [...rooms.slice(0, count), rooms.findLast((room) => room.capacity >= unseated)];
    }
    unseated -= rooms[count].capacity;
  }
  return null;
}

/** Drops each room that the rest can do without, starting from the end of the list. */
export function withoutSpareRooms(rooms, size) {
  // An exam whose classes have no students yet still keeps a room.
  let spareSeats = seatsIn(rooms) - Math.max(size, 1);
  const kept = [];
  for (const room of rooms.toReversed()) {
    if (room.capacity <= spareSeats) spareSeats -= room.capacity;
    else kept.unshift(room);
  }
  return kept;
}

/** Of a few random sets that the free supervisors can cover, the one with the fewest spare seats. */
export function snugRooms(free, size, random) {
  const sets = range(RANDOM_TRIES).map(() => withoutSpareRooms(random.shuffled(free.rooms), size));
  const covered = sets.filter((rooms) => rooms.length <= free.supervisors.length);
  return minBy([...covered, fewestRooms(free.rooms, size)], seatsIn);
}
