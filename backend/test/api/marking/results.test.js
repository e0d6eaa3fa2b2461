import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { okBody } from "../../support/backend.js";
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
