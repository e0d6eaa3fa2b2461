import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../middleware/allow.js";
import { takes } from "../middleware/takes.js";
import { apiRouter } from "./router.js";

/**
 * GET and POST at `path`, and GET, PUT and DELETE at `path/:id`.
 * `save` takes the school, the body and the id. Without an `add`, a POST calls it with no id.
 */
export function recordRoutes({ path, permissions, schema, query, ...service }) {
  const { list, get, save, remove, add = save } = service;
  const [mayRead, mayWrite] = [allow(permissions.read), allow(permissions.write)];
  const router = apiRouter();

  router.get(path, mayRead, takes({ query }), async (req, res) => {
    res.json(await list(req.school, req.input.query));
  });

  router.post(path, mayWrite, takes({ body: schema }), async (req, res) => {
    res.status(201).json(await add(req.school, req.input.body));
  });

  router.get(`${path}/:id`, mayRead, async (req, res) => {
    res.json(await get(req.school, req.params.id));
  });

  router.put(`${path}/:id`, mayWrite, takes({ body: withVersion(schema) }), async (req, res) => {
    res.json(await save(req.school, req.input.body, req.params.id));
  });

  router.delete(`${path}/:id`, mayWrite, async (req, res) => {
    await remove(req.school, req.params.id);
    res.status(204).end();
  });

  return router;
}
