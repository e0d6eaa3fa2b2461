import { ruleQuery, ruleSchema } from "@chalkbell/shared/schemas/boards.js";
import { withVersion } from "@chalkbell/shared/schemas/fields.js";
import { allow } from "../../middleware/allow.js";
import { takes } from "../../middleware/takes.js";
import { getRule, listRules, removeRule, saveRule } from "../../services/boards/rules.service.js";
import { apiRouter } from "../router.js";

export const router = apiRouter();

router.get("/rules", allow("rules.manage"), takes({ query: ruleQuery }), async (req, res) => {
  res.json(await listRules(req.school, req.input.query));
});

router.post("/rules", allow("rules.manage"), takes({ body: ruleSchema }), async (req, res) => {
  res.status(201).json(await saveRule(req.school, req.input.body));
});

router.get("/rules/:id", allow("rules.manage"), async (req, res) => {
  res.json(await getRule(req.school, req.params.id));
});

router.put(
  "/rules/:id",
  allow("rules.manage"),
  takes({ body: withVersion(ruleSchema) }),
  async (req, res) => {
    res.json(await saveRule(req.school, req.input.body, req.params.id));
  },
);

router.delete("/rules/:id", allow("rules.manage"), async (req, res) => {
  await removeRule(req.school, req.params.id);
  res.status(204).end();
});
