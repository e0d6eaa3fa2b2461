import { formatInTimeZone, fromZonedTime } from "date-fns-tz";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { DATE_LOCALES } from "./languages.js";

// Three kinds of value: an instant (a Date or ISO timestamp), a date ("2027-01-07") and a time
// ("09:00"). Only a time zone turns an instant into the other two, or back.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const dateIn = (instant, timeZone) => formatInTimeZone(instant, timeZone, "yyyy-MM-dd");

export const timeIn = (instant, timeZone) => formatInTimeZone(instant, timeZone, "HH:mm");

/** The ISO timestamp at which clocks in the zone show this date and time. */
export const instantAt = (date, time, timeZone) =>
  fromZonedTime(`${date}T${time}:00`, timeZone).toISOString();

export const instantAfter = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds).toISOString();

export const dateAfter = (date, days) => format(addDays(parseISO(date), days), "yyyy-MM-dd");

/** 0 is Sunday. */
export const weekdayOf = (date) => parseISO(date).getDay();

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const mondayOf = (date) => dateAfter(date, -((weekdayOf(date) + 6) % 7));

export const wordDate = (date, language, pattern = "d MMMM yyyy") =>
  format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
