import { isWritten } from "@chalkbell/shared/scoring.js";
import { chunk, sortBy, sumBy } from "es-toolkit";
import { html } from "../html.js";
import { paperDocument, sheet, shrunkToFit } from "../paper.js";
import { CHART_STYLE, outcomeRow, outcomeRowMm } from "./charts.js";
import { reportWords } from "./words.js";

const SHEET_HEIGHT_MM = 272;
const FRAME_MM = 19;
const HEADER_MM = 145;
const QUESTION_TABLE_MM = 17;
const QUESTIONS_PER_TABLE = 20;
// With the most questions too, a slip of this many fills a sheet.
const MAX_OUTCOMES = 18;

const STYLE = html`${CHART_STYLE}<style>
    .slip {
      padding-top: 3mm;
      border-bottom: 0.2mm dashed #000;
    }
    .slip header {
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      column-gap: 6mm;
      height: 12mm;
      align-content: start;
      font-size: 9pt;
    }
    .slip header b {
      font-size: 12pt;
    }
    .answers {
      height: ${QUESTION_TABLE_MM}mm;
    }
    .answers table {
      width: auto;
      font-size: 7pt;
      line-height: 3.5mm;
      white-space: nowrap;
    }
    .answers th {
      width: 12mm;
      padding: 0 0.8mm;
    }
    .answers td {
      width: 8.5mm;
      padding: 0;
      text-align: center;
    }
  </style>`;

function keyCell(question, words) {
  if (isWritten(question)) return `/${words.figure(question.points)}`;
  return question.correct && [question.correct, ...question.alsoCorrect].join("");
}

function answerTable(questions, words) {
  const row = (label, cellOf) =>
    html`<tr>
      <th>${label}</th>
      ${questions.map((question) => html`<td>${cellOf(question)}</td>`)}
    </tr>`;
  const [first] = questions;
  return html`<div class="answers">
    <table>
      ${row(words.question, ({ no }) => html`<b>${no}</b>`)}
      ${"answer" in first && row(words.yourAnswer, (question) => !isWritten(question) && question.answer)}
      ${"correct" in first && row(words.key, (question) => keyCell(question, words))}
      ${row(words.points, ({ voided, earned }) => (voided ? words.voided : words.figure(earned)))}
    </table>
  </div>`;
}

const weakestOutcomes = ({ outcomes }) => sortBy(outcomes, ["success"]).slice(0, MAX_OUTCOMES);

const heightOf = (slip) =>
  FRAME_MM +
  Math.ceil(slip.questions.length / QUESTIONS_PER_TABLE) * QUESTION_TABLE_MM +
  sumBy(weakestOutcomes(slip), outcomeRowMm);

function slipMarkup(slip, page) {
  const { words, school, heightMm } = page;
  const student = `${slip.className} · ${slip.number} · ${slip.fullName}`;
  const exam = `${slip.title} · ${school}`;
  return html`<article class="slip" style="height: ${heightMm}mm">
    <header>
      <b class="one-line">${shrunkToFit(student, { points: 12, widthMm: HEADER_MM })}</b>
      <b class="figure">${words.figure(slip.score)} / ${words.figure(slip.outOf)}</b>
      <span class="one-line">${shrunkToFit(exam, { points: 9, widthMm: HEADER_MM })}</span>
      <span class="figure">${words.date(slip.date)}</span>
    </header>
    ${chunk(slip.questions, QUESTIONS_PER_TABLE).map((questions) => answerTable(questions, words))}
    ${weakestOutcomes(slip).map((outcome) => outcomeRow(outcome, words.revise, page))}
  </article>`;
}

/** One slip for each student, all of one height, so that a stack of sheets can be cut at once. */
export function slipsDocument({ name, language, gapThreshold }, slips) {
  const words = reportWords(language);
  const perSheet = Math.floor(SHEET_HEIGHT_MM / Math.max(...slips.map(heightOf)));
  const page = {
    words,
    school: name,
    threshold: gapThreshold,
    heightMm: SHEET_HEIGHT_MM / perSheet,
  };
  const sheets = chunk(slips, perSheet).map((some) =>
    sheet(some.map((slip) => slipMarkup(slip, page))),
  );
  return paperDocument({ language, title: words.slips, style: STYLE, sheets });
}
