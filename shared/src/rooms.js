export const MAX_ROOM_SIDE = 30;

export const seatKey = ({ row, col }) => `${row}-${col}`;

export const roomCapacity = ({ rows, cols, blockedSeats }) => rows * cols - blockedSeats.length;

export function isInsideRoom({ rows, cols }, key) {
  const [row, col] = key.split("-").map(Number);
  return row <= rows && col <= cols;
}
