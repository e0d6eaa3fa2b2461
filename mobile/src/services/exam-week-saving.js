import { dateIn } from "@chalkbell/shared/time.js";
import { isSubset } from "es-toolkit";

const placeOf = ({ examId, start, roomIds, supervisorIds }) =>
  [examId, Date.parse(start), ...roomIds, ...supervisorIds].sort().join();

async function isSaved(api, sessions, timeZone) {
  const dates = sessions.map(({ start }) => dateIn(start, timeZone)).sort();
  const saved = await api.getAll("/sessions", { from: dates[0], to: dates.at(-1) });
  return isSubset(saved.map(placeOf), sessions.map(placeOf));
}

/** A week whose reply was lost or late is refused when it is sent again, although it is saved. */
export async function sendWeek(api, { sessions, examMode }, timeZone) {
  try {
    await api.post("/exam-weeks", {
      sessions: sessions.map((session) => ({ ...session, examMode })),
    });
  } catch (problem) {
    const isRepeat = problem.details?.cause?.code === "week_already_scheduled";
    if (!isRepeat || !(await isSaved(api, sessions, timeZone))) throw problem;
  }
}
