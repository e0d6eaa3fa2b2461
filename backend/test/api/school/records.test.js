import { expect, test } from "vitest";
import { okBody, newSchool } from "../../support/backend.js";

async function schoolWithStudents(names) {
  const school = await newSchool();
  const { id: classId } = await school.addClass();
  for (const fullName of names) await school.addStudent({ classId, fullName });
  return school;
}

const namesIn = ({ items }) => items.map((item) => item.fullName ?? item.name);

test("a room's capacity leaves out its blocked seats", async () => {
  const { addRoom } = await newSchool();

  const room = await addRoom({ rows: 5, cols: 6, blockedSeats: ["1-1", "5-6", "1-1"] });

  expect(room.capacity).toBe(28);
});

test("a blocked seat must lie inside the room", async () => {
  const { admin } = await newSchool();

  const response = await admin.post("/rooms", {
    name: "A",
    rows: 2,
    cols: 2,
    blockedSeats: ["3-1"],
  });

  expect(response.body.message).toBe("blockedSeats: A blocked seat lies outside the room");
});

test("an edit from a stale version is refused with the current record", async () => {
  const { admin, addRoom } = await newSchool();
  const room = await addRoom();
  await admin.put(`/rooms/${room.id}`, { ...room, name: "First edit" });

  const response = await admin.put(`/rooms/${room.id}`, { ...room, name: "Second edit" });

  expect(response).toBeRefused(409, "stale_version");
  expect(response.body.details.current.name).toBe("First edit");
});

test("9-a is the same class as 9/A", async () => {
  const { admin, addClass } = await newSchool();
  await addClass({ name: "9/A" });

  expect(await admin.post("/classes", { name: "9-a", grade: 9 })).toBeRefused(409, "name_taken");
});

test("10/I and 10/İ are different classes", async () => {
  const { admin, addClass } = await newSchool();
  await addClass({ name: "10/I" });

  expect((await admin.post("/classes", { name: "10/İ", grade: 10 })).status).toBe(201);
});

test("a student number belongs to one student", async () => {
  const { admin, addStudent } = await newSchool();
  const student = await addStudent({ number: "007", fullName: "Ada Koç" });

  const response = await admin.post("/students", { ...student, fullName: "Can Er" });

  expect(response.body.message).toBe("Number 007 already belongs to Ada Koç");
});

test("students are listed in Turkish alphabetical order", async () => {
  const { admin } = await schoolWithStudents(["Zeynep", "İpek", "Çağla", "Irmak", "Deniz", "Cem"]);

  const page = await okBody(admin.get("/students"));

  expect(namesIn(page)).toEqual(["Cem", "Çağla", "Deniz", "Irmak", "İpek", "Zeynep"]);
});

test("a search ignores case, accents and word order", async () => {
  const { admin } = await schoolWithStudents(["İPEK IŞIK", "Deniz Işık"]);

  const page = await okBody(admin.get("/students", { search: "isik ipek" }));

  expect(namesIn(page)).toEqual(["İPEK IŞIK"]);
});

test("the next page starts where the last ended, also between equal names", async () => {
  const { admin } = await schoolWithStudents(["Ada", "Can", "Can", "Ece"]);

  const first = await okBody(admin.get("/students", { limit: 2 }));
  const second = await okBody(admin.get("/students", { limit: 2, cursor: first.nextCursor }));

  expect([namesIn(first), namesIn(second), second.nextCursor]).toEqual([
    ["Ada", "Can"],
    ["Can", "Ece"],
    null,
  ]);
});

test("a teacher lists the students of their own classes and duties only", async () => {
  const { teacher, addClass, addSession } = await newSchool();
  const own = await addClass({ students: 1, teacherIds: [teacher.id] });
  const supervised = await addClass({ students: 1 });
  await addClass({ students: 1 });
  await addSession({ classIds: [supervised.id], supervisorIds: [teacher.id] });

  const { items } = await okBody(teacher.get("/students"));

  expect(items.map((student) => student.id)).toEqual([...own.studentIds, ...supervised.studentIds]);
});

test("a teacher cannot open another class's student", async () => {
  const { teacher, addStudent } = await newSchool();
  const student = await addStudent();

  expect(await teacher.get(`/students/${student.id}`)).toBeRefused(403, "not_permitted");
});

test("a student cannot be put in another school's class", async () => {
  const { admin } = await newSchool();
  const { id: classId } = await (await newSchool()).addClass();

  const response = await admin.post("/students", { classId, fullName: "Ada", number: "1" });

  expect(response).toBeRefused(404, "not_found");
});

test("saving a lesson makes its teacher a teacher of the class", async () => {
  const { admin, teacher, addLesson } = await newSchool();

  const { classId } = await addLesson({ teacherId: teacher.id });

  expect((await admin.get(`/classes/${classId}`)).body.teacherIds).toEqual([teacher.id]);
});

test("a teacher cannot have lessons in two rooms at once", async () => {
  const { admin, teacher, addLesson, addRoom } = await newSchool();
  const lesson = await addLesson({ teacherId: teacher.id });

  const response = await admin.post("/lessons", { ...lesson, roomId: (await addRoom()).id });

  expect(response).toBeRefused(409, "lesson_clash");
});

test("a teacher may take two classes together in one room", async () => {
  const { admin, teacher, addLesson, addClass } = await newSchool();
  const lesson = await addLesson({ teacherId: teacher.id });

  const response = await admin.post("/lessons", { ...lesson, classId: (await addClass()).id });

  expect(response.status).toBe(201);
});
