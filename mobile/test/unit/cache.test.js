import { startFakeApi } from "@chalkbell/dev/fake-api/index.js";
import { openTestSchool } from "@chalkbell/dev/support/test-school.js";
import { range, sumBy } from "es-toolkit";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { CACHE_BUDGET, CACHE_ROW_LIMIT } from "../../src/services/cache-storage.js";
import { createAheadFetcher, FRESH_FOR_MS } from "../../src/services/fetch-ahead.js";
import { openQueryCache, reviseReads } from "../../src/services/query-cache.js";
import { MOST_STUDENTS, readAhead } from "../../src/services/reads-ahead.js";
import { oneRead, readKey } from "../../src/services/reads.js";
import { diskOf, startServices } from "../support/bare-phone.js";
import { memoryStorage } from "../support/memory-storage.js";

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A function that gives what the next start of the app finds cached. */
async function afterRestart(storage, userId = "ayse") {
  await settled();
  const { queryClient } = await openQueryCache(storage, userId);
  return (path, params) => queryClient.getQueryData(readKey(path, params));
}

describe("the cache", () => {
  // Two bytes a letter, so that three of these fit the budget and four do not.
  const LARGE = "ş".repeat(CACHE_BUDGET / 8);

  async function cacheOn(storage = memoryStorage()) {
    const cache = await openQueryCache(storage, "ayse");
    async function keep(path, reply, ageMs = 0) {
      cache.queryClient.setQueryData(readKey(path), reply, { updatedAt: Date.now() - ageMs });
      await settled();
    }
    async function kept(paths) {
      const cached = await afterRestart(storage);
      return paths.filter((path) => cached(path));
    }
    return { ...cache, storage, keep, kept };
  }

  test("stays within its budget in bytes", async () => {
    const { storage, keep } = await cacheOn();

    for (const number of range(10)) await keep(`/${number}`, LARGE);

    expect(sumBy([...storage.rows.values()], (text) => Buffer.byteLength(text))).toBeLessThan(
      CACHE_BUDGET,
    );
  });

  test("never drops a draft to make room", async () => {
    const { storage, keep } = await cacheOn();
    await storage.setItem("draft.ayse.1", "{}");

    for (const number of range(10)) await keep(`/${number}`, LARGE);

    expect(storage.rows.has("draft.ayse.1")).toBe(true);
  });

  test("drops the least recently fetched read first, also after a restart", async () => {
    const before = await cacheOn();
    await before.keep("/a", LARGE, 1000);
    await before.keep("/oldest", LARGE, 3000);
    await before.keep("/b", LARGE, 2000);
    const { keep, kept } = await cacheOn(before.storage);

    await keep("/c", LARGE);

    expect(await kept(["/oldest", "/a", "/b", "/c"])).toEqual(["/a", "/b", "/c"]);
  });

  test("takes back an important read that others had pushed out", async () => {
    const { keep, kept, keepLongest } = await cacheOn();
    for (const path of ["/important", "/a", "/b", "/c"]) await keep(path, LARGE);

    keepLongest(readKey("/important"));

    expect(await kept(["/important", "/a"])).toEqual(["/important"]);
  });

  test("keeps no older copy of a reply that has outgrown a row", async () => {
    const { keep, kept } = await cacheOn();
    await keep("/list", "short");

    await keep("/list", "x".repeat(CACHE_ROW_LIMIT));

    expect(await kept(["/list"])).toEqual([]);
  });

  test("forgets a read that the server now refuses", async () => {
    const { queryClient, keep, kept } = await cacheOn();
    await keep("/seating", "names");

    const queryFn = () => Promise.reject({ status: 403 });
    await queryClient
      .query({ queryKey: readKey("/seating"), queryFn, staleTime: 0 })
      .catch(() => {});

    expect(await kept(["/seating"])).toEqual([]);
  });

  test("does not bring a refused read back when the server then falls silent", async () => {
    const { queryClient, keep } = await cacheOn();
    await keep("/seating", "names");
    const get = vi.fn().mockRejectedValueOnce({ status: 403 }).mockRejectedValue({ status: 0 });
    const read = () => queryClient.query({ ...oneRead({ get }, "/seating"), staleTime: 0 });
    await read().catch(() => {});

    await expect(read()).rejects.toEqual({ status: 403 });
  });

  test("shows a write even when a reply from before it arrives afterwards", async () => {
    const { queryClient, keep } = await cacheOn();
    await keep("/plans", []);
    const queryFn = () => settled().then(() => []);
    const late = queryClient.query({ queryKey: readKey("/plans"), queryFn, staleTime: 0 });

    await reviseReads(queryClient, "/plans", (plans) => [...plans, "Sets"]);

    await late.then(settled);
    expect(queryClient.getQueryData(readKey("/plans"))).toEqual(["Sets"]);
  });
});

describe("fetching ahead", async () => {
  const fake = await startFakeApi();
  afterAll(fake.stop);
  afterEach(() => {
    fake.setFault();
    vi.useRealTimers();
  });

  async function supervisorOnDutySoon() {
    const school = await openTestSchool(fake);
    const { teacher: user, institution } = school;
    const classIds = [(await school.addClass({ students: 3 })).id];
    const start = inHours(2);
    const session = await school.addSession({ start, classIds, supervisorIds: [user.id] });
    const storage = await diskOf(fake, user);
    const { api, server, setOnline } = await startServices({ fake, user, storage });
    const cache = await openQueryCache(storage, user.id);
    const profile = { user, institution };
    const { run } = createAheadFetcher({ api, cache, profile, isOnline: server.isOnline });
    return { school, session, api, run, setOnline, restart: () => afterRestart(storage, user.id) };
  }

  test("keeps what a supervisor's screens read, exactly as the server gives it", async () => {
    const { session, api, run, restart } = await supervisorOnDutySoon();
    const { id, examId } = session;

    await run();

    const cached = await restart();
    for (const read of [
      [`/sessions/${id}`],
      [`/sessions/${id}/seating`],
      [`/exams/${examId}`],
      [`/exams/${examId}/marking`],
      [`/exams/${examId}/marking`, { sessionId: id }],
      ["/reports"],
      ["/reports/trend"],
    ])
      expect(cached(...read)).toEqual(await api.get(...read));
  });

  test("asks for nothing that is still fresh", async () => {
    const { run } = await supervisorOnDutySoon();
    await run();
    fake.requests.length = 0;

    await run();

    expect(fake.requests).toEqual([]);
  });

  test("asks again for a duty's students once they are no longer fresh", async () => {
    const { session, run } = await supervisorOnDutySoon();
    await run();
    fake.requests.length = 0;
    vi.setSystemTime(Date.now() + FRESH_FOR_MS);

    await run();

    expect(fake.requests).toContain(`GET /api/sessions/${session.id}/seating`);
  });

  test.each([{ status: 500 }, { offline: true, times: 1 }])(
    "gets past a read that meets %o",
    async (fault) => {
      const { session, run, setOnline, restart } = await supervisorOnDutySoon();
      fake.setFault({ ...fault, path: "/api/reports" });
      await run();
      setOnline(true);

      await run();

      expect((await restart())(`/sessions/${session.id}/seating`)).toBeDefined();
    },
  );

  test("takes only the nearest of many large duties, and the very nearest last", async () => {
    const sessions = range(1, 9).map((hours) => ({
      id: `in-${hours}h`,
      start: inHours(hours),
      supervisorIds: ["ayse"],
      studentCount: MOST_STUDENTS / 2,
    }));
    const one = vi.fn();
    const reader = { one, list: (path) => (path === "/sessions" ? sessions : []), fill() {} };

    await readAhead(reader, { user: { id: "ayse" }, institution: { timeZone: "UTC" } });

    const seatings = one.mock.calls
      .map(([path]) => path)
      .filter((path) => path.endsWith("/seating"));
    expect(seatings).toEqual(["/sessions/in-2h/seating", "/sessions/in-1h/seating"]);
  });
});
