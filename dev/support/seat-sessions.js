import { readPlans } from "@chalkbell/backend/services/seating/saved-plan.js";
import { seatAndSave } from "@chalkbell/backend/services/seating/seating.service.js";

/** Gives each of these sessions a saved seating plan. */
export const seatSessions = (school, sessionIds) =>
  school.exclusively(async (school) => {
    const sessions = await school.store.sessions.getByIds(sessionIds);
    await seatAndSave(school, await readPlans(school, sessions));
  });
