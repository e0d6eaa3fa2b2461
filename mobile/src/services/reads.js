// A read's key is its path and parameters, so screens and fetching ahead share one cached copy.

export const readKey = (path, params = {}) => [path, params];

export const oneRead = (api, path, params) => ({
  queryKey: readKey(path, params),
  queryFn: () => api.get(path, params),
});

/** Every page of a list, as one array. */
export const listRead = (api, path, params) => ({
  queryKey: readKey(path, params),
  queryFn: () => api.getAll(path, params),
});
