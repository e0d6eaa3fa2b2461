import { expect, test } from "vitest";
import { importUpload } from "../../../src/services/imports/imports.service.js";
import { newSchool, okBody } from "../../support/backend.js";
import { importerOf, sampleFile, sendImport, textFile } from "../../support/imports.js";

const save = importerOf("students", "Class,Number,Name");

async function schoolWithAliAndCan() {
  const school = await newSchool();
  await save(school.admin, ["9/A,007,Ali Işık", "9/B,12,Can Ak"]);
  const [ali, can] = await school.store.students.all();
  return { ...school, ali, can, reread: ({ id }) => school.store.students.getById(id) };
}

test("9-a in a file is the school's 9/A", async () => {
  const { admin, store, ali } = await schoolWithAliAndCan();

  await save(admin, ["9-a,3,Ece Su"]);

  expect(await store.students.count({ classId: ali.classId })).toBe(2);
});

test("next year's list moves a student to their new class", async () => {
  const { admin, store, ali, reread } = await schoolWithAliAndCan();

  const { effects } = await save(admin, ["10/A,007,Ali Işık"]);

  expect(effects).toEqual([{ row: 2, action: "changed", before: { class: "9/A" } }]);
  expect(await store.classes.getById((await reread(ali)).classId)).toMatchObject({
    name: "10/A",
    grade: 10,
  });
});

test("a name in capitals is the same student", async () => {
  const { admin } = await schoolWithAliAndCan();

  expect((await save(admin, ["9/A,007,ALİ IŞIK"])).counts).toMatchObject({
    changed: 1,
    conflict: 0,
  });
});

test("a number that lost its zeros is the same student", async () => {
  const { admin } = await schoolWithAliAndCan();

  expect((await save(admin, ["9/A,7,Ali Işık"])).counts).toMatchObject({ unchanged: 1, added: 0 });
});

test("a known number with another name is a conflict, and changes nobody", async () => {
  const { admin, store, ali, can } = await schoolWithAliAndCan();

  const { conflicts } = await save(admin, ["10/A,007,Ece Su"]);

  expect(conflicts).toMatchObject([
    {
      row: 2,
      studentId: ali.id,
      current: { fullName: "Ali Işık" },
      incoming: { fullName: "Ece Su" },
    },
  ]);
  expect(await store.students.all()).toEqual([ali, can]);
});

test("a conflict settled as the same child corrects the name", async () => {
  const { admin, ali, reread } = await schoolWithAliAndCan();

  await save(admin, ["9/A,007,Ali Efe Işık"], { decisions: { [ali.id]: "same" } });

  expect((await reread(ali)).fullName).toBe("Ali Efe Işık");
});

test("a conflict settled as another child gives the number to a new record", async () => {
  const { admin, store, ali } = await schoolWithAliAndCan();

  await save(admin, ["9/A,007,Ece Su"], { decisions: { [ali.id]: "different" } });

  expect(await store.students.all({ number: "007" })).toMatchObject([
    { id: ali.id, fullName: "Ali Işık", archived: true },
    { fullName: "Ece Su", archived: false },
  ]);
});

test("a student missing from the file is listed and kept", async () => {
  const { admin, can, reread } = await schoolWithAliAndCan();

  const { missing } = await save(admin, ["9/A,007,Ali Işık"]);

  expect(missing).toMatchObject([{ id: can.id, class: "9/B", inListedClass: false }]);
  expect(await reread(can)).toEqual(can);
});

test("only missing students can be archived", async () => {
  const { admin, store, ali, can } = await schoolWithAliAndCan();

  await save(admin, ["9/A,007,Ali Işık"], { archiveIds: [ali.id, can.id] });

  expect(await store.students.all({ archived: true })).toMatchObject([{ id: can.id }]);
});

test("a student whose row has a problem is not missing", async () => {
  const { admin } = await schoolWithAliAndCan();

  expect((await save(admin, ["14/A,007,Ali Işık", "9/B,,Can Ak"])).missing).toEqual([]);
});

test("a known name under a new number gets a warning", async () => {
  const { admin } = await schoolWithAliAndCan();

  const { warnings } = await save(admin, ["9/B,99,Can Ak"], { apply: false });

  expect(warnings).toMatchObject([{ code: "import_maybe_renumbered", details: { number: "12" } }]);
});

test("an archived student and class that come back are restored", async () => {
  const { admin, store, can, reread } = await schoolWithAliAndCan();
  await store.students.update(can.id, { archived: true });
  await okBody(admin.delete(`/classes/${can.classId}`));

  await save(admin, ["9/B,12,Can Ak"]);

  expect(await reread(can)).toMatchObject({ archived: false, classId: can.classId });
  expect((await store.classes.getById(can.classId)).archived).toBe(false);
});

test("a newcomer with a leaver's number does not get the leaver's record", async () => {
  const { admin, store, can, reread } = await schoolWithAliAndCan();
  const leaver = await store.students.update(can.id, { archived: true });

  expect((await save(admin, ["9/B,12,Ece Su"])).counts.added).toBe(1);
  expect(await reread(can)).toEqual(leaver);
});

test("a file that names no class asks for one", async () => {
  const { admin } = await newSchool();

  const response = await sendImport(admin, "students", textFile("No,Name", "1,Ece Su"));

  expect(response).toBeRefused(422, "import_class_needed");
});

test("a file that names no class takes the chosen one", async () => {
  const { admin, addClass } = await newSchool();
  const { id: classId } = await addClass({ name: "Maple", grade: 4 });

  const { rows } = await importerOf("students", "No,Name")(admin, ["1,Ece Su"], { classId });

  expect(rows).toEqual([{ class: "Maple", grade: 4, number: "1", fullName: "Ece Su" }]);
});

test("a grade column moves a named class up a year", async () => {
  const { admin, addClass, store } = await newSchool();
  const { id } = await addClass({ name: "Maple", grade: 4 });

  await importerOf("students", "Class,Grade,No,Name")(admin, ["Maple,5,1,Ece Su"]);

  expect((await store.classes.getById(id)).grade).toBe(5);
});

test("a newcomer joins the roster of a coming session", async () => {
  const { admin, addSession, store, ali } = await schoolWithAliAndCan();
  const session = await addSession({ classIds: [ali.classId] });

  await save(admin, ["9/A,3,Ece Su"]);

  expect(await store.rosters.forSessions([session.id])).toHaveLength(2);
});

test("one file saved twice at once adds each student once", async () => {
  const { admin, store } = await newSchool();

  await Promise.all([save(admin, ["9/A,3,Ece Su"]), save(admin, ["9/A,3,Ece Su"])]);

  expect(await store.students.count()).toBe(1);
});

test("a save that fails at its last step leaves nothing behind", async () => {
  const { context, store } = await newSchool();
  const sessions = { all: () => Promise.reject(new Error("Connection lost")) };
  const exclusively = (work) =>
    context.exclusively((school) => work({ ...school, store: { ...school.store, sessions } }));
  const upload = { bytes: sampleFile("students-plain.csv"), apply: true };

  await expect(importUpload({ ...context, exclusively }, "students", upload)).rejects.toThrow(
    "lost",
  );

  expect([await store.classes.count(), await store.students.count()]).toEqual([0, 0]);
});
