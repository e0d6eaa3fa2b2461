import { historyQueries } from "./history.js";

export function unlockCodeQueries(scope) {
  const { db, from, institutionId } = scope;

  return {
    pageForDevice: historyQueries(scope, "unlockCodes").pageForDevice,

    async insertMany(codes) {
      await db("unlockCodes").insert(codes.map((code) => ({ ...code, institutionId })));
    },

    async markUsed({ deviceId, kind, serial }, usedAt) {
      await from("unlockCodes").where({ deviceId, kind, serial }).update({ usedAt });
    },
  };
}
