import { dateAfter, instantAt } from "@chalkbell/shared/time.js";

/** The store's filter for sessions that start on these dates. Either end may be left out. */
export const startingWithin = ({ from, to }, timeZone) => ({
  startsFrom: from && instantAt(from, "00:00", timeZone),
  startsBefore: to && instantAt(dateAfter(to, 1), "00:00", timeZone),
});
