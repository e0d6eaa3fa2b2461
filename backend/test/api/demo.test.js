import { expect, test } from "vitest";
import { loadDemoOnce } from "../../../dev/demo/index.js";
import { openMemoryDatabase } from "../../../dev/memory-store/index.js";
import { openTestSchool } from "../../../dev/support/test-school.js";
import { backend } from "../support/backend.js";

const codesIn = async ({ database }) => (await database.institutions.all()).map(({ code }) => code);

test("the demo is loaded once, however often it is asked for", async () => {
  await loadDemoOnce(backend.parts);
  await loadDemoOnce(backend.parts);

  expect(await codesIn(backend.parts)).toEqual(["DEMO", "EXPIRED"]);
});

test("the demo is never added beside a real school", async () => {
  const parts = { ...backend.parts, database: openMemoryDatabase() };
  await openTestSchool({ parts }, { code: "REAL" });

  await loadDemoOnce(parts);

  expect(await codesIn(parts)).toEqual(["REAL"]);
});
