/** One JSON value under one key. `read` gives null when there is none. */
export const storedJson = (storage, key) => ({
  read: async () => JSON.parse(await storage.getItem(key)),
  write: (value) => storage.setItem(key, JSON.stringify(value)),
  remove: () => storage.removeItem(key),
});

export const keysUnder = async (storage, prefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** `[key, text]` for every row whose key starts with the prefix. */
export async function rowsUnder(storage, prefix) {
  const keys = await keysUnder(storage, prefix);
  return Promise.all(keys.map(async (key) => [key, await storage.getItem(key)]));
}
