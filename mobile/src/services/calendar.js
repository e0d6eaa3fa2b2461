import { dateAfter, dateIn, instantAt, mondayOf, weekdayOf } from "@chalkbell/shared/time.js";
import { range } from "es-toolkit";

const USUAL_START = "09:00";
const WEEKEND = [6, 0];

export const isSchoolDay = (date) => !WEEKEND.includes(weekdayOf(date));

export const schoolDayAfter = (date) =>
  [1, 2, 3].map((days) => dateAfter(date, days)).find(isSchoolDay);

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

export const isSameMonth = (a, b) => firstOfMonth(a) === firstOfMonth(b);

/** The first day of the next month, or of the previous one for a `step` of -1. */
export const monthBeside = (date, step) =>
  firstOfMonth(dateAfter(firstOfMonth(date), step > 0 ? 31 : -1));

/** Monday to Sunday. */
export const daysOfWeek = (date) => range(7).map((day) => dateAfter(mondayOf(date), day));

export const weekSpan = (date) => ({ from: mondayOf(date), to: daysOfWeek(date)[6] });

/** The whole weeks that cover the date's month. */
export function weeksOfMonth(date) {
  const weeks = range(6).map((week) => daysOfWeek(dateAfter(firstOfMonth(date), 7 * week)));
  return weeks.filter(([monday]) => monday < monthBeside(date, 1));
}

export function monthSpan(date) {
  const days = weeksOfMonth(date).flat();
  return { from: days[0], to: days.at(-1) };
}

/** Where a new session's form starts: that day's morning, or the next school day's once today's has gone. */
export function suggestedStart(date, now, timeZone) {
  const morning = instantAt(date, USUAL_START, timeZone);
  const isGone = date === dateIn(now, timeZone) && new Date(morning) <= now;
  return isGone ? instantAt(schoolDayAfter(date), USUAL_START, timeZone) : morning;
}
