import { recordQueries } from "../../record-driver.js";

export const RULE = {
  table: "rules",
  fields: ["name", "action", "payload", "days", "time", "enabled"],
  sortBy: ["time", "name"],
  links: { deviceIds: { table: "ruleDevices", owner: "ruleId", member: "deviceId" } },
};

const filters = {
  lastRunOutside: (query, span) =>
    query.where((either) => either.whereNull("lastRun").orWhereNotBetween("lastRun", span)),
};

export const ruleQueries = (scope) =>
  recordQueries(scope, RULE, { filters, computed: { lastRun: "last_run" } });
