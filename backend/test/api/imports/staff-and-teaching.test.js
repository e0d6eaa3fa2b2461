import { describe, expect, test } from "vitest";
import { passwordMatches } from "../../../src/auth/secrets.js";
import { newSchool, okBody } from "../../support/backend.js";
import { importerOf, sampleFile, sendImport } from "../../support/imports.js";

describe("staff", () => {
  const save = importerOf("staff", "Name,Username,Role");

  const opens = async (store, { id, temporaryPassword }) =>
    passwordMatches(temporaryPassword, (await store.passwords.findForUser(id)).hash);

  test("each new account opens with its own temporary password", async () => {
    const { admin, store } = await newSchool();

    const { accounts } = await save(admin, ["Ali Öz,,", "Can Ak,can,"]);

    expect(await Promise.all(accounts.map((account) => opens(store, account)))).toEqual([
      true,
      true,
    ]);
  });

  test("namesakes get a username each, and are not added again", async () => {
    const { admin } = await newSchool();
    const lines = ["IŞIL NUR ÇAĞ,,", "Işıl Nur Çağ,,"];
    await save(admin, lines);

    expect((await save(admin, lines)).effects).toMatchObject([
      { action: "unchanged", username: "isil.cag" },
      { action: "unchanged", username: "isil.cag2" },
    ]);
  });

  test("a known username updates that account", async () => {
    const { admin, store, teacher } = await newSchool();

    await save(admin, ["Tuğba Öz,TEACHER,manager"]);

    expect(await store.users.getById(teacher.id)).toMatchObject({
      displayName: "Tuğba Öz",
      role: "manager",
    });
  });

  test.each(["", "Memur"])("the role '%s' changes nobody's role", async (role) => {
    const { admin, store, manager } = await newSchool();

    await save(admin, [`Murat Kaya,manager,${role}`]);

    expect((await store.users.getById(manager.id)).role).toBe("manager");
  });

  test("the importing administrator is never demoted", async () => {
    const { admin, store } = await newSchool();

    const { warnings } = await save(admin, ["Ayşe Demir,admin,teacher"]);

    expect(warnings).toMatchObject([{ code: "import_stays_admin" }]);
    expect((await store.users.getById(admin.id)).role).toBe("admin");
  });

  test("an administrator listed by name and job stays one", async () => {
    const { admin, addStaff, store } = await newSchool();
    const other = await addStaff("admin", { displayName: "Ali Öz" });

    await save(admin, ["ALİ ÖZ,,Öğretmen"]);

    expect((await store.users.getById(other.id)).role).toBe("admin");
  });

  test.each([
    ["Tuğba Şahin,,", "restored"],
    ["Someone Else,teacher,", "added"],
  ])("beside an archived account, the row %s is %s with a new password", async (line, action) => {
    const { admin, store, teacher } = await newSchool();
    await store.users.update(teacher.id, { archived: true });

    expect(await save(admin, [line])).toMatchObject({
      effects: [{ action }],
      accounts: [{ username: "teacher" }],
    });
  });

  test("passwords are renewed only for those who never chose their own", async () => {
    const { admin, store, teacher } = await newSchool();
    await store.passwords.replace([{ userId: teacher.id, hash: "chosen", temporaryUntil: null }]);
    const lines = ["Ali Öz,ali,", "Tuğba Şahin,teacher,"];
    await save(admin, lines);

    const { accounts } = await save(admin, lines, { renewPasswords: true });

    expect(accounts).toMatchObject([{ username: "ali" }]);
    expect(await opens(store, accounts[0])).toBe(true);
  });

  test("renewing the accounts of a lost reply leaves earlier slips working", async () => {
    const { admin, store } = await newSchool();
    const { accounts: earlier } = await save(admin, ["Ali Öz,ali,"]);
    const lines = ["Ali Öz,ali,", "Ece Sarı,ece,"];
    await save(admin, lines);

    const { accounts } = await save(admin, lines, { renewUsernames: ["ece"] });

    expect(accounts).toMatchObject([{ username: "ece" }]);
    expect(await opens(store, earlier[0])).toBe(true);
  });

  test("more accounts than one reply has time for are refused", async () => {
    const { admin } = await newSchool();
    const lines = Array.from({ length: 501 }, (_, index) => `Ali Öz,ali${index},`);

    await expect(save(admin, lines)).rejects.toThrow("at most 500 passwords");
  });

  test("a slip holds the code, username and password, with the name as text", async () => {
    const { admin, institution } = await newSchool();
    const { accounts } = await save(admin, ["<b>Ali</b>,ali.oz,"]);

    const { text } = await admin.post("/password-slips", { accounts });

    for (const part of [
      institution.code,
      "ali.oz",
      accounts[0].temporaryPassword,
      "&lt;b&gt;Ali",
    ]) {
      expect(text).toContain(part);
    }
  });

  test("there is no slip for another school's user", async () => {
    const { admin } = await newSchool();
    const accounts = [{ id: (await newSchool()).teacher.id, temporaryPassword: "a" }];

    expect(await admin.post("/password-slips", { accounts })).toBeRefused(404, "not_found");
  });
});

describe("outcomes", () => {
  const save = importerOf("outcomes", "Subject,Code,Text");
  const sendPlan = (admin, fields) =>
    sendImport(admin, "outcomes", sampleFile("outcomes-yearly-plan.xlsx"), fields);

  test("a known code updates that outcome", async () => {
    const { admin, store } = await newSchool();
    await save(admin, ["Fizik,FİZ.9.1,Ölçer"]);

    await save(admin, ["FİZİK,FIZ.9.1.,Ölçer ve çizer"]);

    expect(await store.outcomes.all()).toMatchObject([{ code: "FİZ.9.1", text: "Ölçer ve çizer" }]);
  });

  test("two subjects may use one code", async () => {
    const { admin } = await newSchool();

    const reply = await save(admin, ["Fizik,9.1.1,Ölçer", "Kimya,9.1.1,Tartar"]);

    expect(reply).toMatchObject({ counts: { added: 2 }, newSubjects: ["Fizik", "Kimya"] });
  });

  test("the preview of a yearly plan asks for its subject", async () => {
    expect((await okBody(sendPlan((await newSchool()).admin))).needsSubject).toBe(true);
  });

  test("a yearly plan is not saved without a subject", async () => {
    const { admin } = await newSchool();

    expect(await sendPlan(admin, { apply: true })).toBeRefused(422, "import_subject_needed");
  });
});

describe("timetable", () => {
  const save = importerOf("timetable", "Teacher,Class,Subject,Room,Day,Start,End");
  const MONDAY = "TUĞBA ŞAHİN,9/A,Art,Lab,Monday,09:00,09:40";
  const OVERLAPPING = "teacher,9/B,Art,Hall,Monday,09:20,10:00";
  const STRANGER = "Ali Öz,9/C,Music,Gym,Monday,09:00,09:40";

  async function schoolWithLesson() {
    const school = await newSchool();
    return { ...school, reply: await save(school.admin, [MONDAY]) };
  }

  test("a lesson brings its class, subject and room, and gives the class its teacher", async () => {
    const { reply, store, teacher } = await schoolWithLesson();

    expect(reply).toMatchObject({ newClasses: ["9/A"], newSubjects: ["Art"], newRooms: ["Lab"] });
    expect(await store.classes.all()).toMatchObject([{ grade: 9, teacherIds: [teacher.id] }]);
  });

  test("the lessons of someone with no account are left out", async () => {
    const { admin, store } = await newSchool();

    const reply = await save(admin, [STRANGER, MONDAY]);

    expect(reply).toMatchObject({ problems: [], unknownTeachers: ["Ali Öz"], newRooms: ["Lab"] });
    expect(await store.lessons.count()).toBe(1);
  });

  test("a lesson is given to neither of two namesakes", async () => {
    const { admin, addStaff } = await newSchool();
    await addStaff("teacher", { displayName: "Tuğba Şahin" });

    expect((await save(admin, [MONDAY])).warnings).toMatchObject([
      { code: "import_ambiguous_teacher" },
    ]);
  });

  test("a lesson that changes room is updated", async () => {
    const { admin } = await schoolWithLesson();

    const { effects } = await save(admin, [MONDAY.replace("Lab", "Hall")]);

    expect(effects).toEqual([{ row: 2, action: "changed", before: { room: "Lab" } }]);
  });

  test("a lesson that clashes with one that stays is left out", async () => {
    const { admin } = await schoolWithLesson();

    expect(await save(admin, [OVERLAPPING])).toMatchObject({
      counts: { skipped: 1, removed: 0 },
      warnings: [{ code: "lesson_clash" }],
    });
  });

  test("a teacher listed by name and by username cannot be in two rooms", async () => {
    const { admin } = await newSchool();

    expect((await save(admin, [MONDAY, OVERLAPPING])).counts).toMatchObject({
      added: 1,
      skipped: 1,
    });
  });

  test("a new term's timetable can replace the old one", async () => {
    const { admin, store } = await schoolWithLesson();

    await save(admin, [OVERLAPPING], { replace: true });

    expect(await store.lessons.all()).toMatchObject([{ startTime: "09:20" }]);
  });

  test("a file with no lesson to save replaces nothing", async () => {
    const { admin, store } = await schoolWithLesson();

    await save(admin, [STRANGER], { replace: true });

    expect(await store.lessons.count()).toBe(1);
  });
});
