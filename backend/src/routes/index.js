import { accountRoutes } from "./accounts/account.routes.js";
import { authorizeRoutes } from "./accounts/authorize.routes.js";
import { publicRoutes } from "./accounts/public.routes.js";
import { tokenRoutes } from "./accounts/token.routes.js";
import { router as userRoutes } from "./accounts/users.routes.js";
import { agentRoutes } from "./boards/agent.routes.js";
import { router as commandRoutes } from "./boards/commands.routes.js";
import { router as deviceRoutes } from "./boards/devices.routes.js";
import { router as ruleRoutes } from "./boards/rules.routes.js";
import { unlockCodeRoutes } from "./boards/unlock-codes.routes.js";
import { router as examRoutes } from "./exams/exams.routes.js";
import { router as sessionRoutes } from "./exams/sessions.routes.js";
import { router as importRoutes } from "./imports/imports.routes.js";
import { router as keyRoutes } from "./marking/answer-keys.routes.js";
import { router as resultRoutes } from "./marking/results.routes.js";
import { openApiRoutes } from "./openapi.routes.js";
import { router as planRoutes } from "./plans/plans.routes.js";
import { router as exportRoutes } from "./reports/exports.routes.js";
import { router as reportRoutes } from "./reports/reports.routes.js";
import { router as lessonRoutes } from "./school/lessons.routes.js";
import { routers as schoolRecordRoutes } from "./school/records.routes.js";
import { router as setUpRoutes } from "./school/set-up.routes.js";
import { router as printPackRoutes } from "./seating/print.routes.js";
import { router as registerRoutes } from "./seating/register.routes.js";
import { router as seatingRoutes } from "./seating/seating.routes.js";
import { router as sheetRoutes } from "./sheets/sheets.routes.js";
import { router as weekRoutes } from "./weeks/exam-weeks.routes.js";

/** Every router, grouped by who calls it. Each spells out its paths in full below /oauth or /api. */
const productRoutes = (parts) => ({
  oauth: [authorizeRoutes(parts), tokenRoutes(parts)],
  // These take no user's token. The agent's routes check a board's credential themselves.
  open: [publicRoutes(parts), agentRoutes(parts)],
  signedIn: [
    accountRoutes(parts),
    userRoutes,
    ...schoolRecordRoutes,
    lessonRoutes,
    setUpRoutes,
    importRoutes,
    examRoutes,
    sessionRoutes,
    seatingRoutes,
    registerRoutes,
    printPackRoutes,
    weekRoutes,
    keyRoutes,
    resultRoutes,
    sheetRoutes,
    reportRoutes,
    exportRoutes,
    deviceRoutes,
    commandRoutes,
    ruleRoutes,
    unlockCodeRoutes(parts),
    planRoutes,
  ],
});

export function createRoutes(parts) {
  const routes = productRoutes(parts);
  return { ...routes, open: [...routes.open, openApiRoutes(routes, parts)] };
}
