import { accountRoutes } from "./accounts/account.routes.js";
import { authorizeRoutes } from "./accounts/authorize.routes.js";
import { publicRoutes } from "./accounts/public.routes.js";
import { tokenRoutes } from "./accounts/token.routes.js";
import { router as userRoutes } from "./accounts/users.routes.js";
import { agentRoutes, deviceRoutes } from "./boards/index.js";
import { router as examRoutes } from "./exams/exams.routes.js";
import { router as sessionRoutes } from "./exams/sessions.routes.js";
import { importRoutes } from "./imports/imports.routes.js";
import { markingRoutes } from "./marking/index.js";
import { openApiRoutes } from "./openapi.routes.js";
import { router as planRoutes } from "./plans/plans.routes.js";
import { reportRoutes } from "./reports/index.js";
import { schoolRoutes } from "./school/index.js";
import { seatingRoutes } from "./seating/index.js";
import { sheetRoutes } from "./sheets/sheets.routes.js";
import { weekRoutes } from "./weeks/exam-weeks.routes.js";

/** Every router, grouped by who calls it. Each spells out its paths in full below /oauth or /api. */
const productRoutes = (parts) => ({
  oauth: [authorizeRoutes(parts), tokenRoutes(parts)],
  // These take no user's token. The agent's routes check a board's credential themselves.
  open: [publicRoutes(parts), agentRoutes(parts)],
  signedIn: [
    accountRoutes(parts),
    userRoutes,
    ...schoolRoutes,
    importRoutes(parts),
    examRoutes,
    sessionRoutes,
    ...seatingRoutes,
    weekRoutes(parts),
    ...markingRoutes,
    sheetRoutes(parts),
    ...reportRoutes,
    ...deviceRoutes(parts),
    planRoutes,
  ],
});

export function createRoutes(parts) {
  const routes = productRoutes(parts);
  return { ...routes, open: [...routes.open, openApiRoutes(routes, parts)] };
}
