import { turnsPerSchool } from "../turns.js";
import { connect } from "./connection.js";
import { schoolQueries, serverQueries } from "./queries/index.js";
import { schoolScope } from "./school-scope.js";
import { listenForWakeUps, sendWakeUps } from "./wake-ups.js";

/** Every query of the result is bound to the one institution. */
function schoolStore(db, institutionId, inTurn) {
  return {
    ...schoolQueries(schoolScope(db, institutionId)),

    /** Inside another transaction, `work` joins it. */
    transaction(work) {
      if (db.isTransaction) return work(this);
      return inTurn(institutionId, () =>
        db.transaction((transaction) => work(schoolStore(transaction, institutionId))),
      );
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
  // Writes that wait behind a long import each hold a connection, and could hold the whole pool.
  const inTurn = turnsPerSchool({ atOnce: 4 });

  return {
    ...serverQueries(db),
    forSchool: (institutionId) => schoolStore(db, institutionId, inTurn),
    onWakeUp: wakeUps.subscribe,
    close: () => Promise.all([wakeUps.close(), db.destroy()]),
  };
}
