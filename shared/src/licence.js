import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { dateIn } from "./time.js";

export const LICENCE_WARNING_DAYS = 30;

/** 0 on the licence's last day in the institution's zone, and negative after it. */
export function licenceDaysLeft({ licenceExpires, timeZone }, now) {
  return differenceInCalendarDays(parseISO(licenceExpires), parseISO(dateIn(now, timeZone)));
}

export const isLicenceActive = (institution, now) => licenceDaysLeft(institution, now) >= 0;
