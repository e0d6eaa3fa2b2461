import { agentQueries } from "./agents.queries.js";
import { commandQueries } from "./commands.queries.js";
import { deviceQueries } from "./devices.queries.js";
import { ruleQueries } from "./rules.queries.js";
import { unlockCodeQueries } from "./unlock-codes.queries.js";

export const boardQueries = (scope) => ({
  devices: deviceQueries(scope),
  commands: commandQueries(scope),
  rules: ruleQueries(scope),
  unlockCodes: unlockCodeQueries(scope),
});

export const boardServerQueries = (db) => ({ agents: agentQueries(db) });
