import { expect, test } from "vitest";
import { clock, okBody } from "../../support/backend.js";
import { seatedSession } from "../../support/seating.js";

const changeRoom = ({ admin, rooms: [room] }, changes) =>
  okBody(admin.put(`/rooms/${room.id}`, { ...room, ...changes }));

test("a newcomer makes the plan need attention, and moves nobody", async () => {
  const { plan, addStudent, classes, read } = await seatedSession();

  await addStudent({ classId: classes[0].id });

  expect(await read()).toMatchObject({
    status: "attention",
    attention: [{ reason: "unseated", count: 1 }],
    seats: plan.seats,
  });
});

test("a seat in a coming exam does not keep a removed student on file", async () => {
  const { plan, admin, store } = await seatedSession();
  const { studentId } = plan.seats[0];

  await okBody(admin.delete(`/students/${studentId}`));

  expect(await store.students.findById(studentId)).toBeUndefined();
});

test("the plan says when a seated student has left", async () => {
  const { plan, admin, read } = await seatedSession();

  await okBody(admin.delete(`/students/${plan.seats[0].studentId}`));

  expect(await read()).toMatchObject({
    attention: [{ reason: "students_left", count: 1 }],
    seats: plan.seats.slice(1),
  });
});

test("a student who moves between the session's classes keeps their seat in a flagged plan", async () => {
  const { plan, admin, classes, store, read } = await seatedSession();
  const student = await store.students.getById(classes[0].studentIds[0]);

  await okBody(admin.put(`/students/${student.id}`, { ...student, classId: classes[1].id }));

  expect(await read()).toMatchObject({
    attention: [{ reason: "details_changed" }],
    seats: plan.seats,
  });
});

test("blocking a taken seat shows its student as unseated", async () => {
  const school = await seatedSession();
  const [{ row, col }, ...others] = school.plan.seats;

  await changeRoom(school, { blockedSeats: [`${row}-${col}`] });

  expect(await school.read()).toMatchObject({
    attention: [{ reason: "unseated", count: 1 }, { reason: "rooms_changed" }],
    seats: others,
  });
});

test("dropping a room shows its students as unseated", async () => {
  const { rooms, changeSession, read } = await seatedSession();

  await changeSession({ roomIds: [rooms[0].id] });

  expect((await read()).attention).toEqual([
    { reason: "unseated", count: 6 },
    { reason: "rooms_changed" },
  ]);
});

test("a room dropped by mistake has its seats again when it is put back", async () => {
  const { plan, rooms, session, changeSession, read } = await seatedSession();
  await changeSession({ roomIds: [rooms[0].id] });

  await changeSession({ roomIds: session.roomIds });

  expect((await read()).seats).toEqual(plan.seats);
});

test("saving the plan again ends its need for attention", async () => {
  const { plan, admin, read, save } = await seatedSession();
  await okBody(admin.delete(`/students/${plan.seats[0].studentId}`));

  const saved = await okBody(save(await read()));

  expect(saved).toMatchObject({ status: "ready", attention: [] });
});

test("moving the session to another hour leaves its plan alone", async () => {
  const { plan, changeSession, at, read } = await seatedSession();

  await changeSession({ start: at("13:00", { inDays: 1 }) });

  expect(await read()).toEqual(plan);
});

test("a past plan reads the same after its room is shrunk and archived", async () => {
  const school = await seatedSession();
  clock.advance({ days: 2 });

  await changeRoom(school, { rows: 1, cols: 1 });
  await okBody(school.admin.delete(`/rooms/${school.rooms[0].id}`));

  expect(await school.read()).toEqual(school.plan);
});

test("a past plan that is emptied takes its rooms as they are now", async () => {
  const school = await seatedSession();
  clock.advance({ days: 2 });
  await changeRoom(school, { rows: 9 });

  const emptied = await okBody(school.save({ ...school.plan, seats: [] }));

  expect(emptied.rooms[0].rows).toBe(9);
});

test("a past session moved to a coming day needs attention if its room has changed", async () => {
  const school = await seatedSession();
  clock.advance({ days: 2 });
  await changeRoom(school, { rows: 1, cols: 1 });

  const session = await school.changeSession({ start: school.at("09:00", { inDays: 1 }) });

  expect(session.seatingStatus).toBe("attention");
});
