import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { planQuery, planSchema, planWeekQuery } from "@chalkbell/shared/schemas/plans.js";
import { allow } from "../../middleware/allow.js";
import { permissionFirst } from "../../middleware/permission-first.js";
import { takes } from "../../middleware/takes.js";
import {
  getPlan,
  listPlans,
  printWeek,
  removePlan,
  requireAuthorOf,
  savePlan,
} from "../../services/plans/plans.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/plans", allow("plans.read"), takes({ query: planQuery }), async (req, res) => {
  res.json(await listPlans(req.school, req.input.query));
});

router.post("/plans", allow("plans.write"), takes({ body: planSchema }), async (req, res) => {
  res.status(201).json(await savePlan(req.school, req.input.body));
});

router.get(
  "/plans/print/week",
  allow("plans.read"),
  takes({ query: planWeekQuery }),
  async (req, res) => {
    const page = await printWeek(req.school, req.input.query);
    res.type("html").send(page);
  },
);

router.get("/plans/:id", allow("plans.read"), async (req, res) => {
  res.json(await getPlan(req.school, req.params.id));
});

router.put(
  "/plans/:id",
  allow("plans.write"),
  takes({ body: withVersion(planSchema) }),
  permissionFirst(requireAuthorOf),
  async (req, res) => {
    res.json(await savePlan(req.school, { ...req.input.body, id: req.params.id }));
  },
);

router.delete("/plans/:id", allow("plans.write"), async (req, res) => {
  await removePlan(req.school, req.params.id);
  res.status(204).end();
});
