import { describe, expect, test } from "vitest";
import { newSchool } from "../../support/backend.js";

const ADD_ONE = {
  users: (school) => school.addStaff("teacher"),
  rooms: (school) => school.addRoom(),
  classes: (school) => school.addClass(),
  students: (school) => school.addStudent(),
  subjects: (school) => school.addSubject(),
  outcomes: (school) => school.addOutcome(),
  lessons: (school) => school.addLesson({ teacherId: school.teacher.id }),
};
const COLLECTIONS = Object.keys(ADD_ONE);
const WITH_AN_ARCHIVE = COLLECTIONS.filter((records) => records !== "lessons");

describe.each(["manager", "teacher"])("a %s", (role) => {
  async function facingOneOf(records) {
    const school = await newSchool();
    const record = await ADD_ONE[records](school);
    return { user: school[role], record, path: `/${records}/${record.id}` };
  }

  test.each(COLLECTIONS)("cannot add %s", async (records) => {
    const { user, record } = await facingOneOf(records);

    expect(await user.post(`/${records}`, record)).toBeRefused(403, "not_permitted");
  });

  test.each(COLLECTIONS)("cannot edit %s", async (records) => {
    const { user, record, path } = await facingOneOf(records);

    expect(await user.put(path, record)).toBeRefused(403, "not_permitted");
  });

  test.each(COLLECTIONS)("cannot remove %s, or ask what that would do", async (records) => {
    const { user, path } = await facingOneOf(records);

    expect(await user.delete(path)).toBeRefused(403, "not_permitted");
    expect(await user.get(`${path}/removal`)).toBeRefused(403, "not_permitted");
  });

  test.each(WITH_AN_ARCHIVE)("cannot restore %s", async (records) => {
    const { user, path } = await facingOneOf(records);

    expect(await user.post(`${path}/restore`)).toBeRefused(403, "not_permitted");
  });

  test("cannot add a series of rooms", async () => {
    const { [role]: user } = await newSchool();

    const response = await user.post("/room-series", { name: "A1", count: 2, rows: 5, cols: 6 });

    expect(response).toBeRefused(403, "not_permitted");
  });

  test("cannot reset a password", async () => {
    const { user, path } = await facingOneOf("users");

    expect(await user.post(`${path}/password-reset`)).toBeRefused(403, "not_permitted");
  });

  test("cannot edit the institution", async () => {
    const { [role]: user, institution } = await newSchool();

    expect(await user.put("/institution", institution)).toBeRefused(403, "not_permitted");
  });

  test("cannot read the summary, which names a device rule", async () => {
    const { [role]: user } = await newSchool();

    expect(await user.get("/institution/summary")).toBeRefused(403, "not_permitted");
  });
});
