import { historyQueries } from "./history.js";

export function commandQueries(scope) {
  const { from, sql } = scope;
  const { select, pageForDevice } = historyQueries(scope, "commands");

  return {
    pageForDevice,
    findById: async (id) => select({ id }).first(),
    inBatch: async (batchId) => select({ batchId }),

    async insertForEach(deviceIds, command) {
      await sql(
        `INSERT INTO commands (institution_id, device_id, batch_id, type, payload, issued_by, issued_at)
         SELECT :institutionId, device_id, :batchId, :type, :payload, :issuedBy, :issuedAt
         FROM unnest(CAST(:deviceIds AS uuid[])) AS device_id`,
        { ...command, deviceIds },
      );
    },

    async expirePending(deviceIds, types) {
      await from("commands")
        .where({ status: "pending" })
        .whereRaw("device_id = ANY(?)", [deviceIds])
        .whereIn("type", types)
        .update({ status: "expired" });
    },

    async expireOpen(deviceId) {
      await from("commands")
        .where({ deviceId })
        .whereIn("status", ["pending", "delivered"])
        .update({ status: "expired" });
    },
  };
}
