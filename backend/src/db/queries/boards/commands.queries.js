import { historyQueries } from "./history.js";

export function commandQueries(scope) {
  const { from, sql } = scope;
  const { select, pageForDevice } = historyQueries(scope, "commands");
  const pending = () => from("commands").where({ status: "pending" });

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
      await pending()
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

    /** Gives the ids of those that were still pending. */
    async markDelivered(ids, deliveredAt) {
      const rows = await pending()
        .whereIn("id", ids)
        .update({ status: "delivered", deliveredAt }, ["id"]);
      return rows.map((row) => row.id);
    },

    /** A board's first answer stands. */
    async end({ id, deviceId }, outcome) {
      await from("commands").where({ id, deviceId, status: "delivered" }).update(outcome);
    },
  };
}
