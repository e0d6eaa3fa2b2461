import { execFile } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { mapValues, omit } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { createEmptyDatabase } from "../../../dev/support/databases.js";
import { readSettings } from "../../src/config/settings.js";
import { backend, clock, newSchool } from "../support/backend.js";
import { furnishedSchool } from "../support/furnished-school.js";
import { browser, submitPassword } from "../support/oauth.js";
import { everyTable } from "../support/tables.js";

const run = promisify(execFile);

const program = (script, args, env) =>
  run(process.execPath, [path.join(import.meta.dirname, "../../src", script), ...args], { env });

function operator(command, options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return program("operator.js", [command, ...flags], { DATABASE_URL: backend.databaseUrl });
}

const printedPassword = ({ stdout }) => stdout.match(/Temporary password: (\S+)\n$/)[1];

async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "chalkbell-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

const SOUND_SETTINGS = {
  DATABASE_URL: "postgres://localhost/chalkbell",
  PUBLIC_URL: "https://chalkbell.example",
  TOKEN_SECRET: "9f2c4e6a8b0d1f3a5c7e9b2d4f6a8c0e",
  TRUST_PROXY: "1",
};

test.each([
  [{ TRUST_PROXY: undefined }, "Set TLS_CERT_FILE and TLS_KEY_FILE"],
  [{ TRUST_PROXY: "false" }, "TRUST_PROXY must be"],
  [{ TOKEN_SECRET: "9f2c4e6a8b0d1f3a" }, "TOKEN_SECRET must be"],
  [{ TOKEN_SECRET: "a".repeat(64) }, "TOKEN_SECRET must be"],
])("the server refuses to start with %o", (settings, message) => {
  expect(() => readSettings({ ...SOUND_SETTINGS, ...settings })).toThrow(message);
});

test("a missing database gets two lines of advice and no stack trace", async () => {
  const start = program("server.js", [], {
    ...SOUND_SETTINGS,
    DATABASE_URL: `${backend.databaseUrl}_missing`,
  });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*has no database.*\nCreate it.*\n$/),
  });
});

test("a new institution's administrator signs in with the printed password", async () => {
  clock.set(Date.now());
  const output = await operator("create-institution", {
    code: "ataturk",
    name: "Atatürk Lisesi",
    "time-zone": "Europe/Istanbul",
    "licence-expires": "2099-08-31",
    admin: "mudur",
  });

  const page = await submitPassword(
    { institution: { code: "ataturk" } },
    { username: "mudur", password: printedPassword(output) },
  );

  expect(page.text).toContain('name="newPassword"');
});

test("the operator resets an administrator's password", async () => {
  clock.set(Date.now());
  const school = await newSchool();

  const output = await operator("reset-password", {
    code: school.institution.code,
    admin: "admin",
  });

  expect(
    (await submitPassword(school, { username: "admin", password: printedPassword(output) })).status,
  ).toBe(200);
});

test("an ended licence applies to the next request", async () => {
  const { admin, institution } = await newSchool();

  await operator("set-licence", { code: institution.code, "licence-expires": "2026-01-01" });

  expect(await admin.get("/rooms")).toBeRefused(403, "licence_inactive");
});

test("an export holds one institution's records and none of its secrets", async () => {
  const { institution, one } = await furnishedSchool();
  const neighbour = await furnishedSchool();
  const to = path.join(await scratchFolder(), "export");

  await operator("export-institution", { code: institution.code, to });

  const texts = await Promise.all(
    (await readdir(to)).map((file) => readFile(path.join(to, file), "utf8")),
  );
  const exported = texts.join();
  expect(Object.keys(one).filter((kind) => !exported.includes(one[kind].id))).toEqual([]);
  expect(exported).not.toMatch(new RegExp(`hash"|${neighbour.institution.id}`));
});

test("deleting an institution removes all of its rows and nobody else's", async () => {
  const { institution } = await furnishedSchool();
  await furnishedSchool();
  const records = async () => omit(await everyTable(backend.databaseUrl), ["rate_counts"]);
  const before = await records();

  await operator("delete-institution", {
    code: institution.code,
    "confirm-name": institution.name,
  });

  expect(await records()).toEqual(
    mapValues(before, (rows) => rows.filter((row) => !row.includes(institution.id))),
  );
});

test("an institution is not deleted under a wrong name", async () => {
  const { institution } = await newSchool();

  await expect(
    operator("delete-institution", { code: institution.code, "confirm-name": "Another" }),
  ).rejects.toThrow("Nothing was deleted");
});

test("a restored dump matches the original in every table", async () => {
  await furnishedSchool();
  const dump = path.join(await scratchFolder(), "chalkbell.dump");
  const restored = await createEmptyDatabase();
  onTestFinished(restored.drop);

  await run("pg_dump", ["--format=custom", `--file=${dump}`, backend.databaseUrl]);
  await run("pg_restore", ["--no-owner", "--single-transaction", `--dbname=${restored.url}`, dump]);

  expect(await everyTable(restored.url)).toEqual(await everyTable(backend.databaseUrl));
});

test("the OpenAPI document carries the limits that a route checks", async () => {
  const { body } = await browser().get("/api/openapi.json");

  const { schema } = body.paths["/api/sessions/{id}"].put.requestBody.content["application/json"];

  expect(schema.properties.durationMin).toMatchObject({ minimum: 10, maximum: 300 });
});

test("the OpenAPI document is compressed", async () => {
  const { headers } = await browser().get("/api/openapi.json");

  expect(headers["content-encoding"]).toBe("gzip");
});
