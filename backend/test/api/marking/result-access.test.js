import { expect, test } from "vitest";
import { clock, newSchool, okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

const pathOf = (result) => `/results/${result.id}`;
const itemsOf = async (request) => (await okBody(request)).items;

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
