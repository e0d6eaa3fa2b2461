import { accountQueries, accountServerQueries } from "./accounts/index.js";
import { boardQueries, boardServerQueries } from "./boards/index.js";
import { examAreaQueries } from "./exams/index.js";
import { markingQueries } from "./marking/index.js";
import { planQueries } from "./plans/plans.queries.js";
import { reportQueries } from "./reports/index.js";
import { schoolRecordQueries } from "./school/index.js";
import { seatQueries } from "./seating/seats.queries.js";
import { sheetQueries } from "./sheets/sheets.queries.js";

/** The queries of one school's store. */
export const schoolQueries = (scope) => ({
  ...accountQueries(scope),
  ...schoolRecordQueries(scope),
  ...examAreaQueries(scope),
  ...markingQueries(scope),
  ...reportQueries(scope),
  ...boardQueries(scope),
  seats: seatQueries(scope),
  sheets: sheetQueries(scope),
  plans: planQueries(scope),
});

/** The few queries that run before the school is known. */
export const serverQueries = (db) => ({ ...accountServerQueries(db), ...boardServerQueries(db) });
