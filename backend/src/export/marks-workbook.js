import { answerTo, earnedOn, isTotalOnly, totalPoints } from "@chalkbell/shared/scoring.js";
import { compareNames, foldForSearch } from "@chalkbell/shared/text.js";
import { uniqBy } from "es-toolkit";
import writeExcelFile from "write-excel-file/node";
import { reportWords } from "../print/reports/words.js";

// Excel allows 31 characters, and some are kept for telling two sheets apart.
const MAX_SHEET_NAME = 24;

// Widths are counted in digits, and class lists often come in capitals, which are wider.
const CAPITAL_WIDTH = 1.2;

// Without a named font, LibreOffice sets bold cells in another typeface.
const FONT = { fontFamily: "Arial", fontSize: 9 };

// The text format keeps "007" and "=Ali" as they are, even after the cell is edited.
const text = (value) => ({ value, type: String, format: "@" });
const bold = (cell) => ({ ...cell, fontWeight: "bold" });
const centred = (cell) => ({ ...cell, align: "center" });
const boxed = (cell) => ({ ...cell, borderStyle: "thin", alignVertical: "center" });
const heading = (cell) => ({ ...bold(boxed(cell)), wrap: true, height: 28 });

const widthFor = (texts) => Math.max(9, ...texts.map(({ length }) => length + 1));

/** Excel refuses a "/" in a sheet's name, and two names that differ only in case. */
function sheetNames(sittings) {
  const names = sittings.map(({ className }) =>
    className.slice(0, MAX_SHEET_NAME).replace(/[^\p{L}\p{N} .]/gu, "-"),
  );
  const areDistinct = uniqBy(names, foldForSearch).length === names.length;
  return areDistinct ? names : names.map((name, index) => `${name} (${index + 1})`);
}

function noteOn(student, words) {
  if (!student.answers) return student.awaiting ? words.awaiting : words.absent;
  if (!isTotalOnly(student)) return null;
  return student.needsReview ? words.needsReview : words.totalOnly;
}

/** `student` is a result, or an entry for a student who has none. */
function studentRow(student, questions, words) {
  const { number, fullName, answers = [], score = null } = student;
  const marks = questions.map((question) =>
    answers.length === 0 || question.voided
      ? null
      : earnedOn(question, answerTo(question, answers)),
  );
  return [
    text(number),
    text(fullName),
    ...marks.map((value) => centred({ value })),
    bold(centred({ value: score })),
    { value: noteOn(student, words) },
  ].map(boxed);
}

function classSheet({ title, className, date, paper, results, missing }, words) {
  const { questions } = paper;
  const markHeading = (label, worth) => centred(text(`${label} (${worth})`));
  const worthOf = ({ voided, points }) => (voided ? words.voided : words.figure(points));
  // Just wide enough for a heading on two lines, so that a sheet prints on few pages.
  const markWidths = questions.map((question) => Math.max(4.5, worthOf(question).length + 2.5));
  const headings = [
    text(words.number),
    text(words.fullName),
    ...questions.map((question) => markHeading(words.questionNo(question.no), worthOf(question))),
    markHeading(words.total, words.figure(totalPoints(questions))),
    text(words.note),
  ];
  const students = [...results, ...missing].sort((a, b) => compareNames(a.number, b.number));
  const numbers = students.map((student) => student.number);
  const names = students.map((student) => student.fullName);
  const notes = students.map((student) => noteOn(student, words) ?? "");
  return {
    data: [
      [bold(text([title, className, words.date(date)].filter(Boolean).join(" · ")))],
      headings.map(heading),
      ...students.map((student) => studentRow(student, questions, words)),
    ],
    columns: [
      widthFor(numbers),
      widthFor(names) * CAPITAL_WIDTH,
      ...markWidths,
      8,
      widthFor(notes),
    ].map((width) => ({ width })),
    orientation: "landscape",
    stickyRowsCount: 2,
    stickyColumnsCount: 2,
  };
}

/** An .xlsx file with a sheet of marks for each class. */
export function marksWorkbook({ language }, sittings) {
  const words = reportWords(language);
  const names = sheetNames(sittings);
  const sheets = sittings.map((sitting, index) => ({
    sheet: names[index],
    ...classSheet(sitting, words),
  }));
  return writeExcelFile(sheets, FONT).toBuffer();
}
