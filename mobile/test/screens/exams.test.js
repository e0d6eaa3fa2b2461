import { dateIn } from "@chalkbell/shared/time.js";
import { waitFor } from "@testing-library/react-native";
import { choose, expectShown, fill, goTo, openAs, screen, tap } from "../support/app.js";
import { newSchool, server } from "../support/server.js";

const savedSession = (store, filter) =>
  waitFor(async () => {
    const session = await store.sessions.findFirst(filter);
    expect(session).toBeDefined();
    return session;
  });

/** The editor for tomorrow, at its usual 09:00 to 09:40. */
const editorHref = ({ at, institution }) =>
  `/sessions/new?date=${dateIn(at("09:00", { inDays: 1 }), institution.timeZone)}`;

async function editorFor(school) {
  const classGroup = await school.addClass({ name: "9A", students: 2 });
  const exam = await school.addExam({ classIds: [classGroup.id] });
  await openAs(school.manager, `${editorHref(school)}&examId=${exam.id}`);
  return exam;
}

describe("a session with a new exam", () => {
  async function readyToSave() {
    const school = await newSchool();
    await school.addClass({ name: "9A" });
    const room = await school.addRoom({ name: "A101" });
    await openAs(school.manager, editorHref(school));
    await fill("Title", "Physics");
    await choose("Classes", ["9A"]);
    await choose("Rooms", ["A101"]);
    return { ...school, room };
  }

  async function refusedForClash() {
    const school = await readyToSave();
    const rival = await school.addSession({ roomIds: [school.room.id] });
    await tap("Save and seat");
    await expectShown(/^Room clash/);
    return { ...school, rival };
  }

  test("leaves no exam behind when it clashes", async () => {
    const { store } = await refusedForClash();

    expect(await store.exams.count({ title: "Physics" })).toBe(0);
  });

  test("is saved once the clash is gone", async () => {
    const { manager, rival, store } = await refusedForClash();
    await manager.delete(`/exams/${rival.examId}`).expect(204);

    await tap("Save and seat");

    expect(await savedSession(store, {})).toMatchObject({ examTitle: "Physics" });
  });

  test("creates the exam once when it is saved again after a fault", async () => {
    const { store } = await readyToSave();
    server.setFault({ status: 500, path: "/api/sessions", method: "POST", times: 1 });
    await tap("Save and seat");
    await expectShown(/went wrong on the server/);

    await tap("Save and seat");

    await savedSession(store, {});
    expect(await store.exams.count()).toBe(1);
  });
});

test("a duration outside 10 to 300 minutes is refused beside its field", async () => {
  await editorFor(await newSchool());

  await fill("Duration (minutes)", "301");
  await tap("Save and seat");

  await expectShown("Enter 300 or less");
});

test("a busy room is marked as it is picked", async () => {
  const school = await newSchool();
  await school.addSession({ roomIds: [(await school.addRoom({ name: "A101" })).id] });
  await editorFor(school);

  await choose("Rooms", ["A101"]);

  await expectShown("Busy at this time: A101");
});

test("the editor warns when another class has a lesson in the room", async () => {
  const school = await newSchool({ timeZone: "UTC" });
  await school.addLesson({
    teacherId: school.teacher.id,
    roomId: (await school.addRoom({ name: "A101" })).id,
    classId: (await school.addClass({ name: "10B" })).id,
    day: new Date(school.at("09:00", { inDays: 1 })).getUTCDay(),
  });
  await editorFor(school);

  await choose("Rooms", ["A101"]);

  await expectShown("A101: 10B has a lesson here");
});

test("supervisors are given rooms in one tap", async () => {
  const school = await newSchool();
  const room = await school.addRoom({ name: "A101" });
  await editorFor(school);
  await choose("Rooms", ["A101"]);
  await choose("Supervisors", [school.teacher.displayName]);

  await tap("Give each a room");
  await tap("Save and seat");

  expect((await savedSession(school.store, {})).duties).toEqual([
    { roomId: room.id, supervisorId: school.teacher.id },
  ]);
});

test("deactivated staff are not offered as supervisors", async () => {
  const school = await newSchool();
  await school.store.users.patch({ id: school.teacher.id }, { active: false });
  await editorFor(school);

  await tap("Supervisors: Optional");

  await expectShown(school.admin.displayName);
  expect(screen.queryByText(school.teacher.displayName)).toBeNull();
});

test("going back from a new session's seating plan leads to the session", async () => {
  const school = await newSchool();
  await school.addRoom({ name: "A101" });
  await editorFor(school);
  await choose("Rooms", ["A101"]);
  await tap("Save and seat");
  await expectShown("Nobody is seated yet");

  await tap("Back");

  await expectShown("Answer sheets");
});

test("leaving a changed editor asks first", async () => {
  await editorFor(await newSchool());
  await fill("Duration (minutes)", "80");

  await tap("Back");
  await tap("Keep editing");

  expect(screen.getByLabelText("Duration (minutes)")).toHaveDisplayValue("80");
});

test("a make-up session takes only the absent students", async () => {
  const { manager, store, addClass, addRoom, addSession, at } = await newSchool();
  const { id, studentIds } = await addClass({ students: 3 });
  const room = await addRoom({ name: "Library" });
  const session = await addSession({ classIds: [id], start: at("09:00", { inDays: -1 }) });
  await manager.put(`/sessions/${session.id}/register`, {
    entries: [{ studentId: studentIds[0], attendance: "absent" }],
  });
  await openAs(manager, `/sessions/new?examId=${session.examId}&makeUpFor=${session.id}`);

  await choose("Rooms", ["Library"]);
  await tap("Save and seat");

  expect(await savedSession(store, { roomIds: room.id })).toMatchObject({
    examId: session.examId,
    studentIds: [studentIds[0]],
  });
});

test("a manager cancels a session after confirming", async () => {
  const { manager, addSession } = await newSchool();
  await openAs(manager, `/sessions/${(await addSession()).id}`);

  await tap("Cancel session");
  await tap("Cancel session");

  await expectShown("Cancelled");
});

test("deleting an exam says what goes with it", async () => {
  const { manager, store, addSession } = await newSchool();
  await openAs(manager, `/exams/${(await addSession()).examId}`);

  await tap("Delete exam");
  await expectShown(/also deletes 1 session and 0 results/);
  await tap("Delete");

  await waitFor(async () => expect(await store.exams.count()).toBe(0));
});

test("a teacher sees their next duty and its room first", async () => {
  const { teacher, addRoom, addSession } = await newSchool();
  const rooms = [await addRoom({ name: "A101" }), await addRoom({ name: "A102" })];
  await addSession({
    roomIds: rooms.map(({ id }) => id),
    supervisorIds: [teacher.id],
    duties: [{ supervisorId: teacher.id, roomId: rooms[1].id }],
  });

  await openAs(teacher);

  await expectShown(/, 09:00 · A102$/);
});

test("the week view steps to the next week's sessions", async () => {
  const { teacher, addSession } = await newSchool();
  const session = await addSession({ start: "2031-03-12T06:00:00Z" });
  await openAs(teacher);
  await goTo("/?date=2031-03-05");

  await tap("Week");
  await tap("Next week");

  await expectShown(session.examTitle);
});
