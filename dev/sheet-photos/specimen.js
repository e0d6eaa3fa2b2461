import { answerSheetsDocument } from "@chalkbell/backend/print/answer-sheets/document.js";
import {
  NEWEST_LAYOUT_VERSION,
  sheetLayout,
} from "@chalkbell/backend/print/answer-sheets/layout.js";

/** One printed sheet that needs no school, as `{ html, studentId, code, layout }`. */
export function specimenSheet({
  questionCount,
  code = "SPECIMEN23456789",
  kinds = Array(questionCount).fill("choice"),
}) {
  const layout = sheetLayout({ layoutVersion: NEWEST_LAYOUT_VERSION, kinds });
  const student = {
    studentId: "specimen",
    fullName: "Zeynep Aksoy",
    className: "11A",
    number: "412",
  };
  const html = answerSheetsDocument({
    language: "en",
    exam: {
      school: "Riverside High School",
      title: "Mathematics, term exam 2",
      when: "7 January 2027, 09:00",
    },
    pages: [{ code, layout, student, seat: { roomName: "A101", row: 2, col: 3 } }],
  });
  return { html, studentId: student.studentId, code, layout };
}
