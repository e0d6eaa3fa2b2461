import { expect, test } from "vitest";
import { studentIdsIn } from "../../../../dev/sheet-photos/index.js";
import { okBody } from "../../support/backend.js";
import { schoolWithExam } from "./school-with-exam.js";

function seatInOneRow({ manager, session, room }, studentIds) {
  const seats = studentIds.map((studentId, index) => ({
    roomId: room.id,
    studentId,
    row: 2,
    col: index + 1,
  }));
  return okBody(manager.put(`/sessions/${session.id}/seating`, { version: 0, seats }));
}

test("a room's sheets come in seat order", async () => {
  const exam = await schoolWithExam({ students: 4 });
  const seated = exam.studentIds.toReversed();
  await seatInOneRow(exam, seated);

  expect(studentIdsIn(await exam.printed({ roomId: exam.room.id }))).toEqual(seated);
});

test("a sheet is the same page after two choice questions trade places", async () => {
  const { printed, reviseKey } = await schoolWithExam({ correct: "ABC" });
  const before = await printed();

  await reviseKey("BAC");

  expect(await printed()).toBe(before);
});

test("a student without a seat still gets a sheet, after those who have one", async () => {
  const exam = await schoolWithExam();
  const [unseated, seated] = exam.studentIds;
  await seatInOneRow(exam, [seated]);

  expect(studentIdsIn(await exam.printed())).toEqual([seated, unseated]);
});

test("no sheet is printed for a seat that was blocked after seating", async () => {
  const exam = await schoolWithExam();
  const { admin, room, studentIds } = exam;
  await seatInOneRow(exam, studentIds);

  await okBody(admin.put(`/rooms/${room.id}`, { ...room, blockedSeats: ["2-1"] }));

  expect(studentIdsIn(await exam.printed({ roomId: room.id }))).toEqual([studentIds[1]]);
});

async function sheetsOfSecondClass() {
  const { addClass, addSession, addKey, manager } = await schoolWithExam();
  const [ninth, tenth] = [await addClass({ students: 1 }), await addClass({ students: 1 })];
  const { id, examId } = await addSession({ classIds: [ninth.id, tenth.id] });
  await addKey({ examId, name: "Grade 9", classIds: [ninth.id] });
  await addKey({ examId, name: "Grade 10", classIds: [tenth.id], correct: "AB" });
  const { text } = await manager.get(`/sessions/${id}/print/answer-sheets`, { classId: tenth.id });
  return { text, tenth };
}

test("a class's sheets are for its own students", async () => {
  const { text, tenth } = await sheetsOfSecondClass();

  expect(studentIdsIn(text)).toEqual(tenth.studentIds);
});

test("a class's sheets are of its own paper", async () => {
  const { text } = await sheetsOfSecondClass();

  expect(text).toContain("Grade 10");
  expect(text.match(/data-choice=/g)).toHaveLength(10);
});

test("a sheet names its student, class, number, room and seat, as plain text", async () => {
  const exam = await schoolWithExam({ students: 0 });
  const { id } = await exam.addStudent({
    classId: exam.classGroup.id,
    fullName: "Çağrı <b>Işık</b>",
    number: "00412",
  });
  await seatInOneRow(exam, [id]);

  const html = await exam.printed();

  for (const text of ["Çağrı &lt;b&gt;Işık&lt;/b&gt;", "11A", "00412", "A101", "2-1"]) {
    expect(html).toContain(`>${text}<`);
  }
});

test("sheets are in the school's language", async () => {
  const { printed } = await schoolWithExam({ language: "tr" });

  expect(await printed()).toContain(">Sınıf<");
});

test("more than 60 sheets are split into parts", async () => {
  const { printed } = await schoolWithExam({ students: 61 });

  const parts = [await printed(), await printed({ part: 2 })];

  expect(parts.map((part) => studentIdsIn(part).length)).toEqual([60, 1]);
});

test("the sheets and their parts are counted before printing", async () => {
  const { manager, session } = await schoolWithExam({ students: 61 });

  const summary = await okBody(manager.get(`/sessions/${session.id}/answer-sheets`));

  expect(summary).toEqual({ sheetCount: 61, partCount: 2, pagesPerPart: 60 });
});

test("a part past the last is not found", async () => {
  const { print } = await schoolWithExam({ students: 1 });

  expect(await print({ part: 2 })).toBeRefused(404, "sheets_part_missing");
});

test("two prints at once give each student one code", async () => {
  const { printed } = await schoolWithExam();

  const [first, second] = await Promise.all([printed(), printed()]);

  expect(second).toBe(first);
});

test("a sheet is the same whatever the correct answers are", async () => {
  const { printed, reviseKey } = await schoolWithExam();
  const before = await printed();

  await reviseKey("EEEEEEEEEE");

  expect(await printed()).toBe(before);
});

test("a paper counts only the printed sheets that are still good", async () => {
  const { manager, key, printed, reviseKey } = await schoolWithExam();
  const count = () => okBody(manager.get(`/answer-keys/${key.id}/sheets`));

  await printed();
  expect(await count()).toEqual({ printedSheetCount: 2 });
  await reviseKey("ABC");
  expect(await count()).toEqual({ printedSheetCount: 0 });
});

test("a class without a key cannot be printed for", async () => {
  const { manager, key, print } = await schoolWithExam();
  await okBody(manager.delete(`/answer-keys/${key.id}`));

  expect(await print()).toBeRefused(409, "sheets_need_key");
});

test("a room where nobody is seated cannot be printed for", async () => {
  const { room, print } = await schoolWithExam();

  expect(await print({ roomId: room.id })).toBeRefused(409, "sheets_need_seating");
});

test("deleting an exam takes its sheets with it", async () => {
  const { manager, store, examId, printed } = await schoolWithExam();
  await printed();

  await okBody(manager.delete(`/exams/${examId}`));

  expect(await store.sheets.count()).toBe(0);
});
