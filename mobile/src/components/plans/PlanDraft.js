import { isEqual } from "es-toolkit";
import { PLAN_FIELDS } from "../../services/plan-rules.js";
import { PlanFacts } from "./PlanFacts.js";

export const PLAN_LOOK = { kind: "plans", icon: "book" };

/** Only where it differs from the `other` version. */
export function PlanVersion({ record, other, about }) {
  const fields = PLAN_FIELDS.filter((field) => !isEqual(record[field], other[field]));
  return <PlanFacts plan={{ ...about, ...record }} fields={fields} />;
}

export const planDraftKind = {
  ...PLAN_LOOK,
  describe: ({ record, about }, { shortDay }) => ({
    title: record.title,
    subtitle: `${about.className} · ${shortDay(record.date)}`,
  }),
  Version: PlanVersion,
  editorOf: ({ record }) => `/plan/${record.id}`,
};
