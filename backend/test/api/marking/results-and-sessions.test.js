import { expect, test } from "vitest";
import { okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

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
