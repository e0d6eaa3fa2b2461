import { describe, expect, test } from "vitest";
import { markingBuilders } from "../../../../dev/support/marking-builders.js";
import { okBody, clock, newSchool } from "../../support/backend.js";

async function rosterOf({ manager }, session) {
  const { students } = await okBody(manager.get(`/sessions/${session.id}/seating`));
  return students.map((entry) => `${entry.fullName} ${entry.className}`);
}

async function sessionForAda() {
  const school = await newSchool();
  const { id: classId } = await school.addClass({ name: "9/A" });
  const ada = await school.addStudent({ classId, fullName: "Ada" });
  const session = await school.addSession({ classIds: [classId] });

  const roster = () => rosterOf(school, session);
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

describe("a student who is marked before the session, and then moves class", () => {
  /** The session is for 9/A and 9/B, and the school also has 9/C. */
  async function markedAdaMovesTo(className) {
    const school = await newSchool();
    const { admin, manager, addClass } = school;
    const { addKey, addResult } = markingBuilders(school);
    const classIds = {};
    for (const name of ["9/A", "9/B", "9/C"]) classIds[name] = (await addClass({ name })).id;
    const ada = await school.addStudent({ classId: classIds["9/A"], fullName: "Ada" });
    const session = await school.addSession({ classIds: [classIds["9/A"], classIds["9/B"]] });
    await addKey({ examId: session.examId });
    const result = await addResult({ examId: session.examId, studentId: ada.id, score: 50 });
    await okBody(admin.put(`/students/${ada.id}`, { ...ada, classId: classIds[className] }));

    return {
      roster: () => rosterOf(school, session),
      addClassmate: (fullName) => school.addStudent({ classId: classIds[className], fullName }),
      removeResult: () => okBody(manager.delete(`/results/${result.id}`)),
    };
  }

  test("keeps their one place when their new class changes", async () => {
    const { addClassmate, roster } = await markedAdaMovesTo("9/B");

    await addClassmate("Can");

    expect(await roster()).toEqual(["Ada 9/A", "Can 9/B"]);
  });

  test("sits with their new class once the result is deleted", async () => {
    const { removeResult, roster } = await markedAdaMovesTo("9/B");

    await removeResult();

    expect(await roster()).toEqual(["Ada 9/B"]);
  });

  test("leaves a session that their new class does not sit once the result is deleted", async () => {
    const { removeResult, roster } = await markedAdaMovesTo("9/C");

    await removeResult();

    expect(await roster()).toEqual([]);
  });
});
