import { ruleQuery, ruleSchema } from "@chalkbell/shared/schemas/boards.js";
import { getRule, listRules, removeRule, saveRule } from "../../services/boards/rules.service.js";
import { recordRoutes } from "../record-routes.js";

export const router = recordRoutes({
  path: "/rules",
  permissions: { read: "rules.manage", write: "rules.manage" },
  schema: ruleSchema,
  query: ruleQuery,
  list: listRules,
  get: getRule,
  save: saveRule,
  remove: removeRule,
});
