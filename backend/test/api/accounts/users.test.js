import { expect, test } from "vitest";
import { okBody, clock, newSchool } from "../../support/backend.js";

const change = (admin, user, changes) => admin.put(`/users/${user.id}`, { ...user, ...changes });

test("a deactivated user is refused on their next request", async () => {
  const { admin, teacher } = await newSchool();

  await change(admin, teacher, { active: false });

  expect(await teacher.get("/rooms")).toBeRefused(401, "not_signed_in");
});

test("a changed role applies to the next request", async () => {
  const { admin, manager } = await newSchool();

  await change(admin, manager, { role: "teacher" });

  expect(await manager.post("/exams", {})).toBeRefused(403, "not_permitted");
});

test.each([{ role: "manager" }, { active: false }])(
  "the last administrator cannot be given %o",
  async (changes) => {
    const { admin } = await newSchool();

    expect(await change(admin, admin, changes)).toBeRefused(409, "last_administrator");
  },
);

test("the last administrator cannot be removed", async () => {
  const { admin } = await newSchool();

  expect(await admin.delete(`/users/${admin.id}`)).toBeRefused(409, "last_administrator");
});

test("a username is unique whatever its letter case", async () => {
  const { admin } = await newSchool();

  const response = await admin.post("/users", {
    displayName: "T",
    username: "Teacher",
    role: "teacher",
  });

  expect(response).toBeRefused(409, "username_taken");
});

test("a teacher sees only the names of colleagues", async () => {
  const { admin, teacher } = await newSchool();

  const { items } = await okBody(teacher.get("/users"));

  expect(items[0]).toEqual({ id: admin.id, displayName: admin.displayName });
});

test("the licence holds to the end of its last day in the school's zone", async () => {
  const { admin, at } = await newSchool({ licenceExpires: "2027-01-07" });

  clock.set(at("23:59"));

  expect((await admin.get("/rooms")).status).toBe(200);
});

test("the licence ends at midnight in the school's zone", async () => {
  const { admin, at } = await newSchool({ licenceExpires: "2027-01-07" });

  clock.set(at("00:00", { inDays: 1 }));

  expect(await admin.get("/rooms")).toBeRefused(403, "licence_inactive");
});

test("an unlicensed school can still read its own account", async () => {
  const { admin } = await newSchool({ licenceExpires: "2026-12-31" });

  expect((await admin.get("/me")).body.institution.licenceExpires).toBe("2026-12-31");
});

test("editing the institution cannot change its licence", async () => {
  const { admin, institution } = await newSchool({ licenceExpires: "2027-06-30" });

  const { body } = await admin.put("/institution", {
    ...institution,
    name: "New name",
    licenceExpires: "2099-01-01",
  });

  expect(body).toMatchObject({ name: "New name", licenceExpires: "2027-06-30" });
});

test("an administrator cannot reset their own password", async () => {
  const { admin } = await newSchool();

  expect(await admin.post(`/users/${admin.id}/password-reset`)).toBeRefused(
    409,
    "own_password_reset",
  );
});
