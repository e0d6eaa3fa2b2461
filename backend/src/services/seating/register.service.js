import { Refusal } from "@chalkbell/shared/errors/index.js";
import { difference } from "es-toolkit";
import { getSessionOnDuty } from "../exams/duties.service.js";
import { getSeating } from "./seating.service.js";

/** Changes only the students in `entries`, so that one room's register never undoes another's. */
export async function takeRegister(school, sessionId, entries) {
  const marks = new Map(entries.map(({ studentId, attendance }) => [studentId, attendance]));
  const studentIds = [...marks.keys()];

  await school.exclusively(async (school) => {
    const { rosters, students } = school.store;
    const session = await getSessionOnDuty(school, sessionId);
    if (session.cancelled) throw new Refusal("register_of_cancelled_session");

    const roster = await rosters.forSessions([sessionId]);
    const enrolledIds = roster.map((entry) => entry.studentId);
    const outsiders = await students.getByIds(difference(studentIds, enrolledIds));
    // They go unnamed, since a teacher may not read students outside their own sessions.
    if (outsiders.length > 0) throw new Refusal("register_out_of_date");

    for (const attendance of new Set(marks.values())) {
      const marked = studentIds.filter((id) => marks.get(id) === attendance);
      await rosters.patch(sessionId, marked, { attendance });
    }
  });
  return getSeating(school, sessionId);
}
