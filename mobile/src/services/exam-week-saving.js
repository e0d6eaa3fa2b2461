import { isSubset } from "es-toolkit";

const placeOf = ({ examId, start, roomIds, supervisorIds }) =>
  [examId, Date.parse(start), ...roomIds, ...supervisorIds].sort().join();

async function isSaved(api, sessions) {
  const saved = await api.getAll("/sessions");
  return isSubset(saved.map(placeOf), sessions.map(placeOf));
}

/** A week whose reply was lost or late is refused when it is sent again, although it is saved. */
export async function sendWeek(api, { sessions, examMode }) {
  try {
    await api.post("/exam-weeks", {
      sessions: sessions.map((session) => ({ ...session, examMode })),
    });
  } catch (problem) {
    const isRepeat = problem.details?.cause?.code === "week_already_scheduled";
    if (!isRepeat || !(await isSaved(api, sessions))) throw problem;
  }
}
