/**
 * Every route of createRoutes, as `{ group, method, path }` with whatever its middleware
 * declares: `permission`, `schemas` and `fileField`.
 */
export function listRoutes(routes) {
  return Object.entries(routes).flatMap(([group, routers]) =>
    routers
      .flatMap((router) => router.stack)
      .map(({ route }) => ({
        group,
        method: Object.keys(route.methods)[0],
        path: (group === "oauth" ? "/oauth" : "/api") + route.path,
        ...Object.assign({}, ...route.stack.map((layer) => layer.handle)),
      })),
  );
}
