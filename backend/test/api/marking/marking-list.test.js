import { expect, test } from "vitest";
import { okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

test("the marking list says who is marked, absent and unmarked, in seat order", async () => {
  const { manager, supervisor, store, examId, session, studentIds, mark } = await schoolWithKey();
  const seats = studentIds.map((studentId, index) => ({
    studentId,
    roomId: session.roomIds[0],
    row: 1,
    col: 3 - index,
  }));
  await okBody(manager.put(`/sessions/${session.id}/seating`, { version: 0, seats }));
  await store.rosters.patch(session.id, [studentIds[1]], { attendance: "absent" });
  await mark("ABCD");

  const { students } = await okBody(supervisor.get(`/exams/${examId}/marking`));

  expect(students).toMatchObject([
    { seat: { col: 1 }, status: "unmarked", mayMark: true },
    { seat: { col: 2 }, status: "absent" },
    { seat: { col: 3 }, status: "marked", result: { score: 40 } },
  ]);
});

test("the marking list shows an absentee once, in their make-up", async () => {
  const { manager, store, examId, session, studentIds, addSession } = await schoolWithKey({
    students: 1,
  });
  await store.rosters.patch(session.id, studentIds, { attendance: "absent" });
  const makeUp = await addSession({ examId, studentIds });

  const { students } = await okBody(manager.get(`/exams/${examId}/marking`));

  expect(students).toMatchObject([{ sessionId: makeUp.id, status: "unmarked" }]);
});

test("before their session, a supervisor's marking list has names but no results", async () => {
  const { supervisor, examId, mark } = await schoolWithKey({ inDays: 1, students: 1 });
  await mark("ABCD");

  expect(await okBody(supervisor.get(`/exams/${examId}/marking`))).toMatchObject({
    papers: [{ correctHidden: true }],
    students: [{ className: "9/A", mayMark: false, result: null }],
  });
});

test("a teacher with no class or duty in the exam gets no marking list", async () => {
  const { addStaff, examId } = await schoolWithKey();
  const outsider = await addStaff("teacher");

  expect(await outsider.get(`/exams/${examId}/marking`)).toBeRefused(403, "not_permitted");
});
