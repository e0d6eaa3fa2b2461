import { randomUUID } from "node:crypto";
import { historyPage } from "@chalkbell/backend/db/queries/boards/history.js";
import { hasEnded } from "@chalkbell/shared/boards/commands.js";
import { COMMANDS_PER_REPLY } from "@chalkbell/shared/boards/protocol.js";
import { refersTo } from "./tables.js";

let lastPosition = 0;

const matches = (filter) => (row) =>
  Object.entries(filter).every(([field, value]) => row[field] === value);

function historyTable(tables, name) {
  const table = tables.open(name, {
    references: [refersTo("devices", "deviceId", "cascade"), refersTo("users", "issuedBy")],
  });
  const select = (filter) =>
    table.where(matches(filter)).map((row) => ({
      ...row,
      issuedByName: tables.peek("users").get(row.issuedBy).displayName,
    }));

  return {
    ...table,
    select,
    append: (row) => table.put({ ...row, id: randomUUID(), position: (lastPosition += 1) }),
    pageForDevice: (deviceId, query) =>
      historyPage(query, (position, count) =>
        select({ deviceId })
          .filter((row) => row.position < position)
          .sort((a, b) => b.position - a.position)
          .slice(0, count),
      ),
  };
}

const UNSENT = { status: "pending", deliveredAt: null, endedAt: null, failure: null };

export function commandTable(tables) {
  const { select, append, patchWhere, pageForDevice } = historyTable(tables, "commands");
  const expire = async (test) => patchWhere(test, { status: "expired" });

  return {
    pageForDevice,
    findById: async (id) => select({ id })[0],
    inBatch: async (batchId) => select({ batchId }),
    insertForEach: async (deviceIds, command) =>
      deviceIds.forEach((deviceId) => append({ ...command, ...UNSENT, deviceId })),
    expirePending: (deviceIds, types) =>
      expire(
        ({ status, deviceId, type }) =>
          status === "pending" && deviceIds.includes(deviceId) && types.includes(type),
      ),
    expireOpen: (deviceId) => expire((row) => row.deviceId === deviceId && !hasEnded(row)),
  };
}

export function deliverCommands(tables, deviceId, { now, issuedAfter }) {
  const { where, put } = historyTable(tables, "commands");
  const commands = where(
    (row) => row.deviceId === deviceId && !hasEnded(row) && row.issuedAt > issuedAfter,
  ).slice(0, COMMANDS_PER_REPLY);
  commands.forEach((row) =>
    put({ ...row, status: "delivered", deliveredAt: row.deliveredAt ?? now }),
  );
  return commands;
}

export function endCommands(tables, deviceId, { answers, now }) {
  const { patchWhere } = historyTable(tables, "commands");
  for (const { id, ...outcome } of answers) {
    patchWhere(matches({ id, deviceId, status: "delivered" }), { ...outcome, endedAt: now });
  }
}

export function unlockCodeTable(tables) {
  const { append, patchWhere, pageForDevice } = historyTable(tables, "unlockCodes");
  return {
    pageForDevice,
    insertMany: async (codes) => codes.forEach((code) => append({ ...code, usedAt: null })),
    markUsed: async (code, usedAt) => patchWhere(matches(code), { usedAt }),
  };
}
