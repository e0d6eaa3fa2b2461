import { read, utils } from "@e965/xlsx";
import { expect, test } from "vitest";
import { okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

/** Ten students, of whom the three strongest all answer E to the last question. */
async function schoolWithDoubtfulKey() {
  const school = await schoolWithKey({ students: 10 });
  await school.mark("ABCE", "ABCE", "ABCE", "AB--", "AB--", "A--D", "A*-D", "A---", "---D", "----");
  return school;
}

const paperFor = async (user, examId) =>
  (await okBody(user.get(`/reports/exams/${examId}`))).papers[0];

const workbookFor = async (user, examId) =>
  read(await okBody(user.get(`/reports/exams/${examId}/workbook`).responseType("blob")));

test("an exam's analysis gives the spread of its scores", async () => {
  const { teacher, examId, mark } = await schoolWithKey({ students: 4 });
  await mark("ABCD", "AB--", "A---", 4);

  const paper = await paperFor(teacher, examId);

  expect(paper).toMatchObject({ average: 18.5, median: 15, lowest: 4, highest: 40 });
  expect(paper.bands.map((band) => band.count)).toEqual([0, 1, 1, 0, 0, 1, 0, 0, 0, 1]);
});

test("a question has its success, discrimination and picks", async () => {
  const { manager, examId } = await schoolWithDoubtfulKey();

  expect((await paperFor(manager, examId)).questions[1]).toMatchObject({
    success: 50,
    discrimination: 1,
    picks: { A: 0, B: 5, blank: 4, double: 1 },
  });
});

test("a key answer is doubted where the strongest students agree on another", async () => {
  const { manager, examId } = await schoolWithDoubtfulKey();

  const { questions } = await paperFor(manager, examId);

  expect(questions.map(({ doubt }) => doubt)).toEqual([
    null,
    null,
    null,
    { choice: "E", count: 3, of: 3 },
  ]);
});

test("a few students are not enough to judge a question by", async () => {
  const { manager, examId, mark } = await schoolWithKey();
  await mark("ABCE", "ABCE", "----");

  expect((await paperFor(manager, examId)).questions[3]).toMatchObject({
    doubt: null,
    discrimination: null,
  });
});

test("a class's teacher who may not read the key finds it in no report or print", async () => {
  const { teacher, manager, key, keyWithFirst, examId, classId } = await schoolWithDoubtfulKey();
  await okBody(manager.put(`/answer-keys/${key.id}`, keyWithFirst({ alsoCorrect: ["C", "E"] })));
  const signsOfKey = /"correct"|"choice":|A ?C ?E|calls wrong/;

  for (const end of ["", "/print/analysis", "/print/slips"]) {
    const textFor = async (user) =>
      (await user.get(`/reports/exams/${examId}${end}`, { classId }).expect(200)).text;
    expect(await textFor(manager)).toMatch(signsOfKey);
    expect(await textFor(teacher)).not.toMatch(signsOfKey);
  }
});

test("picks are kept from a class's teacher while others have yet to sit the exam", async () => {
  const { teacher, examId, addSession, addExamClass } = await schoolWithDoubtfulKey();
  await addSession({ examId, classIds: [(await addExamClass()).id] });

  expect((await paperFor(teacher, examId)).questions[0]).toMatchObject({
    success: 80,
    picks: null,
  });
});

test("the printed analysis is in the school's language, and ends in signature lines", async () => {
  const { teacher, examId, mark } = await schoolWithKey({ language: "tr" });
  await mark("A---");

  const { text } = await teacher.get(`/reports/exams/${examId}/print/analysis`);

  expect(text).toMatch(/6 Ocak 2027.*Solves equations.*%25.*Eksik.*Okul müdürü/s);
});

test("each marked student gets one slip, with their name as text", async () => {
  const { teacher, store, examId, classId, studentIds, mark } = await schoolWithKey();
  await store.students.update(studentIds[0], { fullName: "<i>Ada" });
  await mark("A---", 20);

  const { text } = await teacher.get(`/reports/exams/${examId}/print/slips`, { classId });

  expect(text.match(/<article/g)).toHaveLength(2);
  expect(text).toContain("&lt;i&gt;Ada");
});

test("the workbook has marks per question by student number, with names and numbers as text", async () => {
  const { teacher, store, examId, studentIds, mark } = await schoolWithKey({ correct: "AB" });
  await store.students.update(studentIds[0], { number: "100", fullName: "=1+1" });
  await store.students.update(studentIds[1], { number: "20", fullName: "Can" });
  await store.students.update(studentIds[2], { number: "007", fullName: "Işık" });
  await mark("A-", 15);

  const { Sheets } = await workbookFor(teacher, examId);

  expect(utils.sheet_to_json(Sheets["9-A"], { header: 1, range: 1, defval: null })).toEqual([
    ["Number", "Name", "Q1 (10)", "Q2 (10)", "Total (20)", "Note"],
    ["007", "Işık", null, null, null, "Absent"],
    ["20", "Can", null, null, 15, "Total only"],
    ["100", "=1+1", 10, 0, 10, null],
  ]);
});

test("a teacher's workbook has only their own classes", async () => {
  const { teacher, examId, mark, addExamClass, addResult } = await schoolWithKey();
  await mark("ABCD");
  await addResult({ examId, studentId: (await addExamClass()).studentIds[0], score: 5 });

  expect((await workbookFor(teacher, examId)).SheetNames).toEqual(["9-A"]);
});

test("an exam with no results has nothing to export", async () => {
  const { manager, examId } = await schoolWithKey();

  expect(await manager.get(`/reports/exams/${examId}/workbook`)).toBeRefused(409, "no_results");
});
