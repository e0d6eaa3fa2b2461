import { randomUUID } from "node:crypto";
import { seatKey } from "@chalkbell/shared/rooms.js";
import { usableSeats } from "@chalkbell/shared/seating.js";
import { chunk, range } from "es-toolkit";

export const plainRooms = (count, rows, cols) =>
  range(count).map(() => ({ id: randomUUID(), rows, cols, blockedSeats: [] }));

/** Rooms from 2x2 to 9x9, with about a tenth of their seats blocked. */
export const oddRooms = (count, random) =>
  range(count).map(() => {
    const [room] = plainRooms(1, 2 + random.below(8), 2 + random.below(8));
    const blocked = usableSeats(room).filter(() => random.below(10) === 0);
    return { ...room, blockedSeats: blocked.map(seatKey) };
  });

/** The sizes of the classes that `total` students make, at `size` to a class. */
export const classSizes = (total, size) => chunk(range(total), size).map(({ length }) => length);

/** Students of one paper, in classes of these sizes. */
export function onePaper(sizes) {
  const paperId = randomUUID();
  return sizes.flatMap((size) => {
    const classId = randomUUID();
    return range(size).map(() => ({ id: randomUUID(), classId, paperId, needsFrontSeat: false }));
  });
}
