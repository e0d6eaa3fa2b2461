import { expect, test } from "vitest";
import { okBody, clock, newSchool } from "../../support/backend.js";
import {
  addNewcomer,
  addSettledUser,
  browser,
  exchangeCode,
  openSignInPage,
  PASSWORD,
  signIn,
  submit,
  submitPassword,
  whoAmI,
} from "../../support/oauth.js";

const chosen = { newPassword: PASSWORD, confirmPassword: PASSWORD };

async function guessTenTimes(school, { username }) {
  const page = await openSignInPage(school);
  await Promise.all(
    Array.from({ length: 10 }, () => submit(page, { username, password: "a guess" })),
  );
}

test("a signed-in user gets their account and institution", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);

  const { body } = await whoAmI(await signIn(school, user));

  expect(body).toMatchObject({
    user: { id: user.id, role: "teacher" },
    institution: school.institution,
  });
});

test("a temporary password leads to the new-password form, not to the app", async () => {
  const school = await newSchool();

  const page = await submitPassword(school, await addNewcomer(school));

  expect(page.headers.location).toBeUndefined();
  expect(page.text).toContain('name="confirmPassword"');
});

test("choosing a password completes the first sign-in", async () => {
  const school = await newSchool();
  const page = await submitPassword(school, await addNewcomer(school));

  const response = await exchangeCode(await submit(page, chosen));

  expect(response.body).toMatchObject({ token_type: "Bearer", expires_in: 900 });
});

test("the new-password form works once", async () => {
  const school = await newSchool();
  const page = await submitPassword(school, await addNewcomer(school));
  await submit(page, chosen);

  const again = await submit(page, {
    newPassword: "someone else's",
    confirmPassword: "someone else's",
  });

  expect(again.text).toContain("not valid or has expired");
});

test("two new passwords that differ are asked for again", async () => {
  const school = await newSchool();
  const page = await submitPassword(school, await addNewcomer(school));

  const again = await submit(page, { ...chosen, confirmPassword: "something else" });

  expect(again.text).toContain("The two passwords are not the same");
});

test("the temporary password cannot be kept", async () => {
  const school = await newSchool();
  const { password, username } = await addNewcomer(school);
  const page = await submitPassword(school, { username, password });

  const again = await submit(page, { newPassword: password, confirmPassword: password });

  expect(again.text).toContain("differs from the old one");
});

test("a temporary password expires after seven days", async () => {
  const school = await newSchool();
  const user = await addNewcomer(school);
  clock.advance({ days: 7 });

  const page = await submitPassword(school, user);

  expect(page.text).toContain("This temporary password has expired");
});

test("a wrong password shows the error on the form", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);

  const page = await submitPassword(school, { ...user, password: "wrong" });

  expect(page.status).toBe(401);
  expect(page.text).toContain("Wrong username or password");
});

test("a username typed in Turkish capitals signs in", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);

  const response = await submitPassword(school, { ...user, username: " NİL " });

  expect(response.headers.location).toMatch(/^chalkbell:\/\/sign-in\?code=/);
});

test("a login does not work at another school", async () => {
  const user = await addSettledUser(await newSchool());

  const page = await submitPassword(await newSchool(), user);

  expect(page.status).toBe(401);
});

test("ten wrong guesses shut out even the right password", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);
  await guessTenTimes(school, user);

  expect((await submitPassword(school, user)).status).toBe(429);
});

test("the limit on guesses lifts after 15 minutes", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);
  await guessTenTimes(school, user);
  clock.advance({ minutes: 15 });

  expect((await submitPassword(school, user)).status).toBe(302);
});

test("a password reset lifts the limit on guesses", async () => {
  const school = await newSchool();
  const user = await addNewcomer(school);
  await guessTenTimes(school, user);

  const reset = await okBody(school.admin.post(`/users/${user.id}/password-reset`));

  const page = await submitPassword(school, { ...user, password: reset.temporaryPassword });
  expect(page.status).toBe(200);
});

test("one user's wrong guesses do not shut out a colleague", async () => {
  const school = await newSchool();
  const user = await addSettledUser(school);
  await guessTenTimes(school, school.manager);

  expect((await submitPassword(school, user)).status).toBe(302);
});

test("the sign-in page follows the app's language", async () => {
  const page = await openSignInPage(await newSchool(), { ui_locales: "tr" });

  expect(page.text).toContain("Kullanıcı adı");
});

test("the sign-in page shows a school's name as text", async () => {
  const page = await openSignInPage(await newSchool({ name: "<b>Bold</b> School" }));

  expect(page.text).toContain("&lt;b&gt;Bold&lt;/b&gt; School");
});

test("signing in leaves no cookie on a shared phone", async () => {
  const school = await newSchool();

  const response = await submitPassword(school, await addSettledUser(school));

  expect(response.headers["set-cookie"]).toBeUndefined();
});

test("an unknown institution code is named as the problem", async () => {
  const response = await browser().get("/api/institution-code").query({ code: "nowhere" });

  expect(response).toBeRefused(404, "unknown_institution");
});

test("the sign-in page is compressed", async () => {
  const page = await openSignInPage(await newSchool());

  expect(page.headers["content-encoding"]).toBe("gzip");
});

test("the page that carries a password ticket is not compressed", async () => {
  const school = await newSchool();

  const page = await submitPassword(school, await addNewcomer(school));

  expect(page.text).toContain('name="ticket"');
  expect(page.headers).not.toHaveProperty("content-encoding");
});
