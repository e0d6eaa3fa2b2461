import { allow } from "../middleware/allow.js";
import { pageOf } from "../services/records.js";
import { restoreRecord } from "../services/school/removal.service.js";
import { recordRoutes } from "./record-routes.js";

/** The routes of a kind of record that all staff read and administrators keep. */
export function keptRecordRoutes({ records, ...options }) {
  const { save, remove } = options;
  const path = `/${records}`;
  const router = recordRoutes({
    path,
    permissions: { read: "school.read", write: "school.write" },
    list: (school, filter) => pageOf(school.store[records], filter),
    get: (school, id) => school.store[records].getById(id),
    ...options,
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
