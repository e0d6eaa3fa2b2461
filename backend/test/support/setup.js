import { beforeAll, beforeEach, expect, inject } from "vitest";
import { openMemoryDatabase } from "../../../dev/memory-store/index.js";
import { createScratchDatabase } from "../../../dev/support/databases.js";
import { startLocalBackend } from "../../../dev/support/local-backend.js";
import { openDatabase } from "../../src/db/database.js";
import { backend, clock, TEST_START } from "./backend.js";

let seed;

beforeAll(async () => {
  const scratch =
    inject("store") === "postgres" && (await createScratchDatabase(inject("templateUrl")));
  const database = scratch ? openDatabase(scratch.url) : openMemoryDatabase();
  const running = await startLocalBackend({ database, now: clock.now, newSeed: () => (seed += 1) });
  Object.assign(backend, running, { databaseUrl: scratch.url });

  return async () => {
    await running.stop();
    if (scratch) await scratch.drop();
  };
});

beforeEach(() => {
  clock.set(TEST_START);
  seed = 0;
});

expect.extend({
  toBeRefused(response, status, code) {
    const actual = { status: response.status, code: response.body.code };
    return {
      pass: actual.status === status && actual.code === code,
      message: () => `expected ${status} ${code}, and got ${response.status} ${response.text}`,
    };
  },
});
