import { keysUnder, rowsUnder } from "./stored-json.js";

export const CACHE_PREFIX = "cache.";

// In characters. Android gives AsyncStorage 6 MB in all and 2 MB a row, and drafts need the rest.
export const CACHE_BUDGET = 2_500_000;
export const CACHE_ROW_LIMIT = 800_000;

export async function wipeCache(storage) {
  const keys = await keysUnder(storage, CACHE_PREFIX);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

/** Storage for cached reads, which drops the least recently written to stay within the budget. */
export function budgetedStorage(storage) {
  const sizes = new Map();

  function removeItem(key) {
    sizes.delete(key);
    return storage.removeItem(key);
  }

  function makeRoom() {
    let used = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    const removals = [];
    for (const [key, size] of sizes) {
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
      if (text.length > CACHE_ROW_LIMIT) return removeItem(key);
      sizes.delete(key);
      sizes.set(key, text.length);
      // AsyncStorage runs its calls in order, so the room is made first.
      return Promise.all([...makeRoom(), storage.setItem(key, text)]);
    },

    async entries() {
      const rows = await rowsUnder(storage, CACHE_PREFIX);
      for (const [key, text] of rows) sizes.set(key, text.length);
      return rows;
    },
  };
}
