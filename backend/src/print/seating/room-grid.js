import { seatKey } from "@chalkbell/shared/rooms.js";
import { chunk, keyBy, minBy, range } from "es-toolkit";
import { html } from "../html.js";
import { fittedPoints, MM_PER_POINT } from "../text-width.js";
import { NAME_LINE_HEIGHT } from "./style.js";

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
const NAME_POINTS = { roomy: 10, usual: 8 };
// A seat's gap, edges and line of small print.
const ABOVE_AND_BELOW_NAME_MM = 4.9;
// The rest is lost where lines break between words.
const USED_OF_A_LINE = 0.7;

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

/** Shrinks a name if that saves breaking a word or losing a line, and cuts off what is still over. */
function nameStyle(name, { heightMm, ...line }) {
  const linesAt = (points) =>
    Math.floor((heightMm - ABOVE_AND_BELOW_NAME_MM) / (points * MM_PER_POINT * NAME_LINE_HEIGHT));
  const points = Math.min(
    ...name.split(" ").map((word) => fittedPoints(word, line)),
    fittedPoints(name, { ...line, widthMm: USED_OF_A_LINE * line.widthMm * linesAt(line.points) }),
  );
  return `font-size: ${points}pt; -webkit-line-clamp: ${linesAt(points)}`;
}

const takenSeat = (student, lettering) =>
  html`<div class="seat">
    <small>
      <span>${student.seat}</span>
      <span class="one-line">${student.number} · ${student.className}</span>
    </small>
    <b style="${nameStyle(student.fullName, lettering)}"> ${student.fullName} </b>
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
    const heightMm = Math.min(MAX_SEAT_HEIGHT_MM, GRID_HEIGHT_MM / rows.length);
    const lettering = {
      heightMm,
      points: isRoomy ? NAME_POINTS.roomy : NAME_POINTS.usual,
      widthMm: GRID_WIDTH_MM / cols.length - SEAT_EDGES_MM,
    };
    return html`<div class="board">${rows[0] === 1 ? words.board : words.towardsBoard}</div>
      <div class="grid" style="--cols: ${cols.length}; --height: ${heightMm.toFixed(2)}mm">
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
