import { describe, expect, test } from "vitest";
import { questionsFrom } from "../../../../dev/support/marking-builders.js";
import { okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

const pathOf = (key) => `/answer-keys/${key.id}`;

test("a key that names no classes covers a class that joins the exam later", async () => {
  const { addExamClass, addResult, examId } = await schoolWithKey();
  const { studentIds } = await addExamClass();

  const result = await addResult({ examId, studentId: studentIds[0], marked: "ABCD" });

  expect(result.score).toBe(40);
});

test("a class sits at most one paper of an exam", async () => {
  const { manager, key, classId } = await schoolWithKey();

  const response = await manager.post("/answer-keys", { ...key, classIds: [classId] });

  expect(response).toBeRefused(409, "class_has_paper");
});

test("each class is scored on its own paper", async () => {
  const { manager, key, examId, classId, addExamClass, addKey, addResult } = await schoolWithKey();
  const other = await addExamClass();
  await okBody(manager.put(pathOf(key), { ...key, classIds: [classId] }));
  await addKey({ examId, classIds: [other.id], correct: "EE" });

  const result = await addResult({ examId, studentId: other.studentIds[0], marked: "EA" });

  expect(result).toMatchObject({ score: 10, outOf: 20 });
});

test("a question with no outcome takes the exam's only subject", async () => {
  const { addExam, addKey } = await schoolWithKey();
  const exam = await addExam();

  const key = await addKey({ examId: exam.id, correct: "A" });

  expect(key.questions[0]).toMatchObject({ subjectId: exam.subjectIds[0], outcomeId: null });
});

test.each([
  ["no correct choice", { correct: null }, "invalid"],
  ["negative points", { points: -1 }, "invalid"],
  ["further answers that are no list", { alsoCorrect: 7 }, "invalid"],
  ["a number out of turn", { no: 9 }, "questions_misnumbered"],
])("a question with %s is refused", async (_fault, changes, code) => {
  const { manager, key, keyWithFirst } = await schoolWithKey();

  expect(await manager.put(pathOf(key), keyWithFirst(changes))).toBeRefused(400, code);
});

test("a question's outcome must be of its subject", async () => {
  const { manager, key, keyWithFirst, addOutcome } = await schoolWithKey();
  const changed = keyWithFirst({ outcomeId: (await addOutcome()).id });

  expect(await manager.put(pathOf(key), changed)).toBeRefused(400, "outcome_outside_subject");
});

test.each([
  ["another correct choice", { correct: "B" }, { score: 40, outOf: 40 }],
  ["a further accepted answer", { alsoCorrect: ["B"] }, { score: 40, outOf: 40 }],
  ["a voided question", { voided: true }, { score: 30, outOf: 30 }],
])("a marker's change to %s rescores the results", async (_change, changes, expected) => {
  const { marker, key, keyWithFirst, mark } = await schoolWithKey();
  const [result] = await mark("BBCD");

  await okBody(marker.put(pathOf(key), keyWithFirst(changes)));

  expect(await okBody(marker.get(`/results/${result.id}`))).toMatchObject(expected);
});

test("a preview counts the scores that would change, and changes none", async () => {
  const { marker, key, keyWithFirst, mark } = await schoolWithKey();
  const [result] = await mark("ABCD", "CBCD", 25);

  const preview = await okBody(
    marker.post(`${pathOf(key)}/preview`, keyWithFirst({ correct: "B" })),
  );

  expect(preview).toMatchObject({ resultCount: 3, changedCount: 1, flaggedCount: 1 });
  expect(await okBody(marker.get(`/results/${result.id}`))).toEqual(result);
});

test.each([
  [true, { points: 5 }],
  [false, { outcomeId: null }],
])("a total's need of review is %s after its key changes by %o", async (needsReview, changes) => {
  const { marker, key, keyWithFirst, mark } = await schoolWithKey();
  const [{ id }] = await mark(25);

  await okBody(marker.put(pathOf(key), keyWithFirst(changes)));

  expect(await okBody(marker.get(`/results/${id}`))).toMatchObject({ score: 25, needsReview });
});

describe("a total of 38 on a paper that falls from 40 points to 30", () => {
  async function schoolWithHighTotal() {
    const school = await schoolWithKey();
    const { marker, key, keyWithFirst, mark } = school;
    const [{ id }] = await mark(38);
    const shrunk = await okBody(marker.put(pathOf(key), keyWithFirst({ voided: true })));
    const read = (path) => okBody(school.manager.get(path));
    return { ...school, shrunk, read, resultPath: `/results/${id}` };
  }

  test("counts as full marks in reports", async () => {
    const { read } = await schoolWithHighTotal();

    expect((await read("/reports")).overall.average).toBe(100);
  });

  test("is full marks wherever results are listed, beside what was typed", async () => {
    const { read, resultPath, examId } = await schoolWithHighTotal();
    const shown = { score: 30, typedScore: 38 };

    expect(await read(resultPath)).toMatchObject(shown);
    expect((await read("/results")).items).toMatchObject([shown]);
    expect((await read(`/exams/${examId}/marking`)).students[0].result).toMatchObject(shown);
  });

  test("is 38 again when the paper regains its points", async () => {
    const { marker, key, shrunk, read, resultPath } = await schoolWithHighTotal();

    await okBody(marker.put(pathOf(key), { ...shrunk, questions: key.questions }));

    expect(await read(resultPath)).toMatchObject({ score: 38, typedScore: null });
  });

  test("goes into the history when full marks are confirmed", async () => {
    const { marker, read, resultPath } = await schoolWithHighTotal();

    await okBody(marker.put(resultPath, await read(resultPath)));

    expect((await read(`${resultPath}/history`)).items).toMatchObject([{ score: 38 }]);
  });
});

test("saving a flagged total unchanged clears its flag", async () => {
  const { marker, key, keyWithFirst, mark } = await schoolWithKey();
  const [result] = await mark(25);
  await okBody(marker.put(pathOf(key), keyWithFirst({ points: 5 })));

  const saved = await okBody(marker.put(`/results/${result.id}`, result));

  expect(saved.needsReview).toBe(false);
});

test.each([
  ["added", questionsFrom("ABCDE")],
  ["removed", questionsFrom("ABC")],
  ["reordered", questionsFrom("ABCD").reverse()],
  ["made written", questionsFrom("WBCD")],
])("once a paper has results, no question can be %s", async (_change, questions) => {
  const { manager, key, mark } = await schoolWithKey();
  await mark("ABCD");

  expect(await manager.put(pathOf(key), { ...key, questions })).toBeRefused(
    409,
    "key_layout_fixed",
  );
});

test("a paper keeps a class that has results on it", async () => {
  const { manager, key, mark, addExamClass } = await schoolWithKey();
  await mark("ABCD");
  const classIds = [(await addExamClass()).id];

  expect(await manager.put(pathOf(key), { ...key, classIds })).toBeRefused(
    409,
    "class_has_results",
  );
});

test("a key with results cannot be deleted", async () => {
  const { manager, key, mark } = await schoolWithKey();
  await mark("ABCD");

  expect(await manager.delete(pathOf(key))).toBeRefused(409, "key_has_results");
});

test("a stale change gets the current key back", async () => {
  const { manager, marker, key, keyWithFirst } = await schoolWithKey();
  const current = await okBody(manager.put(pathOf(key), keyWithFirst({ correct: "B" })));

  const response = await marker.put(pathOf(key), keyWithFirst({ correct: "C" }));

  expect(response).toBeRefused(409, "stale_version");
  expect(response.body.details.current).toEqual(current);
});

test("an outcome that a key names is archived when removed, and keeps its name there", async () => {
  const { admin, key, outcome } = await schoolWithKey();

  await okBody(admin.delete(`/outcomes/${outcome.id}`));

  expect((await okBody(admin.put(pathOf(key), key))).outcomes).toMatchObject([{ code: "M.9.1" }]);
});

test("a preview counts the printed sheets that a new question would put out of date", async () => {
  const { manager, key, session } = await schoolWithKey();
  await okBody(manager.get(`/sessions/${session.id}/print/answer-sheets`));
  const longer = { ...key, questions: questionsFrom("ABCDE") };

  const preview = await okBody(manager.post(`${pathOf(key)}/preview`, longer));

  expect(preview.outdatedSheetCount).toBe(3);
});

test("a preview counts the printed sheets of a class that leaves the paper", async () => {
  const { manager, key, session, addExamClass } = await schoolWithKey();
  await okBody(manager.get(`/sessions/${session.id}/print/answer-sheets`));
  const narrowed = { ...key, classIds: [(await addExamClass()).id] };

  const preview = await okBody(manager.post(`${pathOf(key)}/preview`, narrowed));

  expect(preview.outdatedSheetCount).toBe(3);
});

test("a preview counts no printed sheets of a class that stays on the paper", async () => {
  const { manager, key, session, classId } = await schoolWithKey();
  await okBody(manager.get(`/sessions/${session.id}/print/answer-sheets`));
  const narrowed = { ...key, classIds: [classId] };

  const preview = await okBody(manager.post(`${pathOf(key)}/preview`, narrowed));

  expect(preview.outdatedSheetCount).toBe(0);
});

test("a second paper marks a coming seating plan as needing attention", async () => {
  const school = await schoolWithKey({ inDays: 1 });
  const { manager, store, key, examId, classId, session } = school;
  await okBody(manager.put(pathOf(key), { ...key, classIds: [classId] }));
  await store.sessions.patch({ id: session.id }, { seatingStatus: "ready" });

  await school.addKey({ examId, classIds: [(await school.addExamClass()).id] });

  expect((await store.sessions.getById(session.id)).seatingStatus).toBe("attention");
});
