import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import {
  candidateSchema,
  markingQuery,
  resultQuery,
  resultSchema,
} from "@chalkbell/shared/schemas/marking.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takes } from "../../middleware/takes.js";
import { getMarkingList } from "../../services/marking/marking-list.service.js";
import {
  getResult,
  listEarlierResults,
  listResults,
} from "../../services/marking/result-reading.service.js";
import {
  addResult,
  getMarkable,
  removeResult,
  replaceResult,
  requireMarkerOf,
} from "../../services/marking/results.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/results", allow("results.read"), takes({ query: resultQuery }), async (req, res) => {
  res.json(await listResults(req.school, req.input.query));
});

router.post(
  "/results",
  allow("results.write"),
  takes({ body: resultSchema }),
  permissionFirst(getMarkable, candidateSchema),
  async (req, res) => {
    res.status(201).json(await addResult(req.school, req.input.body));
  },
);

router.get("/results/:id", allow("results.read"), async (req, res) => {
  res.json(await getResult(req.school, req.params.id));
});

router.put(
  "/results/:id",
  allow("results.write"),
  takes({ body: withVersion(resultSchema) }),
  permissionFirst(requireMarkerOf),
  async (req, res) => {
    res.json(await replaceResult(req.school, req.params.id, req.input.body));
  },
);

router.delete("/results/:id", allow("results.write"), async (req, res) => {
  await removeResult(req.school, req.params.id);
  res.status(204).end();
});

router.get("/results/:id/history", allow("results.read"), async (req, res) => {
  res.json({ items: await listEarlierResults(req.school, req.params.id), nextCursor: null });
});

router.get(
  "/exams/:id/marking",
  allow("results.read"),
  takes({ query: markingQuery }),
  async (req, res) => {
    res.json(await getMarkingList(req.school, req.params.id, req.input.query));
  },
);
