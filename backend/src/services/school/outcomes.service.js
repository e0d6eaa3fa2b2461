import { Refusal } from "@chalkbell/shared/errors/index.js";
import { findHolder, writeRecord } from "../records.js";
import { requireLive } from "../references.js";
import { deleteOrArchive } from "./removal.service.js";

/** Keys, reports and plans store an outcome's subject beside it, and would be left with the old one. */
async function refuseMoveIfUsed(store, id, subjectId) {
  const before = await store.outcomes.getById(id);
  if (before.subjectId === subjectId) return;
  const naming = { outcomeIds: id };
  const uses = (await store.answerKeys.count(naming)) + (await store.plans.count(naming));
  if (uses > 0) throw new Refusal("outcome_in_use");
}

export const saveOutcome = (school, draft, id) =>
  school.exclusively(async ({ store }) => {
    const { subjectId, code } = draft;
    await requireLive(store.subjects, [subjectId]);
    if (id) await refuseMoveIfUsed(store, id, subjectId);
    if (await findHolder(store.outcomes, { subjectId, code }, id)) {
      throw new Refusal("name_taken", { name: code });
    }
    return writeRecord(store.outcomes, id, draft);
  });

export const removeOutcome = (school, id) =>
  school.exclusively(({ store }) => deleteOrArchive(store.outcomes, id));
