import { isKnownError, wordError } from "@chalkbell/shared/errors/index.js";
import { DATE_LOCALES } from "@chalkbell/shared/languages.js";
import { dateIn, MINUTE_MS, timeIn, wordDate } from "@chalkbell/shared/time.js";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { I18n } from "i18n-js";
import { en } from "./en/index.js";
import { tr } from "./tr/index.js";

const phrases = new I18n({ en, tr });

/** Everything that turns a value into words, for one language and the institution's zone. */
export function wordingFor(language, timeZone) {
  const say = (key, values) => phrases.t(key, { ...values, locale: language });
  const locale = DATE_LOCALES[language];

  function number(value, digits = 1) {
    const text = String(Number(value.toFixed(digits)));
    return language === "tr" ? text.replace(".", ",") : text;
  }

  const shortDay = (date) => wordDate(date, language, say("common.shortDayPattern"));

  return {
    language,
    say,
    number,
    percent: (value, digits = 0) =>
      language === "tr" ? `%${number(value, digits)}` : `${number(value, digits)}%`,

    /** Any thrown error, or a `{ code, details }` from the server. */
    explain: (problem) =>
      isKnownError(problem.code) ? wordError(problem, language) : say("common.unexpected"),

    // These three take a date: "7 January 2027", "Thursday 7 January" and "Thu 7 Jan".
    date: (date, pattern) => wordDate(date, language, pattern),
    day: (date) => wordDate(date, language, say("common.dayPattern")),
    shortDay,

    /** 0 is Sunday. `width` is "wide", "abbreviated" or "narrow". */
    weekday: (day, width = "wide") => locale.localize.day(day, { width }),

    /** A time zone's name: "America/New York". */
    zone: (name) => name.replaceAll("_", " "),

    // These three take an instant: "09:00", "Thu 7 Jan, 09:00" and "5 minutes ago".
    time: (instant) => timeIn(instant, timeZone),
    moment: (instant) => `${shortDay(dateIn(instant, timeZone))}, ${timeIn(instant, timeZone)}`,
    ago: (instant, now) =>
      now - new Date(instant) < MINUTE_MS
        ? say("common.justNow")
        : formatDistanceStrict(instant, now, { locale, addSuffix: true, roundingMethod: "floor" }),
  };
}
