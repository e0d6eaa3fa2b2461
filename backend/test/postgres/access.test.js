import { beforeAll, describe, expect, test } from "vitest";
import { sampleRequest, sendRequest, servedRoutes } from "../../../dev/support/sample-requests.js";
import { ACCESS, ANYONE } from "../support/access-table.js";
import { backend, newSchool } from "../support/backend.js";
import { furnishedSchool } from "../support/furnished-school.js";

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let untouched;
let unlicensed;

beforeAll(async () => {
  untouched = await furnishedSchool();
  unlicensed = await furnishedSchool();
  await unlicensed.store.institution.update({ licenceExpires: "2026-12-31" });
});

const tokenOf = (caller, school) =>
  caller === "board" ? school.credential : school[caller]?.token();

const call = (route, school, caller) =>
  sendRequest(backend, sampleRequest(route, school), tokenOf(caller, school));

test("the access table has every route, and no other", () => {
  expect(
    servedRoutes(backend)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(Object.keys(ACCESS).sort());
});

test.each(Object.entries(ACCESS))("%s lets in only %j", async (route, allowed) => {
  const school = route.startsWith("GET") ? untouched : await furnishedSchool();
  const admitted = [];

  // The least trusted go first, since an allowed DELETE leaves nothing to be refused.
  for (const caller of ANYONE.toReversed()) {
    const { status } = await call(route, school, caller);
    if (![401, 403].includes(status)) admitted.unshift(caller);
  }

  expect(admitted).toEqual(allowed);
});

describe("a malformed write", () => {
  const closedToTeachers = Object.keys(ACCESS).filter(
    (route) =>
      /^(POST|PUT)/.test(route) &&
      ACCESS[route][0] === "admin" &&
      !ACCESS[route].includes("teacher"),
  );
  // Every such route is left with the ids that say what it is about, and little else that is valid.
  const NONSENSE = { version: "x", type: "x", questions: "x", answers: "x", entries: "x" };

  test.each(closedToTeachers)("to %s is refused for permission first", async (route) => {
    const { method, path, body } = sampleRequest(route, untouched);
    const request = { method, path, body: { ...body, ...NONSENSE } };

    const response = await sendRequest(backend, request, untouched.teacher.token());

    expect(response).toBeRefused(403, "not_permitted");
  });
});

describe("once the licence has expired", () => {
  const guarded = Object.entries(ACCESS).filter(
    ([route, allowed]) => allowed !== ANYONE && route !== "GET /api/me",
  );

  test.each(guarded)("%s is refused", async (route, [caller]) => {
    expect(await call(route, unlicensed, caller)).toBeRefused(403, "licence_inactive");
  });
});

describe("another school's administrator", () => {
  const forStaff = Object.keys(ACCESS).filter(
    (route) => ACCESS[route] !== ANYONE && ACCESS[route].includes("admin"),
  );

  test.each(forStaff)("finds nothing of this school at %s", async (route) => {
    const { admin: stranger } = await newSchool();
    const request = sampleRequest(route, untouched);
    const ownIds = new Set(JSON.stringify([untouched.one, untouched.manager]).match(ID));
    const ownIdsIn = (text = "") => (text.match(ID) ?? []).filter((id) => ownIds.has(id));

    const response = await sendRequest(backend, request, stranger.token());

    expect({ isNotFound: response.status === 404, leaked: ownIdsIn(response.text) }).toEqual({
      isNotFound: ownIdsIn(JSON.stringify(request)).length > 0,
      leaked: [],
    });
  });
});
