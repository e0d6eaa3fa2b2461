import { LANGUAGES } from "./languages.js";
import { dateIn, instantAfter, MINUTE_MS, timeIn, wordDate } from "./time.js";

export const sessionEnd = ({ start, durationMin }) => instantAfter(start, durationMin * MINUTE_MS);

export const hasStarted = (session, now) => new Date(session.start) <= now;

export const hasEnded = (session, now) => new Date(sessionEnd(session)) <= now;

export function sessionStatus(session, now) {
  if (session.cancelled) return "cancelled";
  if (!hasStarted(session, now)) return "scheduled";
  return hasEnded(session, now) ? "finished" : "in_progress";
}

export const supervisesOrMarks = (user, session) =>
  session.supervisorIds.includes(user.id) || session.markerIds.includes(user.id);

/** A supervisor with no room of their own watches all of the session's. */
export function roomIdsWatchedBy(session, supervisorId) {
  const duty = session.duties.find((posted) => posted.supervisorId === supervisorId);
  return duty ? [duty.roomId] : session.roomIds;
}

/** "09:00–09:40" */
export const sessionHours = (session, timeZone) =>
  `${timeIn(session.start, timeZone)}–${timeIn(sessionEnd(session), timeZone)}`;

/** `{ en: "7 January 2027, 09:00–09:40", tr: … }`, for errors and printed pages. */
export function sessionWhen(session, timeZone) {
  const date = dateIn(session.start, timeZone);
  const hours = sessionHours(session, timeZone);
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, `${wordDate(date, language)}, ${hours}`]),
  );
}

export function sessionsOverlap(a, b) {
  const minutesApart = (Date.parse(b.start) - Date.parse(a.start)) / MINUTE_MS;
  return minutesApart < a.durationMin && -minutesApart < b.durationMin;
}
