import { expect, test, vi } from "vitest";
import { clearExpired } from "../../src/sweep.js";
import { backend, clock, newSchool, okBody } from "../support/backend.js";
import { schoolWithDevice } from "../support/boards.js";
import {
  addNewcomer,
  addSettledUser,
  exchangeCode,
  PASSWORD,
  refresh,
  signIn,
  submit,
  submitPassword,
  whoAmI,
} from "../support/oauth.js";
import { everyTable } from "../support/tables.js";

/** Uses every kind of secret once, and gives them. */
async function useEverySecret() {
  const school = await schoolWithDevice();
  const user = await addNewcomer(school);
  await submitPassword(school, { username: PASSWORD, password: "typed in the wrong box" });
  const redirect = await submit(await submitPassword(school, user), {
    newPassword: PASSWORD,
    confirmPassword: PASSWORD,
  });
  const tokens = await okBody(exchangeCode(redirect));
  await whoAmI(tokens);
  await refresh(tokens);
  const unusedRedirect = await submitPassword(school, { ...user, password: PASSWORD });
  const { pairingCode } = await okBody(
    school.admin.post("/devices", { name: "Spare", roomId: school.device.roomId }),
  );

  return [
    PASSWORD,
    user.temporaryPassword,
    new URL(unusedRedirect.headers.location).searchParams.get("code"),
    tokens.access_token,
    tokens.refresh_token,
    school.credential,
    school.device.pairingCode,
    pairingCode,
    pairingCode.replace("-", ""),
  ];
}

test("no password, token or pairing code reaches the log", async () => {
  const logs = [vi.spyOn(backend.parts.log, "info"), vi.spyOn(backend.parts.log, "error")];

  const secrets = await useEverySecret();

  const written = JSON.stringify(logs.map((log) => log.mock.calls));
  expect(written).toContain("POST /oauth/token 200");
  expect(secrets.filter((secret) => written.includes(secret))).toEqual([]);
});

test("no password, token or pairing code is stored as it is", async () => {
  const secrets = await useEverySecret();

  const stored = JSON.stringify(await everyTable(backend.databaseUrl));

  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

test("expired tokens and codes are cleared", async () => {
  await useEverySecret();
  clock.set("2098-01-01T00:00:00Z");

  await clearExpired(backend.parts);

  const tables = await everyTable(backend.databaseUrl);
  expect(tables).toMatchObject({
    refresh_tokens: [],
    sign_ins: [],
    authorization_codes: [],
    rate_counts: [],
  });
  expect(tables.devices.filter((json) => JSON.parse(json).pairing_code_hash)).toEqual([]);
});

test("clearing leaves a live sign-in alone", async () => {
  const school = await newSchool();
  const tokens = await signIn(school, await addSettledUser(school));
  clock.advance({ days: 29 });

  await clearExpired(backend.parts);

  expect((await refresh(tokens)).status).toBe(200);
});
