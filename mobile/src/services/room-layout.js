import { clamp, range } from "es-toolkit";

export const SEAT_GAP = 4;

const SMALLEST_TARGET = 44;
const SEATS_AHEAD = 2;

/**
 * The size of a room's seats, and the `stepX` and `stepY` from one to the next. Seats narrow a
 * little to fit `width`. Past that they keep `seatSize`, and the room `isWide`.
 */
export function measureRoom({ rows, cols }, width, seatSize) {
  const fitted = Math.floor((width + SEAT_GAP) / cols) - SEAT_GAP;
  const isWide = fitted < Math.max(SMALLEST_TARGET, seatSize * 0.75);
  const seatWidth = isWide ? seatSize : Math.min(fitted, seatSize * 1.5);
  return {
    rows,
    cols,
    isWide,
    seatWidth,
    seatHeight: seatSize,
    stepX: seatWidth + SEAT_GAP,
    stepY: seatSize + SEAT_GAP,
  };
}

export function seatFrame(layout, { row, col }) {
  "worklet";
  return {
    left: (col - 1) * layout.stepX,
    top: (row - 1) * layout.stepY,
    width: layout.seatWidth,
    height: layout.seatHeight,
  };
}

/** Of `count` rows or columns, those in view after `passed` have scrolled by, and a few more. */
export function linesInView({ count, passed, step, length }) {
  const showing = Math.ceil(length / step) + 1;
  const first = clamp(passed + 1, 1, count);
  return range(
    Math.max(1, first - SEATS_AHEAD),
    Math.min(count + 1, first + showing + SEATS_AHEAD),
  );
}
