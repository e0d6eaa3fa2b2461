import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { clock, newSchool, okBody } from "../../support/backend.js";
import { schoolWithExam } from "./school-with-exam.js";

describe("who may print and scan", () => {
  async function statusesFor(user, { session, key, print, scan }) {
    const responses = await Promise.all([
      print({}, user),
      user.get(`/sessions/${session.id}/answer-sheets`),
      user.get(`/answer-keys/${key.id}/sheets`),
      scan(Buffer.from("photo"), user),
    ]);
    return responses.map((response) => response.status);
  }

  test("a teacher with no duty in the exam is not permitted", async () => {
    const exam = await schoolWithExam();

    expect(await statusesFor(await exam.addStaff("teacher"), exam)).toEqual([403, 403, 403, 403]);
  });

  test("another school finds nothing", async () => {
    const { admin } = await newSchool();

    expect(await statusesFor(admin, await schoolWithExam())).toEqual([404, 404, 404, 404]);
  });

  test("before the session starts, its supervisor may print but not scan", async () => {
    const exam = await schoolWithExam();

    expect(await statusesFor(exam.teacher, exam)).toEqual([200, 200, 200, 403]);
  });

  test("a supervisor may not scan the sheet of a student in another session", async () => {
    const { addStaff, addSession, at, examId, studentIds, photograph, scan } =
      await schoolWithExam();
    const other = await addStaff("teacher");
    const start = at("09:00", { inDays: 2 });
    await addSession({ examId, start, studentIds: [studentIds[1]], supervisorIds: [other.id] });
    clock.set(start);

    expect(await scan(await photograph(), other)).toBeRefused(403, "not_permitted");
  });
});

describe("scanning", () => {
  test("a scan names the student and scores their answers, and saves nothing", async () => {
    const { store, key, studentIds, photograph, scan } = await schoolWithExam({ correct: "ABWC" });
    const { fullName, number } = await store.students.getById(studentIds[0]);

    const reading = await okBody(scan(await photograph(["A", "E", "", "C"])));

    expect(reading).toMatchObject({
      studentId: studentIds[0],
      student: { fullName, number, className: "11A" },
      paperId: key.id,
      answers: ["A", "E", "", "C"],
      uncertain: [],
      score: 20,
      possible: 40,
      savedResult: null,
    });
    expect(await store.results.count()).toBe(0);
  });

  test("a scan brings the result that saving it would replace", async () => {
    const { addResult, examId, studentIds, photograph, scan } = await schoolWithExam();
    const { id } = await addResult({ examId, studentId: studentIds[0], marked: "ABC-------" });

    const { savedResult } = await okBody(scan(await photograph()));

    expect(savedResult).toMatchObject({ id, score: 30, version: 1 });
  });

  test("a sheet is scored by a key that was corrected after printing", async () => {
    const { photograph, scan, reviseKey } = await schoolWithExam({ correct: "AAA" });
    const photo = await photograph([..."ABC"]);

    await reviseKey("ABC");

    expect(await okBody(scan(photo))).toMatchObject({ score: 30 });
  });

  test.each([
    ["is added", "ABCD"],
    ["changes kind", "AWC"],
  ])("a sheet is out of date once a question %s", async (_change, letters) => {
    const { photograph, scan, reviseKey } = await schoolWithExam({ correct: "ABC" });
    const photo = await photograph();

    await reviseKey(letters);

    expect(await scan(photo)).toBeRefused(409, "sheet_out_of_date");
  });

  test("a sheet is out of date once its student sits another paper", async () => {
    const { manager, addKey, examId, key, photograph, scan } = await schoolWithExam();
    const photo = await photograph();

    await okBody(manager.delete(`/answer-keys/${key.id}`));
    await addKey({ examId });

    expect(await scan(photo)).toBeRefused(409, "sheet_out_of_date");
  });

  test("another exam's sheet is refused", async () => {
    const { manager, addExam, photograph, scan } = await schoolWithExam();

    const { status, body } = await scan(await photograph(), manager, (await addExam()).id);

    expect([status, body.message]).toEqual([409, "Sheet belongs to another exam"]);
  });

  test("a file that is no image is refused", async () => {
    const { scan } = await schoolWithExam();

    expect(await scan(Buffer.from("%PDF-1.4"))).toBeRefused(422, "photo_not_image");
  });

  test("a file over 15 MB is refused", async () => {
    const { scan } = await schoolWithExam();

    expect(await scan(Buffer.alloc(15 * 2 ** 20 + 1))).toBeRefused(413, "too_large");
  });

  test("an image over 50 megapixels is refused", async () => {
    const { scan } = await schoolWithExam();
    const raw = { width: 10_000, height: 5001, channels: 1 };
    const image = await sharp(Buffer.alloc(raw.width * raw.height), { raw })
      .toColourspace("b-w")
      .png({ compressionLevel: 1 })
      .toBuffer();

    expect(await scan(image)).toBeRefused(413, "photo_too_many_pixels");
  });
});
