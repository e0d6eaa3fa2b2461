import { seatKey } from "@chalkbell/shared/rooms.js";
import { memoize, round } from "es-toolkit";
import { html } from "../html.js";
import { paperDocument } from "../paper.js";
import { fittedPoints, MM_PER_POINT, wrapLines } from "../text-width.js";
import { PAGE } from "./layout.js";
import { codeSquare, cornerMarks, questionGrid } from "./shapes.js";
import { SHEET_WORDING } from "./wording.js";

const STYLE = html`<style>
  .sheet {
    padding: 0;
  }
  .sheet > svg {
    display: block;
  }
</style>`;

// Between the top left corner mark and the code.
const HEADING = { x: 28, width: 112 };
const MOST_LINES = 2;

/** Long text shrinks, then takes a second line, and is then cut off, so that it never runs into the code. */
function fittedText(text, { x, y, width, points, weight = "normal" }) {
  const size = round(MM_PER_POINT * fittedPoints(text, { points, widthMm: width - 2 }), 2);
  const lines = wrapLines(text, width / size);
  if (lines.length > MOST_LINES) lines[MOST_LINES - 1] = lines[MOST_LINES - 1].replace(/.$/u, "…");
  const lineAt = (line, index) =>
    html`<text y="${7 + index * size}" font-size="${size}" font-weight="${weight}">${line}</text>`;
  return html`<svg x="${x}" y="${y - 7}" width="${width}" height="11">
    ${lines.slice(0, MOST_LINES).map(lineAt)}
  </svg>`;
}

const fact = (name, value, box) => [
  fittedText(name, { ...box, y: 38.5, points: 7.5 }),
  fittedText(value, { ...box, y: 43.4, points: 12, weight: "bold" }),
];

const heading = ({ school, title, when }, { student, paperName, seat }, words) => [
  fittedText(school, { ...HEADING, y: 13, points: 9 }),
  fittedText(title, { ...HEADING, y: 18.5, points: 12.5, weight: "bold" }),
  fittedText(paperName ? `${when} · ${paperName}` : when, { ...HEADING, y: 23.3, points: 9 }),
  fittedText(student.fullName, { ...HEADING, y: 32.5, points: 18, weight: "bold" }),
  fact(words.className, student.className, { x: 28, width: 28 }),
  fact(words.number, student.number, { x: 58, width: 24 }),
  fact(words.room, seat?.roomName ?? "–", { x: 84, width: 39 }),
  fact(words.seat, seat ? seatKey(seat) : "–", { x: 125, width: 15 }),
];

/**
 * `exam` is `{ school, title, when }`, as text. A page is `{ code, layout, student }`, with a
 * `seat` once the student has one, and a `paperName` where the exam has several papers.
 */
export function answerSheetsDocument({ language, exam, pages }) {
  const words = SHEET_WORDING[language];
  const gridOf = memoize((layout) => questionGrid(layout, words));

  const sheets = pages.map(
    (page) =>
      html`<section class="sheet" data-student-id="${page.student.studentId}">
        <svg
          xmlns="http://www.w3.org/2000/svg"
          width="${PAGE.width}mm"
          height="${PAGE.height}mm"
          viewBox="0 0 ${PAGE.width} ${PAGE.height}"
          font-family="Helvetica, Roboto, Arial, sans-serif"
        >
          ${cornerMarks()} ${codeSquare(page.code)} ${heading(exam, page, words)}
          <path d="M14 50H196" stroke="#000" stroke-width="0.3" />
          <g font-size="3" text-anchor="middle">
            <text x="105" y="55">${words.howToMark}</text>
            <text x="105" y="282">${words.keepClear}</text>
          </g>
          ${gridOf(page.layout)}
        </svg>
      </section>`,
  );
  return paperDocument({ language, title: `${words.title} · ${exam.title}`, style: STYLE, sheets });
}
