import { PAGE } from "@chalkbell/backend/print/answer-sheets/layout.js";
import { range } from "es-toolkit";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { openMemoryDatabase } from "../../memory-store/index.js";
import { photograph } from "../../sheet-photos/camera.js";
import { seededChance } from "../../sheet-photos/chance.js";
import { CAREFUL_PHOTO } from "../../sheet-photos/conditions.js";
import { okBody } from "../../support/api-client.js";
import { launchChromium, printToPdf } from "../../support/chromium.js";
import { startLocalBackend } from "../../support/local-backend.js";
import { markingBuilders } from "../../support/marking-builders.js";
import { openTestSchool } from "../../support/test-school.js";

let browser;
let backend;

beforeAll(async () => {
  browser = await launchChromium();
  backend = await startLocalBackend({ database: openMemoryDatabase() });
});

afterAll(() => Promise.all([browser.close(), backend.stop()]));

async function printedExam(correct) {
  const school = await openTestSchool(backend);
  const { id: classId, studentIds } = await school.addClass({ students: 3 });
  const { id, examId } = await school.addSession({ classIds: [classId] });
  await markingBuilders(school).addKey({ examId, correct });
  const { text: html } = await school.manager.get(`/sessions/${id}/print/answer-sheets`);
  const scan = (photo) =>
    okBody(school.manager.post(`/exams/${examId}/scans`).attach("photo", photo, "sheet.jpg"));
  return { ...school, examId, studentId: studentIds[1], html, scan };
}

/** The page as Chromium draws it for print, with these letters filled, photographed upside down. */
async function markAndPhotograph({ html, studentId }, marks) {
  const tab = await browser.newPage({ deviceScaleFactor: 1.5 });
  await tab.emulateMedia({ media: "print" });
  await tab.setContent(html);
  const marked = marks.flatMap((letters, index) =>
    Array.from(letters, (letter) => `[data-question="${index + 1}"][data-choice="${letter}"]`),
  );
  await tab.addStyleTag({ content: `${marked.join()} { fill: #444 }` });
  const picture = await tab.locator(`[data-student-id="${studentId}"]`).screenshot();
  await tab.close();

  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const page = { ...info, rgb: data, pixelsPerMm: info.width / PAGE.width };
  return photograph(page, { ...CAREFUL_PHOTO, turn: 170, tilt: 20, shadow: 0.4 }, seededChance(1));
}

test("acceptance check 4: seven correct answers and a double mark are saved as 70, with a *", async () => {
  const exam = await printedExam("ABCDEABCDE");
  const photo = await markAndPhotograph(exam, [..."ABCDEAB", "CD", "A", ""]);

  const { studentId, answers, uncertain } = await exam.scan(photo);
  const saved = await okBody(
    exam.manager.post("/results", { examId: exam.examId, studentId, answers, source: "scan" }),
  );

  expect(uncertain).toEqual([8]);
  expect(saved).toMatchObject({
    studentId: exam.studentId,
    score: 70,
    answers: [..."ABCDEAB*A", ""],
  });
});

test("all 120 answers are read from a page that Chromium drew, with at most 1% in doubt", async () => {
  const exam = await printedExam("A".repeat(120));
  const { pick } = seededChance(2);
  const marks = range(120).map(() => pick(["A", "B", "C", "D", "E", ""]));

  const reading = await exam.scan(await markAndPhotograph(exam, marks));

  expect(reading.answers).toEqual(marks);
  expect(reading.uncertain.length / marks.length).toBeLessThanOrEqual(0.01);
});

test("a sheet of 120 questions prints on one page", async () => {
  const { html } = await printedExam("A".repeat(120));

  const pdf = await printToPdf(browser, html);

  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(3);
});
