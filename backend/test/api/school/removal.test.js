import { expect, test } from "vitest";
import { okBody, clock, newSchool } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

async function roomWithPastSession() {
  const school = await newSchool();
  const room = await school.addRoom({ name: "A101" });
  await school.addSession({ roomIds: [room.id] });
  clock.advance({ days: 2 });
  return { ...school, room, path: `/rooms/${room.id}` };
}

test("a room that a future session uses cannot be removed, and the error names the exam", async () => {
  const { admin, addSession } = await newSchool();
  const session = await addSession();

  const response = await admin.delete(`/rooms/${session.roomIds[0]}`);

  expect(response).toBeRefused(409, "used_by_session");
  expect(response.body.message).toContain(`${session.examTitle} on 8 January 2027, 09:00–10:00`);
});

test("a class that a future session uses cannot be removed", async () => {
  const { admin, addSession } = await newSchool();
  const session = await addSession();

  expect(await admin.delete(`/classes/${session.classIds[0]}`)).toBeRefused(409, "used_by_session");
});

test("a class with students cannot be removed", async () => {
  const { admin, addClass } = await newSchool();
  const { id } = await addClass({ students: 2 });

  expect(await admin.delete(`/classes/${id}`)).toBeRefused(409, "class_has_students");
});

test("a teacher who is on the timetable cannot be removed", async () => {
  const { admin, teacher, addLesson } = await newSchool();
  await addLesson({ teacherId: teacher.id });

  expect(await admin.delete(`/users/${teacher.id}`)).toBeRefused(409, "used_by_lessons");
});

test("a room that nothing refers to is deleted", async () => {
  const { admin, addRoom } = await newSchool();
  const { id } = await addRoom();

  await admin.delete(`/rooms/${id}`);

  expect(await admin.get(`/rooms/${id}`)).toBeRefused(404, "not_found");
});

test("a room that a past session used leaves the list but stays readable", async () => {
  const { admin, path } = await roomWithPastSession();

  await admin.delete(path);

  expect((await admin.get("/rooms")).body.items).toEqual([]);
  expect((await admin.get(path)).body).toMatchObject({ name: "A101", archived: true });
});

test("asking what a removal would do changes nothing", async () => {
  const { admin, room, path } = await roomWithPastSession();

  const removal = await okBody(admin.get(`${path}/removal`));

  expect(removal).toEqual({ outcome: "archived" });
  expect((await admin.get(path)).body).toEqual(room);
});

test("an archived room can be restored", async () => {
  const { admin, path } = await roomWithPastSession();
  await admin.delete(path);

  await admin.post(`${path}/restore`);

  expect((await admin.get("/rooms")).body.items).toMatchObject([{ name: "A101" }]);
});

test("a room cannot be restored once another has taken its name", async () => {
  const { admin, addRoom, path } = await roomWithPastSession();
  await admin.delete(path);
  await addRoom({ name: "A101" });

  expect(await admin.post(`${path}/restore`)).toBeRefused(409, "name_taken");
});

test("a student who has sat no exam yet is deleted, not archived", async () => {
  const { admin, addClass, addSession } = await newSchool();
  const { id, studentIds } = await addClass({ students: 1 });
  await addSession({ classIds: [id] });

  await admin.delete(`/students/${studentIds[0]}`);

  expect(await admin.get(`/students/${studentIds[0]}`)).toBeRefused(404, "not_found");
});

test("a subject that nothing uses is deleted with its outcomes", async () => {
  const { admin, store, addOutcome } = await newSchool();
  const { subjectId } = await addOutcome();

  await okBody(admin.delete(`/subjects/${subjectId}`));

  expect(await store.subjects.count()).toBe(0);
  expect(await store.outcomes.count()).toBe(0);
});

test("removing a subject archives those of its outcomes that a key names", async () => {
  const { admin, store, outcome, addOutcome } = await schoolWithKey();
  await addOutcome({ subjectId: outcome.subjectId });

  await okBody(admin.delete(`/subjects/${outcome.subjectId}`));

  expect(await store.outcomes.all()).toMatchObject([{ id: outcome.id, archived: true }]);
});

async function sessionInRemovedRoom({ inDays, status }) {
  const { admin, addSession, at } = await newSchool();
  const session = await addSession({ start: at("09:00", { inDays }), status });
  await okBody(admin.delete(`/rooms/${session.roomIds[0]}`));
  return {
    at,
    change: (changes) => admin.put(`/sessions/${session.id}`, { ...session, ...changes }),
  };
}

test("a cancelled session cannot come back in a room that was removed meanwhile", async () => {
  const { change } = await sessionInRemovedRoom({ inDays: 1, status: "cancelled" });

  expect(await change({ status: "scheduled" })).toBeRefused(409, "record_archived");
});

test("a past session cannot take a removed room into the future", async () => {
  const { change, at } = await sessionInRemovedRoom({ inDays: -1 });

  expect(await change({ start: at("09:00", { inDays: 1 }) })).toBeRefused(409, "record_archived");
});

test("a past session in a removed room can still be corrected", async () => {
  const { change } = await sessionInRemovedRoom({ inDays: -1 });

  expect((await change({ durationMin: 40 })).status).toBe(200);
});

test("a make-up cannot name a student who has left", async () => {
  const { admin, examId, studentIds, sessionDraft } = await schoolWithKey();
  await admin.delete(`/students/${studentIds[0]}`);

  const response = await admin.post("/sessions", await sessionDraft({ examId, studentIds }));

  expect(response).toBeRefused(409, "record_archived");
});
