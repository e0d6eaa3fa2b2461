import { compareNames } from "@chalkbell/shared/text.js";
import { chunk, groupBy, sortBy, sum } from "es-toolkit";
import { html } from "../html.js";
import { shrunkToFit } from "../paper.js";
import { textWidthMm } from "../text-width.js";

// Each function here gives the content of as many pages as its list needs.

const ROWS_PER_PAGE = 40;
const ROWS_ABOVE_SIGN_OFF = 36;
const TABLE_WIDTH_MM = 186;
const CELL_PADDING_MM = 3;
const TEXT_POINTS = 10;

function cell(value = "", width) {
  const isLong = textWidthMm(String(value), TEXT_POINTS) > width - CELL_PADDING_MM;
  return isLong ? html`<td><div class="two-lines">${value}</div></td>` : html`<td>${value}</td>`;
}

/** `shares` maps each column's field, which also names its heading, to its share of the width. */
function tables(rows, shares, words, rowsPerPage = ROWS_PER_PAGE) {
  const whole = sum(Object.values(shares));
  const columns = Object.entries(shares).map(([field, share]) => ({
    field,
    width: Math.floor((TABLE_WIDTH_MM * share) / whole),
  }));
  const heading = ({ field, width }) => html`<th style="width: ${width}mm">${words[field]}</th>`;
  const line = (cells) =>
    html`<tr>
      ${cells}
    </tr>`;

  return chunk(rows, rowsPerPage).map(
    (onPage) =>
      html`<table>
        ${line(columns.map(heading))}
        ${onPage.map((row) => line(columns.map(({ field, width }) => cell(row[field], width))))}
      </table>`,
  );
}

export const doorList = (room, words) =>
  tables(room.students, { fullName: 9, className: 3, number: 3, seat: 2 }, words);

export const unseatedList = (students, words) =>
  tables(students, { fullName: 9, className: 3, number: 3 }, words);

export const classNotice = (students, words) =>
  tables(
    students.map((student) => ({ ...student, room: student.room ?? words.noSeat })),
    { fullName: 9, number: 2.5, room: 5, seat: 2 },
    words,
  );

export function signatureList(room, { words, hasSeveralPapers }) {
  const paper = hasSeveralPapers && { paper: 2.5 };
  const shares = { seat: 1.6, number: 1.8, fullName: 7, className: 1.8, ...paper, signature: 4 };
  const inSeatOrder = sortBy(room.students, ["row", "col"]);
  const supervisors = shrunkToFit(room.supervisorNames.join(", "), {
    points: TEXT_POINTS,
    widthMm: 130,
  });
  const signOff = html`<footer class="sign-off">
    <div>${words.present}</div>
    <div>${words.absent}</div>
    <div>${words.supervisor}<b class="two-lines">${supervisors}</b></div>
    <div>${words.signature}</div>
  </footer>`;
  return tables(inSeatOrder, shares, words, ROWS_ABOVE_SIGN_OFF).map((table) => [table, signOff]);
}

export function paperCounts({ rooms, students, words, hasSeveralPapers }) {
  const countsIn = (room) =>
    Object.values(groupBy(room.students, (student) => hasSeveralPapers && student.paperId))
      .map((sitters) => ({ room: room.name, paper: sitters[0].paper, copies: sitters.length }))
      .sort((a, b) => compareNames(a.paper, b.paper));

  const allRooms = { name: words.allRooms, students };
  const shares = { room: 4, ...(hasSeveralPapers && { paper: 4 }), copies: 1 };
  return tables([allRooms, ...rooms].flatMap(countsIn), shares, words);
}
