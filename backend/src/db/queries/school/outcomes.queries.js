import { foldForSearch } from "@chalkbell/shared/text.js";
import { recordQueries } from "../../record-driver.js";

export const OUTCOME = {
  table: "outcomes",
  fields: ["subjectId", "code", "text", "archived"],
  sortBy: ["code"],
  defaults: { archived: false },
  derive: (outcome) => ({ searchText: foldForSearch(`${outcome.code} ${outcome.text}`) }),
};

export const outcomeQueries = (scope) => recordQueries(scope, OUTCOME);
