import { setImmediate } from "node:timers/promises";
import { range, sumBy } from "es-toolkit";
import { describe, expect, test, vi } from "vitest";
import { CACHE_BUDGET, CACHE_ROW_LIMIT } from "../../src/services/cache-storage.js";
import { openQueryCache, reviseReads } from "../../src/services/query-cache.js";
import { oneRead, readKey } from "../../src/services/reads.js";
import { memoryStorage } from "../support/memory-storage.js";
import { afterRestart } from "../support/restarted-cache.js";

describe("the cache", () => {
  // Two bytes a letter, so that three of these fit the budget and four do not.
  const LARGE = "ş".repeat(CACHE_BUDGET / 8);

  async function cacheOn(storage = memoryStorage()) {
    const cache = await openQueryCache(storage, "ayse");
    async function keep(path, reply, ageMs = 0) {
      cache.queryClient.setQueryData(readKey(path), reply, { updatedAt: Date.now() - ageMs });
      await setImmediate();
    }
    async function kept(paths) {
      const cached = await afterRestart(storage, "ayse");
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
    const queryFn = () => setImmediate([]);
    const late = queryClient.query({ queryKey: readKey("/plans"), queryFn, staleTime: 0 });

    await reviseReads(queryClient, "/plans", (plans) => [...plans, "Sets"]);

    await late;
    await setImmediate();
    expect(queryClient.getQueryData(readKey("/plans"))).toEqual(["Sets"]);
  });
});
