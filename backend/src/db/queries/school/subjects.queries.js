import { recordQueries } from "../../record-driver.js";
import { nameColumns } from "./name-columns.js";

export const SUBJECT = {
  table: "subjects",
  fields: ["name", "archived"],
  sortBy: ["name"],
  defaults: { archived: false },
  derive: nameColumns,
};

export const subjectQueries = (scope) => recordQueries(scope, SUBJECT);
