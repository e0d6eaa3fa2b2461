import { MINUTE_MS } from "../time.js";

export const BOARD_ACTIONS = ["lock", "unlock", "shutdown", "message"];
export const LOCK_ACTIONS = ["lock", "unlock"];
export const COMMAND_STATUSES = ["pending", "delivered", "done", "failed", "expired"];
export const COMMAND_LIFE_MS = 10 * MINUTE_MS;

export const hasEnded = ({ status }) => status !== "pending" && status !== "delivered";

/** The command as the clock leaves it: expired if never picked up, failed if never answered. */
export function commandAt(command, now) {
  const isOverdue = (since) => now - new Date(since) >= COMMAND_LIFE_MS;
  if (command.status === "pending" && isOverdue(command.issuedAt)) {
    return { ...command, status: "expired" };
  }
  if (command.status === "delivered" && isOverdue(command.deliveredAt)) {
    return { ...command, status: "failed", failure: { code: "command_unanswered", details: {} } };
  }
  return command;
}

/** Only a message has a payload. */
export const payloadFor = (action, payload) => (action === "message" ? payload : {});
