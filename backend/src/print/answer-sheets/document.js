import { seatKey } from "@chalkbell/shared/rooms.js";
import { clamp, memoize, round } from "es-toolkit";
import { html } from "../html.js";
import { paperDocument } from "../paper.js";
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
const LETTER_WIDTH = 0.68;
const SMALLEST_TEXT = 2.2;

/** Long text shrinks, and is then cut off at `width`, so that it never runs into the code. */
function fittedText(text, { x, y, width, size, weight = "normal" }) {
  const fitted = round(clamp(width / (text.length * LETTER_WIDTH), SMALLEST_TEXT, size), 2);
  return html`<svg x="${x}" y="${y - 7}" width="${width}" height="10">
    <text y="7" font-size="${fitted}" font-weight="${weight}">${text}</text>
  </svg>`;
}

const fact = (name, value, box) => [
  fittedText(name, { ...box, y: 38.5, size: 2.7 }),
  fittedText(value, { ...box, y: 43.4, size: 4.2, weight: "bold" }),
];

const heading = ({ school, title, when }, { student, paperName, seat }, words) => [
  fittedText(school, { ...HEADING, y: 13, size: 3.2 }),
  fittedText(title, { ...HEADING, y: 18.5, size: 4.4, weight: "bold" }),
  fittedText(paperName ? `${when} · ${paperName}` : when, { ...HEADING, y: 23.3, size: 3.2 }),
  fittedText(student.fullName, { ...HEADING, y: 32.5, size: 6.4, weight: "bold" }),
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
