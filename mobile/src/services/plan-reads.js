import { weekSpan } from "./calendar.js";

/** The parameters of the list that holds a teacher's plans for this date's week. */
export const planWeek = (teacherId, date) => ({ teacherId, ...weekSpan(date) });

export const isInPlanWeek = (plan, { teacherId, from, to }) =>
  plan.teacherId === teacherId && from <= plan.date && plan.date <= to;

export const withoutPlan = (plans, id) => plans.filter((plan) => plan.id !== id);

/** Which cached reads show a plan, and each of them once the server has taken that plan. */
export const planReads = {
  pathOf: () => "/plans",
  withSaved(plans, plan, week) {
    const others = withoutPlan(plans, plan.id);
    return isInPlanWeek(plan, week) ? [...others, plan] : others;
  },
};
