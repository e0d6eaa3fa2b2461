import { seatKey } from "@chalkbell/shared/rooms.js";
import { chunk, clamp, keyBy, minBy, range } from "es-toolkit";
import { html } from "../html.js";
import { textWidthMm } from "../text-width.js";

// The most seats that fit a page with full names in 8 point: narrow, tall seats or wide, low ones.
const PAGE_SHAPES = [
  { rows: 10, cols: 8 },
  { rows: 15, cols: 6 },
];
const ROOMY_SHAPE = { rows: 8, cols: 6 };
const GRID_WIDTH_MM = 186;
const GRID_HEIGHT_MM = 222;
const MAX_SEAT_HEIGHT_MM = 30;
const SEAT_EDGES_MM = 2.5;
const NAME_POINTS = { roomy: 10, usual: 8, least: 7 };

const evenRuns = (count, longest) =>
  chunk(range(1, count + 1), Math.ceil(count / Math.ceil(count / longest)));

/** A large room is printed in parts, a page each, since shrinking it would make it unreadable. */
function partsOf(room) {
  const cutInto = (shape) =>
    evenRuns(room.rows, shape.rows).flatMap((rows) =>
      evenRuns(room.cols, shape.cols).map((cols) => ({ rows, cols })),
    );
  return minBy(PAGE_SHAPES.map(cutInto), (parts) => parts.length);
}

const span = (numbers) => `${numbers[0]}–${numbers.at(-1)}`;

const locator = (room, { rows, cols }, words) =>
  html`<b>${words.partOfRoom(span(rows), span(cols))}</b>
    <svg viewBox="0.5 0.5 ${room.cols + 1} ${room.rows + 1}">
      <rect x="1" y="1" width="${room.cols}" height="${room.rows}" class="outline" />
      <rect x="${cols[0]}" y="${rows[0]}" width="${cols.length}" height="${rows.length}" />
    </svg>`;

const blockedSeat = (words) =>
  html`<svg class="seat" viewBox="0 0 1 1" preserveAspectRatio="none" aria-label="${words.blocked}">
    <path d="M0 0L1 1M1 0L0 1" class="outline" />
  </svg>`;

const emptySeat = (seat) => html`<div class="seat empty"><small>${seat}</small></div>`;

/** Shrinks a name a little, if that saves breaking one of its words. */
function fittedPoints(name, points, widthMm) {
  const widest = Math.max(...name.split(" ").map((word) => textWidthMm(word, points)));
  return clamp((points * widthMm) / widest, NAME_POINTS.least, points).toFixed(1);
}

const takenSeat = (student, { points, widthMm }) =>
  html`<div class="seat">
    <small>
      <span>${student.seat}</span>
      <span class="one-line">${student.number} · ${student.className}</span>
    </small>
    <b style="font-size: ${fittedPoints(student.fullName, points, widthMm)}pt">
      ${student.fullName}
    </b>
  </div>`;

/** The room as its students see it, with the board at the top: the content of each page. */
export function roomGrid(room, words) {
  const sitters = keyBy(room.students, (student) => student.seat);
  const blocked = new Set(room.blockedSeats);
  const parts = partsOf(room);

  function drawSeat(seat, lettering) {
    if (blocked.has(seat)) return blockedSeat(words);
    return sitters[seat] ? takenSeat(sitters[seat], lettering) : emptySeat(seat);
  }

  return parts.map(({ rows, cols }) => {
    const isRoomy = rows.length <= ROOMY_SHAPE.rows && cols.length <= ROOMY_SHAPE.cols;
    const lettering = {
      points: isRoomy ? NAME_POINTS.roomy : NAME_POINTS.usual,
      widthMm: GRID_WIDTH_MM / cols.length - SEAT_EDGES_MM,
    };
    const height = Math.min(MAX_SEAT_HEIGHT_MM, GRID_HEIGHT_MM / rows.length);
    return html`<div class="board">${rows[0] === 1 ? words.board : words.towardsBoard}</div>
      <div class="grid" style="--cols: ${cols.length}; --height: ${height.toFixed(2)}mm">
        ${rows.flatMap((row) => cols.map((col) => drawSeat(seatKey({ row, col }), lettering)))}
      </div>
      <footer class="legend">
        <span
          >${words.seatsUsed(room.students.length, room.capacity)}<br />${words.seatLegend}</span
        >
        ${parts.length > 1 && locator(room, { rows, cols }, words)}
      </footer>`;
  });
}
