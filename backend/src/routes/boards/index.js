import { router as commandRoutes } from "./commands.routes.js";
import { router as deviceRecordRoutes } from "./devices.routes.js";
import { router as ruleRoutes } from "./rules.routes.js";
import { unlockCodeRoutes } from "./unlock-codes.routes.js";

export { agentRoutes } from "./agent.routes.js";

export const deviceRoutes = (parts) => [
  deviceRecordRoutes,
  commandRoutes,
  ruleRoutes,
  unlockCodeRoutes(parts),
];
