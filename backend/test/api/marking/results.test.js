import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { clock, newSchool, okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

const pathOf = (result) => `/results/${result.id}`;
const itemsOf = async (request) => (await okBody(request)).items;

test("acceptance check 4: seven right answers and a double mark score 70 of 100", async () => {
  const { supervisor, draft, outcome } = await schoolWithKey({ correct: "ABCDEABCDE" });

  const result = await okBody(supervisor.post("/results", draft("ABCDEAB*-A")));

  expect(result.score).toBe(70);
  expect(result.answers.slice(7)).toEqual(["*", "", "A"]);
  expect(result.perOutcome).toEqual({ [outcome.id]: { earned: 70, possible: 100 } });
});

test("a score sent beside answers is ignored", async () => {
  const { marker, draft } = await schoolWithKey();

  expect((await okBody(marker.post("/results", { ...draft("A---"), score: 40 }))).score).toBe(10);
});

test("written marks add up exactly", async () => {
  const { marker, draft } = await schoolWithKey({ correct: "WWW" });

  const result = await okBody(
    marker.post("/results", { ...draft(""), answers: ["0.1", "0.2", ""] }),
  );

  expect(result.score).toBe(0.3);
});

test.each([
  [{ answers: ["A"] }, "answer_count_wrong"],
  [{ answers: ["F", "1"] }, "choice_invalid"],
  [{ answers: ["A", "10.5"] }, "mark_invalid"],
  [{ answers: ["A", "-1"] }, "mark_invalid"],
  [{ answers: ["A", "*"] }, "mark_invalid"],
  [{ score: 21 }, "score_too_high"],
  [{}, "invalid"],
])("a result of %j is refused as %s", async (fields, code) => {
  const { marker, draft } = await schoolWithKey({ correct: "AW" });

  expect(await marker.post("/results", { ...draft(""), ...fields })).toBeRefused(400, code);
});

test("a POST repeated at the same moment makes one result", async () => {
  const { marker, draft } = await schoolWithKey();
  const body = { ...draft("ABCD"), id: randomUUID() };

  const replies = await Promise.all([1, 2, 3].map(() => okBody(marker.post("/results", body))));

  expect(await itemsOf(marker.get("/results"))).toEqual([replies[2]]);
});

test("writes repeated after a later change succeed and change nothing", async () => {
  const { marker, manager, draft } = await schoolWithKey();
  const posted = { ...draft("A---"), id: randomUUID() };
  const put = { ...draft("AB--"), version: 1 };
  await okBody(marker.post("/results", posted));
  await okBody(marker.put(pathOf(posted), put));
  const latest = await okBody(manager.put(pathOf(posted), { ...draft("ABC-"), version: 2 }));

  expect(await okBody(marker.post("/results", posted))).toEqual(latest);
  expect(await okBody(marker.put(pathOf(posted), put))).toEqual(latest);
  expect(await itemsOf(marker.get(`${pathOf(posted)}/history`))).toHaveLength(2);
});

test("a second result for a student gets the first one back", async () => {
  const { marker, draft, mark } = await schoolWithKey();
  const [first] = await mark("ABCD");

  const response = await marker.post("/results", draft("A---"));

  expect(response).toBeRefused(409, "result_exists");
  expect(response.body.details.current).toEqual(first);
});

test("a change to an older version gets the current result back", async () => {
  const { marker, draft, mark } = await schoolWithKey();
  const [first] = await mark("A---");
  const current = await okBody(marker.put(pathOf(first), { ...first, ...draft("AB--") }));

  const response = await marker.put(pathOf(first), { ...first, ...draft("ABC-") });

  expect(response).toBeRefused(409, "stale_version");
  expect(response.body.details.current).toEqual(current);
});

test("a result cannot be given to another student", async () => {
  const { marker, mark, studentIds } = await schoolWithKey();
  const [result] = await mark("ABCD");
  const moved = { ...result, studentId: studentIds[1] };

  expect(await marker.post("/results", moved)).toBeRefused(409, "result_belongs_elsewhere");
  expect(await marker.put(pathOf(result), moved)).toBeRefused(409, "result_belongs_elsewhere");
});

test("the history keeps replaced and removed values, with who changed them", async () => {
  const { manager, marker, supervisor, draft, mark } = await schoolWithKey();
  const [first] = await mark("A---");
  await okBody(marker.put(pathOf(first), { ...first, ...draft("AB--") }));
  await okBody(supervisor.delete(pathOf(first)));
  const [again] = await mark("ABCD");

  expect(await itemsOf(marker.get(`${pathOf(again)}/history`))).toMatchObject([
    { score: 20, enteredBy: marker.id, changedBy: supervisor.id, change: "removed" },
    { score: 10, enteredBy: manager.id, changedByName: marker.displayName, change: "replaced" },
  ]);
});

test("a supervisor cannot save results before their session starts", async () => {
  const { supervisor, draft } = await schoolWithKey({ inDays: 1 });

  expect(await supervisor.post("/results", draft("ABCD"))).toBeRefused(403, "not_permitted");
});

test("a supervisor saves results from the start of their session", async () => {
  const { supervisor, draft, session } = await schoolWithKey({ inDays: 1 });

  clock.set(session.start);

  expect((await supervisor.post("/results", draft("ABCD"))).status).toBe(201);
});

test("a cancelled session lets none of its staff save results", async () => {
  const { manager, marker, draft, session } = await schoolWithKey();
  await okBody(manager.put(`/sessions/${session.id}`, { ...session, status: "cancelled" }));

  expect(await marker.post("/results", draft("ABCD"))).toBeRefused(403, "not_permitted");
});

test("a marker, but no supervisor, marks a student who has no session yet", async () => {
  const { supervisor, marker, draft, addExamClass } = await schoolWithKey();
  const body = { ...draft("ABCD"), studentId: (await addExamClass()).studentIds[0] };

  expect(await supervisor.post("/results", body)).toBeRefused(403, "not_permitted");
  const result = await okBody(marker.post("/results", body));
  expect(await itemsOf(marker.get("/results"))).toEqual([result]);
});

async function resultOfAnotherSession() {
  const { marker, examId, addExamClass, addSession, addResult } = await schoolWithKey();
  const other = await addExamClass();
  await addSession({ examId, classIds: [other.id] });
  const result = await addResult({ examId, studentId: other.studentIds[0], marked: "ABCD" });
  return { marker, result };
}

test("a marker's list leaves out another session's results", async () => {
  const { marker } = await resultOfAnotherSession();

  expect(await itemsOf(marker.get("/results"))).toEqual([]);
});

test.each([
  ["open", (marker, result) => marker.get(pathOf(result))],
  ["read the history of", (marker, result) => marker.get(`${pathOf(result)}/history`)],
  ["change", (marker, result) => marker.put(pathOf(result), result)],
])("a marker cannot %s another session's result", async (_action, attempt) => {
  const { marker, result } = await resultOfAnotherSession();

  expect(await attempt(marker, result)).toBeRefused(403, "not_permitted");
});

test("a class's teacher reads its results", async () => {
  const { teacher, mark } = await schoolWithKey();
  const [result] = await mark("ABCD");

  expect(await itemsOf(teacher.get("/results"))).toEqual([result]);
});

test("a class's teacher cannot write its results", async () => {
  const { teacher, draft, mark } = await schoolWithKey();
  const [result] = await mark("ABCD");

  expect(await teacher.post("/results", draft("A---"))).toBeRefused(403, "not_permitted");
  expect(await teacher.delete(pathOf(result))).toBeRefused(403, "not_permitted");
});

test("a class's teacher gets no student's answers while others have yet to sit the exam", async () => {
  const { teacher, examId, mark, addExamClass, addSession } = await schoolWithKey();
  const [result] = await mark("ABCD");
  await addSession({ examId, classIds: [(await addExamClass()).id] });

  for (const path of ["/results", pathOf(result), `/exams/${examId}/marking`]) {
    const { text } = await teacher.get(path);
    expect(text).toContain('"score":40');
    expect(text).not.toMatch(/"[A-E]"/);
  }
});

test("another school's result is not found", async () => {
  const [result] = await (await schoolWithKey()).mark("ABCD");
  const { admin } = await newSchool();

  expect(await admin.put(pathOf(result), result)).toBeRefused(404, "not_found");
});

test("a student outside the exam's classes gets no result", async () => {
  const { manager, draft, addStudent } = await schoolWithKey();
  const body = { ...draft("ABCD"), studentId: (await addStudent()).id };

  expect(await manager.post("/results", body)).toBeRefused(400, "student_outside_exam");
});

test("a result needs a key", async () => {
  const { manager, draft, key } = await schoolWithKey();
  await okBody(manager.delete(`/answer-keys/${key.id}`));

  expect(await manager.post("/results", draft("ABCD"))).toBeRefused(409, "key_missing");
});

test("a student who has moved since the exam is marked in the class that they sat it in", async () => {
  const { store, mark, addClass, studentIds, classId } = await schoolWithKey();
  await store.students.update(studentIds[0], { classId: (await addClass()).id });

  expect(await mark("ABCD")).toMatchObject([{ classId }]);
});

test("a session with results cannot be deleted", async () => {
  const { manager, mark, session } = await schoolWithKey();
  await mark("ABCD");

  expect(await manager.delete(`/sessions/${session.id}`)).toBeRefused(409, "session_has_results");
});

test("a session with results cannot move to another exam", async () => {
  const { manager, mark, session, addExam } = await schoolWithKey();
  await mark("ABCD");
  const moved = { ...session, examId: (await addExam({ classIds: session.classIds })).id };

  expect(await manager.put(`/sessions/${session.id}`, moved)).toBeRefused(
    409,
    "session_has_results",
  );
});

test("an exam keeps a class that has results", async () => {
  const { manager, store, examId, classId, addExamClass, addResult } = await schoolWithKey();
  await addResult({ examId, studentId: (await addExamClass()).studentIds[0], score: 5 });
  const narrowed = { ...(await store.exams.getById(examId)), classIds: [classId] };

  expect(await manager.put(`/exams/${examId}`, narrowed)).toBeRefused(409, "class_has_results");
});

test("deleting an exam takes the results that its confirmation counted, and its key", async () => {
  const { manager, store, examId, mark } = await schoolWithKey();
  await mark("ABCD", 10);

  const confirmation = await okBody(manager.get(`/exams/${examId}/removal`));
  await okBody(manager.delete(`/exams/${examId}`));

  expect(confirmation).toEqual({ sessionCount: 1, resultCount: 2 });
  expect([await store.results.count(), await store.answerKeys.count()]).toEqual([0, 0]);
});

async function markedBeforeTheSession() {
  const school = await schoolWithKey({ inDays: 1 });
  const [result] = await school.mark("ABCD");
  const path = `/students/${result.studentId}`;
  const student = await okBody(school.admin.get(path));
  const move = async () =>
    school.admin.put(path, { ...student, classId: (await school.addClass()).id });
  return { ...school, result, path, move };
}

test("a student who was marked before their session starts can change class", async () => {
  const { move } = await markedBeforeTheSession();

  expect((await move()).status).toBe(200);
});

test("a student who was marked before their session starts is archived when removed", async () => {
  const { admin, path } = await markedBeforeTheSession();

  await okBody(admin.delete(path));

  expect(await okBody(admin.get(path))).toMatchObject({ archived: true });
});

test("editing a coming session keeps a marked student who has changed class", async () => {
  const { manager, session, move } = await markedBeforeTheSession();
  await move();

  const edited = await okBody(
    manager.put(`/sessions/${session.id}`, { ...session, durationMin: 40 }),
  );

  expect(edited.studentCount).toBe(session.studentCount);
});

test("a make-up can be deleted when its absentee's sheet from the first session turns up", async () => {
  const {
    manager,
    session,
    examId,
    studentIds: [studentId],
    addSession,
    mark,
  } = await schoolWithKey();
  const entries = [{ studentId, attendance: "absent" }];
  await okBody(manager.put(`/sessions/${session.id}/register`, { entries }));
  const makeUp = await addSession({ examId, studentIds: [studentId] });

  await mark("ABCD");

  expect((await manager.delete(`/sessions/${makeUp.id}`)).status).toBe(204);
});
