import { expect, test } from "vitest";
import { okBody, clock, newSchool } from "../../support/backend.js";
import {
  addSettledUser,
  browser,
  PASSWORD,
  refresh,
  signIn,
  whoAmI,
  withToken,
} from "../../support/oauth.js";

async function signedInUser() {
  const school = await newSchool();
  const user = await addSettledUser(school);
  return { school, user, tokens: await signIn(school, user) };
}

const changePassword = (tokens, currentPassword = PASSWORD) =>
  withToken(browser().post("/api/me/password"), tokens).send({
    currentPassword,
    newPassword: "another long password",
  });

test("an access token lasts 15 minutes", async () => {
  const { tokens } = await signedInUser();
  clock.advance({ minutes: 15 });

  expect(await whoAmI(tokens)).toBeRefused(401, "not_signed_in");
});

test("a refresh gives a working access token", async () => {
  const { tokens } = await signedInUser();
  clock.advance({ days: 29 });

  expect((await whoAmI(await okBody(refresh(tokens)))).status).toBe(200);
});

test("a refresh token expires after 30 days unused", async () => {
  const { tokens } = await signedInUser();
  clock.advance({ days: 30 });

  expect((await refresh(tokens)).body.error).toBe("invalid_grant");
});

test("a refresh whose reply was lost can be repeated", async () => {
  const { tokens } = await signedInUser();
  await refresh(tokens);

  expect((await refresh(tokens)).status).toBe(200);
});

test("a refresh token ends once its successor is used", async () => {
  const { tokens } = await signedInUser();
  await refresh(await okBody(refresh(tokens)));

  expect((await refresh(tokens)).body.error).toBe("invalid_grant");
});

test("signing out ends the access token at once", async () => {
  const { tokens } = await signedInUser();

  await browser().post("/oauth/revoke").type("form").send({ token: tokens.refresh_token });

  expect(await whoAmI(tokens)).toBeRefused(401, "not_signed_in");
});

test("changing a password ends only the user's other sign-ins", async () => {
  const { school, user, tokens } = await signedInUser();
  const otherPhone = await signIn(school, user);

  await changePassword(tokens);

  expect((await whoAmI(tokens)).status).toBe(200);
  expect((await whoAmI(otherPhone)).status).toBe(401);
});

test("changing a password needs the current one", async () => {
  const { tokens } = await signedInUser();

  expect(await changePassword(tokens, "not my password")).toBeRefused(400, "wrong_password");
});

test("an administrator's password reset signs the user out", async () => {
  const { school, user, tokens } = await signedInUser();

  await school.admin.post(`/users/${user.id}/password-reset`);

  expect((await refresh(tokens)).body.error).toBe("invalid_grant");
});
