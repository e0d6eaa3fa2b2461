import { packDocument } from "../../print/seating/pack.js";
import { getSessionOnDuty } from "../exams/rosters.service.js";
import { readPlan } from "./saved-plan.js";

/** The session's print pack as HTML: all of it, or one `section`. */
export async function printPack(school, sessionId, { section }) {
  const session = await getSessionOnDuty(school, sessionId);
  return packDocument({
    institution: school.institution,
    session,
    plan: await readPlan(school, session),
    supervisors: await school.store.users.getByIds(session.supervisorIds),
    section,
  });
}
