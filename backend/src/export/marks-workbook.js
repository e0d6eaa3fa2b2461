import { answerTo, earnedOn, isTotalOnly, totalPoints } from "@chalkbell/shared/scoring.js";
import { foldForSearch } from "@chalkbell/shared/text.js";
import { uniqBy } from "es-toolkit";
import writeExcelFile from "write-excel-file/node";
import { reportWords } from "../print/reports/words.js";
import { byStudentNumber } from "../services/reports/figures.js";

// Excel allows 31 characters, and some are kept for telling two sheets apart.
const MAX_SHEET_NAME = 24;

// The text format keeps "007" and "=Ali" as they are, even after the cell is edited.
const text = (value) => ({ value, type: String, format: "@" });
const bold = (cell) => ({ ...cell, fontWeight: "bold" });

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
  return [text(number), text(fullName), ...marks, score, noteOn(student, words)];
}

function classSheet({ title, className, date, paper, results, missing }, words) {
  const { questions } = paper;
  const markHeading = (label, worth) => ({ ...text(`${label} (${worth})`), align: "right" });
  const headings = [
    text(words.number),
    text(words.fullName),
    ...questions.map(({ no, voided, points }) =>
      markHeading(words.questionNo(no), voided ? words.voided : words.figure(points)),
    ),
    markHeading(words.total, words.figure(totalPoints(questions))),
    text(words.note),
  ];
  const students = [...results, ...missing].sort(byStudentNumber);
  return {
    data: [
      [bold(text([title, className, words.date(date)].filter(Boolean).join(" · ")))],
      headings.map(bold),
      ...students.map((student) => studentRow(student, questions, words)),
    ],
    columns: [10, 30, ...questions.map(() => 10), 14, 36].map((width) => ({ width })),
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
  return writeExcelFile(sheets).toBuffer();
}
