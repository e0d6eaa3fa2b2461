import { expect, test } from "vitest";
import { okBody, clock, newSchool } from "../../support/backend.js";

async function sessionForAda() {
  const school = await newSchool();
  const { id: classId } = await school.addClass({ name: "9/A" });
  const ada = await school.addStudent({ classId, fullName: "Ada" });
  const session = await school.addSession({ classIds: [classId] });

  async function roster() {
    const { students } = await okBody(school.manager.get(`/sessions/${session.id}/seating`));
    return students.map((entry) => `${entry.fullName} ${entry.className}`);
  }
  const moveAda = async () =>
    okBody(
      school.admin.put(`/students/${ada.id}`, { ...ada, classId: (await school.addClass()).id }),
    );
  const change = (changes) =>
    okBody(school.manager.put(`/sessions/${session.id}`, { ...session, ...changes }));

  return { ...school, classId, ada, session, roster, moveAda, change };
}

test("a newcomer joins a session that has yet to start", async () => {
  const { addStudent, classId, roster } = await sessionForAda();

  await addStudent({ classId, fullName: "Can" });

  expect(await roster()).toEqual(["Ada 9/A", "Can 9/A"]);
});

test("a student who moves class leaves a session that has yet to start", async () => {
  const { moveAda, roster } = await sessionForAda();

  await moveAda();

  expect(await roster()).toEqual([]);
});

test("moves and newcomers do not change a session that has started", async () => {
  const { session, moveAda, addStudent, classId, roster } = await sessionForAda();
  clock.set(session.start);

  await moveAda();
  await addStudent({ classId });

  expect(await roster()).toEqual(["Ada 9/A"]);
});

test("editing a past session keeps the students who sat it", async () => {
  const { moveAda, addStudent, classId, teacher, change, roster } = await sessionForAda();
  clock.advance({ days: 2 });
  await moveAda();
  await addStudent({ classId });

  await change({ markerIds: [teacher.id] });

  expect(await roster()).toEqual(["Ada 9/A"]);
});

test("a list of students narrows the roster", async () => {
  const { ada, addStudent, classId, change, roster } = await sessionForAda();
  await addStudent({ classId });

  await change({ studentIds: [ada.id] });

  expect(await roster()).toEqual(["Ada 9/A"]);
});

test("a session entered after its day gets the class as it is now", async () => {
  const { addClass, addSession, at } = await newSchool();
  const { id } = await addClass({ students: 3 });

  const session = await addSession({ classIds: [id], start: at("09:00", { inDays: -2 }) });

  expect(session).toMatchObject({ status: "finished", studentCount: 3 });
});

test("a session that is postponed after its start gets a fresh register", async () => {
  const { manager, store, session, ada, change, at } = await sessionForAda();
  clock.set(session.start);
  await manager.put(`/sessions/${session.id}/register`, {
    entries: [{ studentId: ada.id, attendance: "absent" }],
  });

  await change({ start: at("09:00", { inDays: 7 }) });

  expect(await store.rosters.forSessions([session.id])).toMatchObject([{ attendance: null }]);
});

test("a change in one class leaves the session's other classes counted", async () => {
  const { store, addClass, addSession, addStudent } = await newSchool();
  const classIds = [(await addClass({ students: 2 })).id, (await addClass({ students: 3 })).id];
  const { id } = await addSession({ classIds });

  await addStudent({ classId: classIds[0] });

  expect((await store.sessions.getById(id)).studentCount).toBe(6);
});
