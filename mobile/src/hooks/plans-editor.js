import { planSchema } from "@chalkbell/shared/schemas/plans.js";
import { useMutation } from "@tanstack/react-query";
import { isEqual, unionBy } from "es-toolkit";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { planRecord } from "../services/plan-rules.js";
import { useSchemaForm } from "./forms.js";
import { useReportClasses } from "./reports.js";
import { useSignedIn } from "./runtime.js";
import { useNames, useOutcomeList } from "./school.js";
import { useRead } from "./server-data.js";

/** Half-typed plans, as form values by their editor's route. */
export const useUnfinishedPlans = () => useStore(useSignedIn().unfinishedPlans.typed);

/** What had been typed at this route, and not saved, when the screen opened. */
export function useLeftoverPlan(route) {
  const { unfinishedPlans } = useSignedIn();
  const [leftover] = useState(() => unfinishedPlans.typed.getState()[route]);
  return leftover;
}

/** A plan's form. Each change goes to the phone's disk under `route`, until `forget` is called. */
export function usePlanForm(plan, route) {
  const { unfinishedPlans } = useSignedIn();
  const leftover = useLeftoverPlan(route);
  const isTouched = useStore(unfinishedPlans.typed, (typed) => route in typed);

  // Once touched, the form keeps its version, so that saving cannot overwrite a newer one unseen.
  const [base, setBase] = useState(planRecord(plan));
  if (!isTouched && !isEqual(base, planRecord(plan))) setBase(planRecord(plan));
  const form = useSchemaForm(planSchema, base);
  const { setValue, subscribe } = form;

  useEffect(() => {
    for (const [name, value] of Object.entries(leftover ?? {}))
      setValue(name, value, { shouldDirty: true });
  }, [leftover, setValue]);

  useEffect(() => {
    function callback({ name, values }) {
      if (!name) return;
      if (isEqual(values, base)) unfinishedPlans.forget(route);
      else unfinishedPlans.keep(route, { ...values });
    }
    return subscribe({ formState: { values: true }, callback });
  }, [base, route, subscribe, unfinishedPlans]);

  return { form, isResumed: Boolean(leftover), forget: () => unfinishedPlans.forget(route) };
}

/** The school's outcomes, with any archived ones that the plan already has. */
export const usePlanOutcomes = (plan) =>
  unionBy(useOutcomeList().data ?? [], plan.outcomes ?? [], (outcome) => outcome.id);

/** A mutation that drafts each of `plansFrom(input)`, with the names that show it offline. */
export function useDraftPlans(original, plansFrom) {
  const { outbox } = useSignedIn();
  const className = useNames("/classes");
  const subjectName = useNames("/subjects");
  const outcomes = usePlanOutcomes(original);

  const namesOf = (plan) => ({
    className: className(plan.classId),
    subjectName: subjectName(plan.subjectId),
    outcomes: outcomes.filter(({ id }) => plan.outcomeIds.includes(id)),
  });

  return useMutation({
    async mutationFn(input) {
      const plans = plansFrom(input);
      for (const plan of plans)
        await outbox.put({ path: "/plans", record: planRecord(plan), about: namesOf(plan) });
      return plans;
    },
  });
}

/** A class's learning gaps, worst first. None for a class whose reports the user may not see. */
export function useClassGaps(classId) {
  const { data: reportable = [] } = useReportClasses();
  const enabled = reportable.some(({ id }) => id === classId);
  const { data } = useRead("/reports", { classId }, { enabled });
  return (enabled && data?.gaps) || [];
}
