import { expect, test } from "vitest";
import { clock, newSchool, okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

const pathOf = (key) => `/answer-keys/${key.id}`;

test("a supervisor sees the questions but no correct answer before their session", async () => {
  const { supervisor, key, examId } = await schoolWithKey({ inDays: 1 });

  for (const path of [pathOf(key), "/answer-keys", `/answer-keys?examId=${examId}`]) {
    const { text } = await supervisor.get(path);
    expect(text).toContain('"points":10');
    expect(text).not.toMatch(/"(correct|alsoCorrect)"/);
  }
});

test("a supervisor sees the correct answers once their session starts", async () => {
  const { supervisor, key, session } = await schoolWithKey({ inDays: 1 });
  clock.set(session.start);

  const { questions } = await okBody(supervisor.get(pathOf(key)));

  expect(questions).toEqual(key.questions);
});

test("a supervisor cannot read a paper that none of their classes sits", async () => {
  const { manager, supervisor, key, examId, classId, addExamClass, addKey } = await schoolWithKey();
  await okBody(manager.put(pathOf(key), { ...key, classIds: [classId] }));
  const other = await addKey({ examId, classIds: [(await addExamClass()).id] });

  expect(await supervisor.get(pathOf(other))).toBeRefused(403, "not_permitted");
});

test("a teacher with no duty in the exam gets no key, even of their own class", async () => {
  const { teacher, key, examId } = await schoolWithKey();

  expect(await teacher.get(pathOf(key))).toBeRefused(403, "not_permitted");
  expect(await teacher.get("/answer-keys", { examId })).toBeRefused(403, "not_permitted");
  expect((await okBody(teacher.get("/answer-keys"))).items).toEqual([]);
});

test.each([
  ["add", (supervisor, key) => supervisor.post("/answer-keys", key)],
  ["change", (supervisor, key) => supervisor.put(pathOf(key), key)],
  ["try out", (supervisor, key) => supervisor.post(`${pathOf(key)}/preview`, key)],
  ["delete", (supervisor, key) => supervisor.delete(pathOf(key))],
])("a supervisor cannot %s a key", async (_action, attempt) => {
  const { supervisor, key } = await schoolWithKey();

  expect(await attempt(supervisor, key)).toBeRefused(403, "not_permitted");
});

test("a supervisor who sends back a key without its hidden answers is not permitted", async () => {
  const { supervisor, key } = await schoolWithKey({ inDays: 1 });
  const asSeen = await okBody(supervisor.get(pathOf(key)));

  expect(await supervisor.put(pathOf(key), asSeen)).toBeRefused(403, "not_permitted");
});

test("another school's key is not found", async () => {
  const { key } = await schoolWithKey();
  const { admin } = await newSchool();

  expect(await admin.get(pathOf(key))).toBeRefused(404, "not_found");
});
