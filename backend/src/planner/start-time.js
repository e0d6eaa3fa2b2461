import { dateIn, DAY_MS, timeIn, weekdayOf } from "@chalkbell/shared/time.js";

/** A timestamp with all that the planner needs to know of it on the school's clocks. */
export function startTime(timestamp, timeZone) {
  const date = dateIn(timestamp, timeZone);
  return {
    timestamp,
    start: Date.parse(timestamp),
    day: Date.parse(date) / DAY_MS,
    weekday: weekdayOf(date),
    clock: timeIn(timestamp, timeZone),
  };
}
