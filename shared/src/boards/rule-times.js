import { range } from "es-toolkit";
import { dateAfter, dateIn, instantAt, weekdayOf } from "../time.js";

function findTurn(rule, { now, timeZone, dayOffsets }, fits) {
  const today = dateIn(now, timeZone);
  for (const offset of dayOffsets) {
    const date = dateAfter(today, offset);
    if (!rule.days.includes(weekdayOf(date))) continue;
    const at = instantAt(date, rule.time, timeZone);
    if (fits(new Date(at))) return { date, at };
  }
  return undefined;
}

/** The `{ date, at }` when the rule's time last came round on clocks in the zone. */
export const latestTurn = (rule, now, timeZone) =>
  findTurn(rule, { now, timeZone, dayOffsets: range(0, -8, -1) }, (at) => at <= now);

/** The timestamp of the rule's next run, or null if it is disabled or has no days. */
export function nextRunOf(rule, now, timeZone) {
  if (!rule.enabled) return null;
  return findTurn(rule, { now, timeZone, dayOffsets: range(8) }, (at) => at > now)?.at ?? null;
}
