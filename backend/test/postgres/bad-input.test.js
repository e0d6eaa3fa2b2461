import { readdirSync, readFileSync } from "node:fs";
import { flattenObject } from "es-toolkit";
import { set } from "es-toolkit/compat";
import fc from "fast-check";
import supertest from "supertest";
import { beforeAll, expect, test } from "vitest";
import { sampleRequest, sendRequest, servedRoutes } from "../../../dev/support/sample-requests.js";
import { photographSheet } from "../../../dev/sheet-photos/index.js";
import { ACCESS } from "../support/access-table.js";
import { backend } from "../support/backend.js";
import { furnishedSchool } from "../support/furnished-school.js";
import { openSignInPage, submit } from "../support/oauth.js";

// For a longer hunt: BAD_INPUT_SEED=7 BAD_INPUT_RUNS=300 npx vitest run bad-input
const OPTIONS = {
  seed: Number(process.env.BAD_INPUT_SEED ?? 1),
  numRuns: Number(process.env.BAD_INPUT_RUNS ?? 12),
  endOnFailure: true,
};
const FIXTURES = new URL("../fixtures/imports/", import.meta.url);

const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString("base64url");
const NO_ID = "00000000-0000-0000-0000-000000000000";

const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom("", " ", "a\0b", "'; --", "?", "%", "\\", "__proto__", "x".repeat(3000), NO_ID),
  fc.constantFrom(
    "0000-01-01",
    "2999-12-31",
    "2027-02-30",
    "0000-01-01T00:00:00Z",
    "24:00",
    "1e99",
    "-1",
  ),
  fc.array(fc.constantFrom("a\0", 1.5, 1e30, NO_ID), { maxLength: 3 }).map(cursorOf),
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, undefined, [], {}, 0, -1, 0.5, 2 ** 31, 1e308, "\ud800", [NO_ID]),
);

let school;
let routes;

beforeAll(async () => {
  school = await furnishedSchool();
  routes = servedRoutes(backend);
});

const neverFaults = (inputs, send) =>
  fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      expect((await send(input)).status).toBeLessThan(500);
    }),
    OPTIONS,
  );

/** A well-formed request with one thing spoiled, so that it gets as deep as it can. */
function spoiled(request, schemas) {
  const body = JSON.parse(JSON.stringify(request.body ?? {}));
  const taken = Object.keys(schemas?.body?.shape ?? {});
  const nested = Object.keys(flattenObject(body)).filter((path) =>
    taken.some((field) => path.startsWith(`${field}.`)),
  );
  const parameters = Object.keys(schemas?.query?.shape ?? {});

  const spoilings = [
    awkwardText.map((text) => ({
      path: request.path.replace(/[0-9a-f-]{36}/, encodeURIComponent(text)),
    })),
    ...parameters.map((name) =>
      awkwardText.map((text) => ({ query: { ...request.query, [name]: text } })),
    ),
    ...[...taken, ...nested].map((path) =>
      awkwardValue.map((value) => ({ body: set(structuredClone(body), path, value) })),
    ),
  ];
  return fc.oneof(...spoilings).map((change) => ({ ...request, ...change }));
}

/** The file with some bytes overwritten, and perhaps cut short. */
function damaged(original) {
  const offset = fc.noBias(fc.nat(original.length - 1));
  const changes = fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 8 });
  return fc.tuple(changes, fc.option(offset, { nil: undefined, freq: 2 })).map(([pairs, end]) => {
    const bytes = Buffer.from(original);
    for (const [at, byte] of pairs) bytes[at] = byte;
    return bytes.subarray(0, end);
  });
}

test.each(Object.keys(ACCESS))("spoiled input to %s never gives a 500", async (name) => {
  // A spoiled request that is still valid may replace the board's credential or the user's password.
  const own = /pairing|password/.test(name) ? await furnishedSchool() : school;
  const { schemas } = routes.find((route) => route.name === name);
  const token = name.includes("/board/") ? own.credential : own.admin.token();

  await neverFaults(spoiled(sampleRequest(name, own), schemas), (request) =>
    sendRequest(backend, request, token),
  );
});

test("a spoiled field of the sign-in form never gives a 500", async () => {
  const page = await openSignInPage(school);
  const field = fc.constantFrom(
    "username",
    "password",
    "ticket",
    "state",
    "institution",
    "redirect_uri",
  );

  await neverFaults(fc.tuple(field, awkwardText), ([name, text]) => submit(page, { [name]: text }));
});

test.each(readdirSync(FIXTURES).filter((file) => !file.endsWith(".json")))(
  "a damaged %s never gives a 500",
  (file) =>
    neverFaults(damaged(readFileSync(new URL(file, FIXTURES))), (bytes) =>
      school.admin.post(`/imports/${file.split("-")[0]}`).attach("file", bytes, file),
    ),
);

test("a damaged photo never gives a 500", async () => {
  const { admin, one } = school;
  const { text: html } = await admin.get(`/sessions/${one.sessions.id}/print/answer-sheets`);
  const photo = await photographSheet({ html, studentId: one.students.id, marks: ["A", "B"] });

  await neverFaults(damaged(photo), (bytes) =>
    admin.post(`/exams/${one.exams.id}/scans`).attach("photo", bytes, "sheet.jpg"),
  );
});

const postRaw = (text) =>
  supertest(backend.url)
    .post("/api/rooms")
    .auth(school.admin.token(), { type: "bearer" })
    .type("json")
    .send(text);

test("broken JSON is refused", async () => {
  expect(await postRaw('{"name":')).toBeRefused(400, "unreadable_request");
});

test("more than 4 MB of JSON is refused", async () => {
  expect(await postRaw(JSON.stringify({ name: "x".repeat(5e6) }))).toBeRefused(413, "too_large");
});
