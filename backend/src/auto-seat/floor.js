import { usableSeats } from "@chalkbell/shared/seating.js";
import { groupBy, partition } from "es-toolkit";

function roomDesks(room, keptSeats) {
  const usable = usableSeats(room);
  const grid = Array.from({ length: room.rows + 2 }, () => []);
  const desks = usable.map(({ row, col }) => ({
    room,
    row,
    col,
    rowsBack: row - usable[0].row,
    neighbours: [],
    student: null,
  }));

  for (const desk of desks) grid[desk.row][desk.col] = desk;
  for (const desk of desks) {
    const { row, col } = desk;
    const around = [grid[row - 1][col], grid[row][col - 1], grid[row][col + 1], grid[row + 1][col]];
    desk.neighbours = around.filter(Boolean);
  }
  for (const { row, col, student } of keptSeats) grid[row][col].student = student;
  return desks;
}

/**
 * The desks that Auto-seat may fill, each linked to its neighbours. A kept seat is among those
 * neighbours but not in the list, so its student is reckoned with and never moved.
 */
export function freeDesks(rooms, keptSeats) {
  const keptByRoom = groupBy(keptSeats, (seat) => seat.roomId);
  return rooms
    .flatMap((room) => roomDesks(room, keptByRoom[room.id] ?? []))
    .filter((desk) => !desk.student);
}

/**
 * Colours the desks like a chessboard, where no two of one colour are neighbours. Gives the two
 * colours of each block: a room, or a part of one that blocked or kept seats cut off.
 */
export function chequeredBlocks(desks) {
  const unvisited = new Set(desks);
  const blocks = [];
  for (const start of unvisited) {
    unvisited.delete(start);
    const block = [start];
    for (const desk of block) {
      for (const neighbour of desk.neighbours) {
        if (unvisited.delete(neighbour)) block.push(neighbour);
      }
    }
    blocks.push(partition(block, ({ row, col }) => (row + col) % 2 === 0));
  }
  return blocks;
}
