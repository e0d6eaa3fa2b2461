import { DEVICE } from "@chalkbell/backend/db/queries/boards/devices.queries.js";
import { RULE } from "@chalkbell/backend/db/queries/boards/rules.queries.js";
import { pick, sortBy } from "es-toolkit";
import { commandTable, deliverCommands, endCommands, unlockCodeTable } from "./board-history.js";
import { memoryRecords } from "./records.js";
import { refersTo } from "./tables.js";

const nullUntilSet = (...fields) =>
  Object.fromEntries(fields.map((field) => [field, (row) => row[field] ?? null]));

const deviceTable = (tables) =>
  memoryRecords(tables, DEVICE, {
    references: [refersTo("rooms", "roomId")],
    computed: {
      roomName: (row) => tables.peek("rooms").get(row.roomId).name,
      ...nullUntilSet("pairingExpiresAt", "credentialHash", "lastSeen", "lastReport", "codeCounts"),
    },
  });

export const boardTables = (tables) => ({
  devices: deviceTable(tables),
  commands: commandTable(tables),
  unlockCodes: unlockCodeTable(tables),
  rules: memoryRecords(tables, RULE, {
    references: [refersTo("devices", "deviceIds", "unlink")],
    filters: {
      lastRunOutside: (span) => (row) => !(span[0] <= row.lastRun && row.lastRun <= span[1]),
    },
    computed: nullUntilSet("lastRun"),
  }),
});

function ordersFor(tables, device, { now, issuedAfter }) {
  const rows = (name) => [...tables.peek(name).values()];
  const rules = rows("rules").filter((rule) => rule.enabled && rule.deviceIds.includes(device.id));
  const sessions = rows("sessions").filter(
    ({ examMode, cancelled, endsAt, roomIds }) =>
      examMode && !cancelled && endsAt > now && roomIds.includes(device.roomId),
  );

  return {
    room: tables.peek("rooms").get(device.roomId).name,
    rules: rules.map((rule) => pick(rule, ["id", "version", "action", "payload", "days", "time"])),
    sessions: sortBy(sessions, ["start"]).map((session) => ({
      ...session,
      title: tables.peek("exams").get(session.examId).title,
    })),
    commands: deliverCommands(tables, device.id, { now, issuedAfter }),
  };
}

export function boardServerTables({ peekEverywhere, tablesOf }) {
  const issuedCredentials = new Set();

  function findBoard(field, hash) {
    const device = peekEverywhere("devices").find((row) => row[field] === hash);
    if (!device) return undefined;
    const { name, language, timeZone, licenceExpires } = peekEverywhere("institutions").find(
      ({ id }) => id === device.institutionId,
    );
    return { ...device, school: name, language, timeZone, licenceExpires };
  }

  const patch = ({ id, institutionId }, columns) =>
    deviceTable(tablesOf(institutionId)).patch({ id }, columns);

  const agents = {
    async markSeen(credentialHash, now) {
      const board = findBoard("credentialHash", credentialHash);
      if (board) await patch(board, { lastSeen: now.toISOString() });
      return board;
    },
    async handOverOrders(credentialHash, span) {
      const board = findBoard("credentialHash", credentialHash);
      return board && { ...board, ...ordersFor(tablesOf(board.institutionId), board, span) };
    },
    async saveReport(credentialHash, { status, answers, now }) {
      const board = findBoard("credentialHash", credentialHash);
      if (!board) return;
      await patch(board, { lastReport: status });
      endCommands(tablesOf(board.institutionId), board.id, { answers, now });
    },
    async findByPairingCode(codeHash, now) {
      const board = findBoard("pairingCodeHash", codeHash);
      return board && new Date(board.pairingExpiresAt) > now ? board : undefined;
    },
    async exchangePairingCode(codeHash, credentialHash) {
      const board = findBoard("pairingCodeHash", codeHash);
      if (!board) return false;
      issuedCredentials.add(credentialHash);
      await patch(board, { credentialHash, pairingCodeHash: null, pairingExpiresAt: null });
      return true;
    },
    async clearExpiredCodes(now) {
      const expired = peekEverywhere("devices").filter(
        (device) => device.pairingCodeHash && new Date(device.pairingExpiresAt) <= now,
      );
      for (const device of expired) await patch(device, { pairingCodeHash: null });
    },
    wasIssued: async (hash) => issuedCredentials.has(hash),
  };
  return { agents };
}
