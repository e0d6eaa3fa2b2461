import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../middleware/allow.js";
import { takes } from "../middleware/takes.js";
import { pageOf } from "../services/records.js";
import { restoreRecord } from "../services/school/removal.service.js";
import { apiRouter } from "./router.js";

/** The routes of a kind of record that all staff read and administrators keep. */
export function keptRecordRoutes({
  records,
  schema,
  query,
  save,
  remove,
  list = (school, filter) => pageOf(school.store[records], filter),
  get = (school, id) => school.store[records].getById(id),
  add = save,
}) {
  const router = apiRouter();
  const path = `/${records}`;

  router.get(path, allow("school.read"), takes({ query }), async (req, res) => {
    res.json(await list(req.school, req.input.query));
  });

  router.post(path, allow("school.write"), takes({ body: schema }), async (req, res) => {
    res.status(201).json(await add(req.school, req.input.body));
  });

  router.get(`${path}/:id`, allow("school.read"), async (req, res) => {
    res.json(await get(req.school, req.params.id));
  });

  router.put(
    `${path}/:id`,
    allow("school.write"),
    takes({ body: withVersion(schema) }),
    async (req, res) => {
      res.json(await save(req.school, req.input.body, req.params.id));
    },
  );

  router.delete(`${path}/:id`, allow("school.write"), async (req, res) => {
    await remove(req.school, req.params.id);
    res.status(204).end();
  });

  // What DELETE would do: `{ outcome: "deleted" | "archived" }`, or the same refusal.
  router.get(`${path}/:id/removal`, allow("school.write"), async (req, res) => {
    res.json(await req.school.rehearse((school) => remove(school, req.params.id)));
  });

  router.post(`${path}/:id/restore`, allow("school.write"), async (req, res) => {
    res.json(await restoreRecord(req.school, records, req.params.id, save));
  });

  return router;
}
