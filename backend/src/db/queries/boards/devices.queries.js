import { recordQueries } from "../../record-driver.js";
import { columnOf } from "../column-of.js";

export const DEVICE = { table: "devices", fields: ["roomId", "name"], sortBy: ["name"] };

// What pairing and the board write is read-only here, so that an edit cannot put back an old value.
const computed = {
  roomName: columnOf("rooms", "name", { owner: "devices", key: "room_id" }),
  pairingExpiresAt: "pairing_expires_at",
  credentialHash: "credential_hash",
  lastSeen: "last_seen",
  lastReport: "last_report",
  codeCounts: "code_counts",
};

export const deviceQueries = (scope) => recordQueries(scope, DEVICE, { computed });
