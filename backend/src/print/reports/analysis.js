import { CHOICES, isWritten } from "@chalkbell/shared/scoring.js";
import { keyBy, partition } from "es-toolkit";
import { flowedSheets, strip } from "../flow.js";
import { html } from "../html.js";
import { paperDocument, shrunkToFit } from "../paper.js";
import {
  CHART_STYLE,
  histogram,
  HISTOGRAM_MM,
  outcomeRow,
  outcomeRowMm,
  successBar,
} from "./charts.js";
import { reportWords } from "./words.js";

const HEADING_MM = 9;
const QUESTION_ROW_MM = 4.5;

const STYLE = html`${CHART_STYLE}<style>
    .section {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      height: ${HEADING_MM}mm;
      padding-top: 3mm;
      font-size: 8pt;
    }
    .section h2 {
      margin: 0;
      font-size: 11pt;
    }
    .summary th {
      padding: 0;
      font-size: 8pt;
      font-weight: normal;
      text-align: center;
    }
    .summary td {
      font-size: 13pt;
      font-weight: bold;
      text-align: center;
    }
    .question {
      display: grid;
      grid-template-columns: 14mm 24mm 15mm 11mm 30mm 12mm 24mm repeat(5, 7mm) 10mm 11mm;
      align-items: center;
      height: ${QUESTION_ROW_MM}mm;
      border-bottom: 0.1mm solid #000;
      font-size: 8pt;
      text-align: center;
    }
    .signatures {
      display: flex;
      gap: 10mm;
      padding-top: 15mm;
      text-align: center;
    }
    .signatures div {
      flex: 1;
      border-top: 0.2mm solid #000;
    }
  </style>`;

const sectionTitle = (title, note) =>
  html`<div class="section">
    <h2>${title}</h2>
    ${note}
  </div>`;

function summary(sitting, words) {
  const [awaiting, absent] = partition(sitting.missing, (student) => student.awaiting);
  const figures = [
    [words.marked, sitting.resultCount],
    [words.absent, absent.length],
    [words.awaiting, awaiting.length],
    ...["outOf", "average", "median", "lowest", "highest"].map((name) => [
      words[name],
      sitting[name],
    ]),
  ];
  return html`<table class="summary">
    <tr>
      ${figures.map(([label]) => html`<th>${label}</th>`)}
    </tr>
    <tr>
      ${figures.map(([, value]) => html`<td>${shrunkToFit(words.figure(value), { points: 13, widthMm: 20 })}</td>`)}
    </tr>
  </table>`;
}

const questionRow = (cells) =>
  html`<div class="question">
    ${cells.map((cell) => html`<span class="one-line">${cell}</span>`)}
  </div>`;

function keyOf(question, words) {
  if (question.voided) return words.voided;
  if (isWritten(question)) return words.written;
  return question.correct && [question.correct, ...question.alsoCorrect].join(" ");
}

function questionSection({ questions, outcomes, answeredCount }, { words, threshold }) {
  const outcomeOf = keyBy(outcomes, (outcome) => outcome.outcomeId);
  const labels = [
    words.question,
    words.outcome,
    words.key,
    words.points,
    words.success,
    "",
    words.discrimination,
    ...CHOICES,
    words.blank,
    words.double,
  ];
  const cellsOf = (question) => [
    question.no,
    outcomeOf[question.outcomeId]?.code,
    keyOf(question, words),
    words.figure(question.points),
    successBar(question, threshold),
    words.percent(question.success),
    words.figure(question.discrimination),
    ...Object.values(question.picks ?? {}),
  ];
  return {
    heading: strip(
      HEADING_MM + QUESTION_ROW_MM,
      html`${sectionTitle(words.byQuestion)}<b>${questionRow(labels)}</b>`,
    ),
    strips:
      answeredCount > 0
        ? questions.map((question) => strip(QUESTION_ROW_MM, questionRow(cellsOf(question))))
        : [],
  };
}

const signatures = (words) =>
  html`<div class="signatures">
    ${words.signatories.map((role) => html`<div><b>${role}</b><br /><small>${words.signHere}</small></div>`)}
  </div>`;

function sections(sitting, page) {
  const { words, threshold } = page;
  const heading = (title, note) => strip(HEADING_MM, sectionTitle(title, note));
  return [
    { strips: [strip(11, summary(sitting, words))] },
    {
      heading: heading(words.spread),
      strips: [strip(HISTOGRAM_MM, histogram(sitting.bands, words))],
    },
    {
      heading: heading(words.byOutcome, words.thresholdAt(words.percent(threshold))),
      strips: sitting.outcomes.map((outcome) =>
        strip(outcomeRowMm(outcome), outcomeRow(outcome, words.gap, page)),
      ),
    },
    questionSection(sitting, page),
    {
      heading: heading(words.checkKey),
      strips: sitting.questions
        .filter(({ doubt }) => doubt)
        .map(({ no, doubt }) => strip(5, words.doubt(no, doubt))),
    },
    { strips: [strip(25, signatures(words))] },
  ];
}

/** An analysis for each class, starting on a sheet of its own. */
export function analysisDocument({ name, language, gapThreshold }, sittings) {
  const words = reportWords(language);
  const sheets = sittings.map((sitting) =>
    flowedSheets(
      {
        school: name,
        title: sitting.title,
        place: sitting.className,
        subtitle: [words.analysis, sitting.paper.name].filter(Boolean).join(" · "),
        when: words.date(sitting.date),
      },
      sections(sitting, { words, threshold: gapThreshold }),
    ),
  );
  return paperDocument({ language, title: words.analysis, style: STYLE, sheets });
}
