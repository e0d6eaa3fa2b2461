import { isWithheld } from "./query-cache.js";

// A read's key is its path and parameters, so screens and fetching ahead share one cached copy.
export const readKey = (path, params = {}) => [path, params];

const readOf = (queryKey, ask) => ({
  queryKey,
  async queryFn({ client }) {
    try {
      return await ask();
    } catch (failure) {
      // A screen shows its copy after any other failure, so a refusal stands until it is lifted.
      const earlier = client.getQueryState(queryKey)?.error;
      throw isWithheld(earlier) && !isWithheld(failure) ? earlier : failure;
    }
  },
});

export const oneRead = (api, path, params) =>
  readOf(readKey(path, params), () => api.get(path, params));

/** Every page of a list, as one array. */
export const listRead = (api, path, params) =>
  readOf(readKey(path, params), () => api.getAll(path, params));
