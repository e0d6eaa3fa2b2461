import { clamp, range } from "es-toolkit";

export const RULER_SIZE = 20;

const SEAT_GAP = 4;
const SMALLEST_TARGET = 44;
const MOST_ROWS_SHOWN_WHOLE = 9;
const SEATS_AHEAD = 2;

/** One direction of a room: `count` seats of `size`, which take `length`, of which `shown` is in view. */
function axisOf(count, size, space) {
  const step = size + SEAT_GAP;
  const length = count * step - SEAT_GAP;
  return { count, size, step, length, shown: Math.min(length, space) };
}

/**
 * A room's `x` and `y` axes in this much space. Seats narrow a little so that a classroom is shown
 * whole. A larger room scrolls, and gets rulers to say which part is in view.
 */
export function measureRoom({ rows, cols }, space, seatSize) {
  const isDeep = rows > MOST_ROWS_SHOWN_WHOLE;
  const besideRuler = space.width - RULER_SIZE;
  const fitted = Math.floor(((isDeep ? besideRuler : space.width) + SEAT_GAP) / cols) - SEAT_GAP;
  const isWide = fitted < Math.max(SMALLEST_TARGET, seatSize * 0.75);
  return {
    hasRulers: isDeep || isWide,
    x: isWide
      ? axisOf(cols, seatSize, besideRuler)
      : axisOf(cols, Math.min(fitted, seatSize * 1.5), Infinity),
    y: axisOf(rows, seatSize, isDeep ? space.height : Infinity),
  };
}

/** The rows or columns in view once `passed` of them have scrolled by, and a few on either side. */
export function linesInView({ count, step, shown }, passed) {
  const showing = Math.ceil(shown / step) + 1;
  const first = clamp(passed + 1, 1, Math.max(1, count + 1 - showing));
  return range(
    Math.max(1, first - SEATS_AHEAD),
    Math.min(count + 1, first + showing + SEATS_AHEAD),
  );
}

/** How far to scroll to have this row or column in the middle. */
export const offsetToCentre = ({ step, length, shown }, line) =>
  clamp((line - 0.5) * step - shown / 2, 0, length - shown);

export function seatFrame({ x, y }, { row, col }) {
  "worklet";
  return { left: (col - 1) * x.step, top: (row - 1) * y.step, width: x.size, height: y.size };
}

/** The seat at a point on the room's floor, or null if the point is outside the part in view. */
export function seatAtPoint({ x, y }, scrolled, point) {
  "worklet";
  const left = point.x - scrolled.x;
  const top = point.y - scrolled.y;
  if (left < 0 || top < 0 || left > x.shown || top > y.shown) return null;
  return { row: Math.floor(point.y / y.step) + 1, col: Math.floor(point.x / x.step) + 1 };
}
