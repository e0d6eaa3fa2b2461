import { waitingRoom } from "@chalkbell/backend/db/wake-ups.js";
import { Mutex } from "es-toolkit";
import { accountServerTables, accountTables } from "./accounts.js";
import { boardServerTables, boardTables } from "./boards.js";
import { examTables } from "./exams.js";
import { markingTables } from "./marking.js";
import { planTable } from "./plans.js";
import { reportTables } from "./reports.js";
import { schoolRecordTables } from "./school.js";
import { seatTable } from "./seating.js";
import { sheetTable } from "./sheets.js";
import { schoolTables } from "./tables.js";

const schoolQueries = (tables) => ({
  ...accountTables(tables),
  ...schoolRecordTables(tables),
  ...examTables(tables),
  ...markingTables(tables),
  ...reportTables(tables),
  ...boardTables(tables),
  seats: seatTable(tables),
  sheets: sheetTable(tables),
  plans: planTable(tables),
});

/** Stands in for the backend's openDatabase, with the same queries. */
export function openMemoryDatabase() {
  const schools = new Map();
  const room = waitingRoom();

  function schoolNamed(institutionId) {
    if (!schools.has(institutionId))
      schools.set(institutionId, { data: new Map(), turn: new Mutex() });
    return schools.get(institutionId);
  }

  // A school's transactions take turns, which is why `lock` has nothing left to do.
  async function inTransaction(institutionId, work) {
    const { turn } = schoolNamed(institutionId);
    const open = { undoLog: [], wakeUps: [] };
    await turn.acquire();
    try {
      const result = await work(storeFor(institutionId, open));
      open.wakeUps.forEach(room.wake);
      return result;
    } catch (error) {
      open.undoLog.reverse().forEach((undo) => undo());
      throw error;
    } finally {
      turn.release();
    }
  }

  function storeFor(institutionId, open) {
    const store = {
      ...schoolQueries(schoolTables(schoolNamed(institutionId).data, institutionId, open?.undoLog)),
      transaction: (work) => (open ? work(store) : inTransaction(institutionId, work)),
      lock: async () => {},
      async wakeBoards(keys = [institutionId]) {
        if (open) open.wakeUps.push(...keys);
        else keys.forEach(room.wake);
      },
    };
    return store;
  }

  const server = {
    /** A table's rows in every school, to read and never to change. */
    peekEverywhere: (name) =>
      [...schools.values()].flatMap(({ data }) => [...(data.get(name)?.values() ?? [])]),

    tablesOf(institutionId) {
      const tables = schoolTables(schoolNamed(institutionId).data, institutionId);
      // Building the queries is what declares the foreign keys.
      schoolQueries(tables);
      return tables;
    },
  };

  return {
    ...accountServerTables(server),
    ...boardServerTables(server),
    forSchool: (institutionId) => storeFor(institutionId),
    onWakeUp: room.subscribe,
    close: async () => {},
  };
}
