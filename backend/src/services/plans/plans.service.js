import { randomUUID } from "node:crypto";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { dateAfter, mondayOf } from "@chalkbell/shared/time.js";
import { difference } from "es-toolkit";
import { weekDocument } from "../../print/plans/week.js";
import { outcomesOf } from "../outcome-names.js";
import { requireLive } from "../references.js";
import { hasTakenEffect, withDigest, withoutDigests } from "../repeated-writes.js";

async function showPlans(school, plans) {
  const outcomes = await outcomesOf(school, plans);
  return plans.map((plan) => ({
    ...withoutDigests(plan),
    outcomes: plan.outcomeIds.map((id) => outcomes[id]),
  }));
}

const showPlan = async (school, plan) => (await showPlans(school, [plan]))[0];

function refuseUnlessAuthor({ user }, { teacherId }) {
  if (teacherId !== user.id) throw new Refusal("not_permitted");
}

function refuseUnlessReader(school, plan) {
  if (!overseesSchool(school.user)) refuseUnlessAuthor(school, plan);
}

export async function listPlans(school, query) {
  const { store, user } = school;
  const filter = overseesSchool(user) ? query : { teacherId: user.id, ...query };
  refuseUnlessReader(school, filter);
  const page = await store.plans.page(filter);
  return { ...page, items: await showPlans(school, page.items) };
}

export async function getPlan(school, id) {
  const plan = await school.store.plans.getById(id);
  refuseUnlessReader(school, plan);
  return showPlan(school, plan);
}

export async function printWeek(school, { date, classId, teacherId = school.user.id }) {
  refuseUnlessReader(school, { teacherId });
  const from = mondayOf(date);
  const to = dateAfter(from, 6);
  const plans = await school.store.plans.all({ teacherId, classId, from, to });
  if (plans.length === 0) throw new Refusal("no_plans");
  return weekDocument(school.institution, { from, to, plans: await showPlans(school, plans) });
}

async function checkReferences({ store }, { classId, subjectId, outcomeIds }, before) {
  await requireLive(store.classes, [classId], [before?.classId]);
  await requireLive(store.subjects, [subjectId], [before?.subjectId]);
  await requireLive(store.outcomes, outcomeIds, before?.outcomeIds);

  const checkedIds = subjectId === before?.subjectId ? before.outcomeIds : [];
  const added = await store.outcomes.getByIds(difference(outcomeIds, checkedIds));
  const stray = added.find((outcome) => outcome.subjectId !== subjectId);
  if (stray) throw new Refusal("outcome_outside_subject", { name: stray.code });
}

/** Adds a plan, or with a `version` changes one. Repeating either changes nothing. */
export const savePlan = (school, { id = randomUUID(), version, ...content }) =>
  school.alongside(async (school) => {
    const { store, user } = school;
    await store.lock(`plan ${id}`);
    const write = { version, content };
    const before = await (version === undefined
      ? store.plans.findById(id)
      : store.plans.getById(id));

    if (before) {
      refuseUnlessAuthor(school, before);
      const current = await showPlan(school, before);
      if (hasTakenEffect(before, write)) return current;
      if (version !== before.version) throw new Refusal("stale_version", { current });
    }
    await checkReferences(school, content, before);

    const plan = { ...withDigest(write, before), id, teacherId: user.id };
    return showPlan(
      school,
      await (before ? store.plans.update(id, plan) : store.plans.insert(plan)),
    );
  });

export async function requireAuthorOf(school, id) {
  refuseUnlessAuthor(school, await school.store.plans.getById(id));
}

export async function removePlan(school, id) {
  await requireAuthorOf(school, id);
  await school.store.plans.remove(id);
}
