import { expect, test } from "vitest";
import { markingBuilders, questionsFrom } from "../../../../dev/support/marking-builders.js";
import { newSchool, okBody } from "../../support/backend.js";

const LAYOUT = { rows: 5, cols: 6, blockedSeats: ["1-1"] };

test("the summary counts this school's records, without the archived", async () => {
  const { admin, store, addClass } = await newSchool();
  const { studentIds } = await addClass({ students: 3 });
  await store.students.update(studentIds[0], { archived: true });
  await (await newSchool()).addStudent();

  const { counts } = await okBody(admin.get("/institution/summary"));

  expect(counts).toMatchObject({ users: 3, classes: 1, students: 2, rooms: 0, devices: 0 });
});

test("the summary names the enabled rule that runs soonest", async () => {
  const { admin, store, at } = await newSchool();
  const rule = { action: "lock", payload: {}, days: [4, 5], deviceIds: [], enabled: true };
  await store.rules.insertMany([
    { ...rule, name: "Already run today", time: "07:00" },
    { ...rule, name: "Switched off", time: "10:00", enabled: false },
    { ...rule, name: "Lunch lock", time: "12:00" },
  ]);

  const { nextRule } = await okBody(admin.get("/institution/summary"));

  expect(nextRule).toEqual({ name: "Lunch lock", at: at("12:00") });
});

test("the time zones on offer include the school's own, even an alias", async () => {
  const { admin } = await newSchool({ timeZone: "Turkey" });

  const { items } = await okBody(admin.get("/time-zones"));

  expect(items).toEqual(expect.arrayContaining(["Turkey", "Europe/London"]));
});

test.each([
  ["A101", ["A101", "A102", "A103"]],
  ["Z-09", ["Z-09", "Z-10"]],
  ["Blok 2, 7. derslik", ["Blok 2, 7. derslik", "Blok 2, 8. derslik"]],
  ["Lab", ["Lab 1", "Lab 2"]],
  ["Library", ["Library"]],
])("a series of rooms from %s is named %j", async (name, names) => {
  const { admin } = await newSchool();

  const { rooms } = await okBody(
    admin.post("/room-series", { ...LAYOUT, name, count: names.length }),
  );

  expect(rooms.map((room) => room.name)).toEqual(names);
});

test("a series that reaches a taken name adds no room", async () => {
  const { admin, store, addRoom } = await newSchool();
  await addRoom({ name: "A103" });

  const response = await admin.post("/room-series", { ...LAYOUT, name: "A101", count: 5 });

  expect(response.body.message).toBe("A103 already exists");
  expect(await store.rooms.count()).toBe(1);
});

test("a series whose numbers make a name too long is refused", async () => {
  const { admin } = await newSchool();

  const response = await admin.post("/room-series", { ...LAYOUT, name: "A".repeat(60), count: 2 });

  expect(response).toBeRefused(400, "invalid");
});

test("asking what removing a lesson would do keeps the lesson", async () => {
  const { admin, teacher, store, addLesson } = await newSchool();
  const { id } = await addLesson({ teacherId: teacher.id });

  expect(await okBody(admin.get(`/lessons/${id}/removal`))).toEqual({ outcome: "deleted" });
  expect(await store.lessons.count()).toBe(1);
});

test("an outcome that nothing uses can move to another subject", async () => {
  const { admin, addOutcome, addSubject } = await newSchool();
  const moved = { ...(await addOutcome()), subjectId: (await addSubject()).id };

  expect((await admin.put(`/outcomes/${moved.id}`, moved)).status).toBe(200);
});

test("an outcome that an answer key uses cannot move to another subject", async () => {
  const school = await newSchool();
  const outcome = await school.addOutcome();
  const exam = await school.addExam({ subjectIds: [outcome.subjectId] });
  const questions = questionsFrom("A", { outcomeId: outcome.id });
  await markingBuilders(school).addKey({ examId: exam.id, questions });
  const moved = { ...outcome, subjectId: (await school.addSubject()).id };

  expect(await school.admin.put(`/outcomes/${outcome.id}`, moved)).toBeRefused(
    409,
    "outcome_in_use",
  );
});
