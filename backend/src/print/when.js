import { dateIn, timeIn, wordDate } from "@chalkbell/shared/time.js";

/** "7 January 2027, 09:00", in the institution's zone and language. */
export const wordInstant = (instant, { timeZone, language }) =>
  `${wordDate(dateIn(instant, timeZone), language)}, ${timeIn(instant, timeZone)}`;
