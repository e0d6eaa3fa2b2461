import packDocument from "../../print/seating/pack.js";
import { getSessionOnDuty } from "../exams/duties.service.js";
import { needsWorker, refuseTooLarge } from "./plan-size.js";
import { readPlan } from "./saved-plan.js";

const PACK_DOCUMENT = new URL("../../print/seating/pack.js", import.meta.url);

/** The session's print pack as HTML: all of it, or one `section`. */
export async function printPack(school, sessionId, { section }) {
  const { institution, store, workers } = school;
  const session = await getSessionOnDuty(school, sessionId);
  const plan = await readPlan(school, session);
  refuseTooLarge(plan);

  const supervisors = await store.users.getByIds(session.supervisorIds);
  const task = { institution, session, plan, supervisors, section };
  return needsWorker([plan]) ? workers.planning.run(PACK_DOCUMENT, task) : packDocument(task);
}
