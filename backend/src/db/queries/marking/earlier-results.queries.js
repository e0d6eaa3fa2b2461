import { recordQueries } from "../../record-driver.js";
import { columnOf } from "../column-of.js";

export const EARLIER_RESULT = {
  table: "earlierResults",
  fields: [
    "examId",
    "studentId",
    "position",
    "answers",
    "score",
    "source",
    "enteredBy",
    "updatedAt",
    "changedBy",
    "changedAt",
    "change",
  ],
  sortBy: ["position"],
};

const nameOf = (key) => columnOf("users", "display_name", { owner: "earlier_results", key });

const computed = { enteredByName: nameOf("entered_by"), changedByName: nameOf("changed_by") };

export const earlierResultQueries = (scope) => recordQueries(scope, EARLIER_RESULT, { computed });
