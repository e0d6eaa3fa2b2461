import { writePlans } from "@chalkbell/backend/services/seating/plan-writing.js";
import { readPlans } from "@chalkbell/backend/services/seating/saved-plan.js";
import { reseated } from "@chalkbell/backend/services/seating/seating.service.js";

/** Gives each of these sessions a saved seating plan. */
export const seatSessions = (school, sessionIds) =>
  school.exclusively(async (school) => {
    const sessions = await school.store.sessions.getByIds(sessionIds);
    const plans = await readPlans(school, sessions);
    await writePlans(school, await reseated(school, plans));
  });
