import { MONDAY_FIRST } from "@chalkbell/shared/time.js";

/** A rule's days as "Every day", "Mon–Fri" or "Mon, Wed". */
export function dayWords(days, { say, weekday }) {
  if (days.length === MONDAY_FIRST.length) return say("devices.rules.everyDay");

  const inOrder = MONDAY_FIRST.filter((day) => days.includes(day));
  const names = inOrder.map((day) => weekday(day, "abbreviated"));
  const span = MONDAY_FIRST.indexOf(inOrder.at(-1)) - MONDAY_FIRST.indexOf(inOrder[0]) + 1;
  const isUnbroken = span === days.length;
  return isUnbroken && span > 2 ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}
