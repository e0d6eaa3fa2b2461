import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { dateIn } from "./time.js";

export const LICENCE_WARNING_DAYS = 30;

/** 0 on the licence's last day in the institution's zone, and negative after it. */
export function licenceDaysLeft({ licenceExpires, timeZone }, now) {
  return differenceInCalendarDays(parseISO(licenceExpires), parseISO(dateIn(now, timeZone)));
}

/** No zone is a whole day ahead of UTC, which settles most requests without the cost of a zone. */
export const isLicenceActive = (institution, now) =>
  institution.licenceExpires > now.toISOString().slice(0, 10) ||
  licenceDaysLeft(institution, now) >= 0;
