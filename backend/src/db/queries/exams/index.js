import { examQueries } from "./exams.queries.js";
import { rosterQueries } from "./rosters.queries.js";
import { sessionQueries } from "./sessions.queries.js";

export const examAreaQueries = (scope) => ({
  exams: examQueries(scope),
  sessions: sessionQueries(scope),
  rosters: rosterQueries(scope),
});
