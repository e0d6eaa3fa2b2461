import { missingQueries } from "./missing.queries.js";
import { sumQueries } from "./sums.queries.js";

export const reportQueries = (scope) => ({
  reports: {
    ...sumQueries(scope),
    ...missingQueries(scope),

    /** In the order of the class list, and without the cost of listing each class's students. */
    classNames: async (ids) =>
      scope
        .from("classes")
        .whereRaw("id = ANY(?)", [ids])
        .select("id", "name")
        .orderBy(["grade", "name"]),
  },
});
