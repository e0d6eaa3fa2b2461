import { sortBy, sum } from "es-toolkit";
import { keysUnder, rowsUnder } from "./stored-json.js";

export const CACHE_PREFIX = "cache.";

// In bytes. Android gives AsyncStorage 6 MB in all and 2 MB a row, and drafts need the rest.
export const CACHE_BUDGET = 3_000_000;
export const CACHE_ROW_LIMIT = 1_000_000;

const sizeOf = (key, text) => new TextEncoder().encode(key + text).length;

// Found without parsing, since the persister parses every row anyway while the app starts.
const fetchedAt = (text) => Number(text.match(/"dataUpdatedAt":(\d+)/)?.[1] ?? 0);

export async function wipeCache(storage) {
  const keys = await keysUnder(storage, CACHE_PREFIX);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Storage for cached reads, which drops the least recently fetched to stay within the budget. */
export function budgetedStorage(storage) {
  const sizesOldestFirst = new Map();

  function removeItem(key) {
    sizesOldestFirst.delete(key);
    return storage.removeItem(key);
  }

  function makeRoom() {
    let used = sum([...sizesOldestFirst.values()]);
    const removals = [];
    for (const [key, size] of sizesOldestFirst) {
      if (used <= CACHE_BUDGET) break;
      used -= size;
      removals.push(removeItem(key));
    }
    return removals;
  }

  return {
    getItem: (key) => storage.getItem(key),
    removeItem,

    async setItem(key, text) {
      const size = sizeOf(key, text);
      if (size > CACHE_ROW_LIMIT) return removeItem(key);
      sizesOldestFirst.delete(key);
      sizesOldestFirst.set(key, size);
      // AsyncStorage runs its calls in order, so the room is made first.
      return Promise.all([...makeRoom(), storage.setItem(key, text)]);
    },

    /** Counts a row as just written. Gives false if there is no such row. */
    touch(key) {
      const size = sizesOldestFirst.get(key);
      if (sizesOldestFirst.delete(key)) sizesOldestFirst.set(key, size);
      return size !== undefined;
    },

    async entries() {
      const rows = await rowsUnder(storage, CACHE_PREFIX);
      const dated = rows.map(([key, text]) => ({ key, text, time: fetchedAt(text) }));
      for (const { key, text } of sortBy(dated, ["time"]))
        sizesOldestFirst.set(key, sizeOf(key, text));
      return rows;
    },
  };
}
