import { connect } from "./connection.js";
import { schoolQueries, serverQueries } from "./queries/index.js";
import { schoolScope } from "./school-scope.js";
import { listenForWakeUps, sendWakeUps } from "./wake-ups.js";

/** Every query of the result is bound to the one institution. */
function schoolStore(db, institutionId) {
  return {
    ...schoolQueries(schoolScope(db, institutionId)),

    /** Inside another transaction, `work` joins it. */
    transaction(work) {
      if (db.isTransaction) return work(this);
      return db.transaction((transaction) => work(schoolStore(transaction, institutionId)));
    },

    /**
     * Waits for the school's lock of this name, and holds it until the transaction ends.
     * Those who take it `shared` do not wait for each other.
     */
    async lock(name, { shared = false } = {}) {
      const take = shared ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
      await db.raw(`SELECT ${take}(hashtextextended(?, 0))`, [institutionId + name]);
    },

    /** Makes these boards, or all of the school's, look for news. */
    wakeBoards: (deviceIds) => sendWakeUps(db, deviceIds ?? [institutionId]),
  };
}

export function openDatabase(databaseUrl) {
  const db = connect(databaseUrl);
  const wakeUps = listenForWakeUps(databaseUrl);

  return {
    ...serverQueries(db),
    forSchool: (institutionId) => schoolStore(db, institutionId),
    onWakeUp: wakeUps.subscribe,
    close: () => Promise.all([wakeUps.close(), db.destroy()]),
  };
}
