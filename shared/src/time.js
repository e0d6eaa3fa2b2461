import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "es-toolkit";
import { DATE_LOCALES } from "./languages.js";

// Three kinds of value: an instant (a Date or ISO timestamp), a date ("2027-01-07") and a time
// ("09:00"). Only a time zone turns an instant into the other two, or back.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// date-fns-tz converts by way of the machine's own zone, and so is wrong in the hour that this zone
// skips. @date-fns/tz needs more of Intl than a phone has.
const clockOf = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
      hour12: false,
    }),
);

/** The milliseconds by which clocks in the zone are ahead of UTC. */
export function offsetIn(instant, timeZone) {
  const wholeSecond = new Date(instant).setUTCMilliseconds(0);
  const shown = clockOf(timeZone).format(wholeSecond);
  const [month, day, year, hour, minute, second] = shown.match(/\d+/g).map(Number);
  // Some engines show midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - wholeSecond;
}

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const readClock = (instant, timeZone) => instantAfter(instant, offsetIn(instant, timeZone));

export const dateIn = (instant, timeZone) => readClock(instant, timeZone).slice(0, 10);

export const timeIn = (instant, timeZone) => readClock(instant, timeZone).slice(11, 16);

/**
 * The ISO timestamp at which clocks in the zone show this date and time. A time that daylight
 * saving repeats counts the first time round. One that it skips is an hour late.
 */
export function instantAt(date, time, timeZone) {
  const shown = Date.parse(`${date}T${time}:00Z`);
  const before = offsetIn(shown - DAY_MS, timeZone);
  const after = offsetIn(shown + DAY_MS, timeZone);
  const isInForce = (offset) => offsetIn(shown - offset, timeZone) === offset;
  return instantAfter(shown, -([before, after].find(isInForce) ?? before));
}

export const instantAfter = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds).toISOString();

export const dateAfter = (date, days) => format(addDays(parseISO(date), days), "yyyy-MM-dd");

/** 0 is Sunday. */
export const weekdayOf = (date) => parseISO(date).getDay();

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const mondayOf = (date) => dateAfter(date, -((weekdayOf(date) + 6) % 7));

export const wordDate = (date, language, pattern = "d MMMM yyyy") =>
  format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
