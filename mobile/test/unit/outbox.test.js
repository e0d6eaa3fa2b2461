import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { markingBuilders } from "@chalkbell/dev/support/marking-builders.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import { MINUTE_MS } from "@chalkbell/shared/time.js";
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { diskOf, nodeHttp, planMaker, startServices } from "../support/bare-phone.js";

const fake = await startFakeApi();
afterAll(fake.stop);
afterEach(() => {
  fake.setFault();
  vi.useRealTimers();
});

async function phoneFor(user, { disk, http } = {}) {
  const storage = disk ?? (await diskOf(fake, user));
  const { outbox, setOnline } = await startServices({ fake, user, storage, http });
  onTestFinished(outbox.close);

  async function save(record, path = "/plans") {
    await outbox.put({ path, record });
    await outbox.sync();
  }
  async function reconnect() {
    fake.setFault();
    setOnline(true);
    await outbox.sync();
  }
  async function insist() {
    await outbox.insist(outbox.drafts.getState()[0]);
    await outbox.sync();
  }
  const problems = () => outbox.drafts.getState().map((draft) => draft.problem?.code);
  return { outbox, storage, setOnline, save, reconnect, insist, problems };
}

async function teacherAtWork(standIns) {
  const school = await openTestSchool(fake);
  const { teacher, store } = school;
  return {
    ...school,
    ...(await phoneFor(teacher, standIns)),
    plan: (await planMaker(school))("Sets"),
    titles: async () => (await store.plans.all({})).map((plan) => plan.title),
    editElsewhere: (plan) =>
      teacher.put(`/plans/${plan.id}`, { ...plan, title: "Theirs", version: 1 }),
  };
}

test("a draft that meets a 500 is sent again by itself", async () => {
  const { outbox, plan, titles } = await teacherAtWork();
  fake.setFault({ status: 500, times: 1 });

  await outbox.put({ path: "/plans", record: plan });

  await expect.poll(titles, { timeout: 30_000 }).toEqual(["Sets"]);
});

test("drafts go oldest first after a restart, in whatever order the disk lists them", async () => {
  const { teacher, storage, outbox, setOnline, plan, titles } = await teacherAtWork();
  setOnline(false);
  for (const title of ["First", "Second"])
    await outbox.put({ path: "/plans", record: { ...plan, id: randomUUID(), title } });
  const disk = { ...storage, getAllKeys: async () => [...storage.rows.keys()].reverse() };
  const { outbox: restarted } = await phoneFor(teacher, { disk });
  // The lost reply ends the round after one draft.
  fake.setFault({ loseReplies: true });

  await restarted.sync();

  expect(await titles()).toEqual(["First"]);
});

describe("a draft on which the server fails every time", () => {
  /** A plan called "Poison" has met this status once, and always will. */
  async function afterFirstFailure(status) {
    const request = async (config) =>
      config.data?.title === "Poison" ? { status } : nodeHttp.request(config);
    const teacher = await teacherAtWork({ http: { request } });
    const poison = { ...teacher.plan, id: randomUUID(), title: "Poison" };
    await teacher.save(poison);

    async function retryInAMinute() {
      vi.setSystemTime(Date.now() + MINUTE_MS);
      teacher.setOnline(true);
      await teacher.outbox.sync();
    }
    return { ...teacher, poison, retryInAMinute };
  }

  test("keeps its place at first", async () => {
    const { save, plan, titles } = await afterFirstFailure(500);

    await save(plan);

    expect(await titles()).toEqual([]);
  });

  test.each([500, 502])("with %i, lets a later draft go ahead", async (status) => {
    const { save, plan, retryInAMinute, reconnect, titles } = await afterFirstFailure(status);
    await save(plan);

    await retryInAMinute();
    await reconnect();

    expect(await titles()).toEqual(["Sets"]);
  });

  test("stays waiting, and is not called refused", async () => {
    const { retryInAMinute, problems } = await afterFirstFailure(500);

    await retryInAMinute();

    expect(problems()).toEqual([undefined]);
  });

  test("does not hold up a draft that was stuck only while the server was down", async () => {
    const { save, plan, retryInAMinute, titles } = await afterFirstFailure(500);
    fake.setFault({ status: 500 });
    await save(plan);
    await retryInAMinute();
    await retryInAMinute();

    fake.setFault();
    await retryInAMinute();

    expect(await titles()).toEqual(["Sets"]);
  });

  test("is mended by an edit", async () => {
    const { save, poison, retryInAMinute, titles } = await afterFirstFailure(500);
    await save({ ...poison, title: "Mended" });

    await retryInAMinute();
    await retryInAMinute();

    expect(await titles()).toEqual(["Mended"]);
  });
});

test("a refused draft stays, with its reason", async () => {
  const { save, plan, problems } = await teacherAtWork();

  await save({ ...plan, classId: randomUUID() });

  expect(problems()).toEqual(["not_found"]);
});

test("a refused draft holds up no other", async () => {
  const { save, plan, titles } = await teacherAtWork();
  await save({ ...plan, id: randomUUID(), classId: randomUUID() });

  await save(plan);

  expect(await titles()).toEqual(["Sets"]);
});

test("a draft that the disk cannot take is not called saved", async () => {
  const { save, plan, storage, problems } = await teacherAtWork();
  vi.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await expect(save(plan)).rejects.toThrow("Disk full");

  expect(problems()).toEqual([]);
});

test("an editor left open while its draft was sent is in no conflict with it", async () => {
  const { save, plan, titles } = await teacherAtWork();
  await save(plan);
  await save({ ...plan, title: "Second" });

  await save({ ...plan, title: "Third" });

  expect(await titles()).toEqual(["Third"]);
});

test("an edit after a lost reply does not overwrite what another phone saved meanwhile", async () => {
  const { save, plan, editElsewhere, reconnect, titles, problems } = await teacherAtWork();
  fake.setFault({ loseReplies: true, times: 1 });
  await save(plan);
  await editElsewhere(plan);
  await save({ ...plan, title: "Mine" });

  await reconnect();

  expect(problems()).toEqual(["stale_version"]);
  expect(await titles()).toEqual(["Theirs"]);
});

test("insisting on a plan that was deleted elsewhere saves it as new", async () => {
  const { save, plan, teacher, insist, titles } = await teacherAtWork();
  await save(plan);
  await teacher.delete(`/plans/${plan.id}`);
  await save({ ...plan, title: "Mine", version: 1 });

  await insist();

  expect(await titles()).toEqual(["Mine"]);
});

test("insisting on a result replaces the one that a colleague entered first", async () => {
  const school = await openTestSchool(fake);
  const { addKey, addResult } = markingBuilders(school);
  const { id: classId, studentIds } = await school.addClass({ students: 1 });
  const sitting = {
    examId: (await school.addExam({ classIds: [classId] })).id,
    studentId: studentIds[0],
  };
  await addKey({ examId: sitting.examId, correct: "AB" });
  const theirs = await addResult({ ...sitting, marked: "A-" });
  const { save, insist, problems } = await phoneFor(school.admin);
  await save({ id: randomUUID(), ...sitting, answers: ["A", "B"] }, "/results");

  await insist();

  expect(await school.store.results.all({})).toMatchObject([{ id: theirs.id, score: 20 }]);
  expect(problems()).toEqual([]);
});

test("a plan that never left the phone is deleted with no network", async () => {
  const { save, plan, outbox, setOnline, reconnect, titles } = await teacherAtWork();
  fake.setFault({ offline: true });
  setOnline(false);
  await save(plan);

  await outbox.erase("/plans", plan.id);

  await reconnect();
  expect(await titles()).toEqual([]);
});

test("deleting a plan whose reply was lost also deletes it on the server", async () => {
  const { save, plan, outbox, reconnect, titles } = await teacherAtWork();
  fake.setFault({ loseReplies: true, times: 1 });
  await save(plan);

  await outbox.erase("/plans", plan.id);

  await reconnect();
  expect(await titles()).toEqual([]);
});

// Phones hold rows like these. When the format changes, add a fixture and leave this one as it is.
test("a draft stored by the first release is still opened and sent", async () => {
  const fixture = new URL("../fixtures/stored-drafts.json", import.meta.url);
  const [[key, draft]] = Object.entries(JSON.parse(readFileSync(fixture, "utf8")));
  const { store, addStaff } = await openTestSchool(fake);
  const teacher = await addStaff("teacher", { id: key.split(".")[1] });
  await store.classes.insert({ id: draft.record.classId, name: "9A", grade: 9, teacherIds: [] });
  await store.subjects.insert({ id: draft.record.subjectId, name: "Matematik" });
  const disk = await diskOf(fake, teacher);
  await disk.setItem(key, JSON.stringify(draft));

  await (await phoneFor(teacher, { disk })).reconnect();

  expect(await store.plans.all({})).toMatchObject([{ ...draft.record, version: 2 }]);
});
