import { time } from "@chalkbell/shared/schemas/fields.js";
import { foldForSearch } from "@chalkbell/shared/text.js";
import { badValue, present } from "./entries.js";

const MINUTES_IN_DAY = 24 * 60;

// Counting from Sunday as 0 and counting from Monday as 1 agree on every other day.
const DAY_NAMES = [
  "0 7 sunday sun su pazar paz pz",
  "1 monday mon mo pazartesi pzt pts pt",
  "2 tuesday tues tue tu sali sal",
  "3 wednesday wed we carsamba cars car crs ca",
  "4 thursday thurs thur thu th persembe pers per prs pe",
  "5 friday fri fr cuma cum cu",
  "6 saturday sat cumartesi cmt cts ct",
].map((names) => names.split(" "));

// Some programs write a time of day with a date of their own before it.
const DATE_PREFIX = /^\d+[-./]\d+[-./]\d+[ t](?=\d)/;
const CLOCK =
  /^(?<hour>\d{1,2})(?:[:.,h]?(?<minute>\d\d)(?:[:.]\d\d(?:\.0+)?)?)? ?(?<half>[ap]\.?m\.?|oo|os)?$/;
const FRACTION_OF_DAY = /^0[.,]\d+$/;

export function dayIn(text) {
  const name = foldForSearch(present("day", text)).replace(/\.0*$/, "");
  const day = DAY_NAMES.findIndex((names) => names.includes(name));
  if (day < 0) throw badValue("import_bad_day", "day", text);
  return day;
}

/** NaN for "8.5", which may be half past eight or a shortened 8.50. */
function hourAndMinute(text) {
  if (FRACTION_OF_DAY.test(text)) {
    const minutes = Math.round(Number(text.replace(",", ".")) * MINUTES_IN_DAY);
    return [Math.floor(minutes / 60), minutes % 60];
  }
  const { hour, minute, half } = CLOCK.exec(text.replace(DATE_PREFIX, ""))?.groups ?? {};
  // A bare "3" is more likely the third period than three o'clock.
  if (!half) return [Number(hour), Number(minute)];
  const isAfternoon = half.startsWith("p") || half === "os";
  return [(hour % 12) + (isAfternoon ? 12 : 0), Number(minute ?? 0)];
}

/** "HH:mm" from a time as people type it or a spreadsheet stores it. */
export function clockTimeIn(field, text) {
  const clock = hourAndMinute(foldForSearch(present(field, text)))
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  if (!time.safeParse(clock).success) throw badValue("import_bad_time", field, text);
  return clock;
}
