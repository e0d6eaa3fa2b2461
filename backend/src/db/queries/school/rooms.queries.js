import { recordQueries } from "../../record-driver.js";
import { nameColumns } from "./name-columns.js";

export const ROOM = {
  table: "rooms",
  fields: ["institutionId", "name", "rows", "cols", "blockedSeats", "archived"],
  sortBy: ["name"],
  defaults: { blockedSeats: [], archived: false },
  derive: nameColumns,
};

export const roomQueries = (scope) =>
  recordQueries(scope, ROOM, {
    computed: { capacity: "rows * cols - cardinality(blocked_seats)" },
  });
