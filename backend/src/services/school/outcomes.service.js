import { Refusal } from "@chalkbell/shared/errors/index.js";
import { findHolder, requireLive, writeRecord } from "../references.js";
import { deleteOrArchive } from "./removal.service.js";

export const saveOutcome = (school, draft, id) =>
  school.exclusively(async ({ store }) => {
    const { subjectId, code } = draft;
    await requireLive(store.subjects, [subjectId]);
    if (await findHolder(store.outcomes, { subjectId, code }, id)) {
      throw new Refusal("name_taken", { name: code });
    }
    return writeRecord(store.outcomes, id, draft);
  });

export const removeOutcome = (school, id) =>
  school.exclusively(({ store }) => deleteOrArchive(store.outcomes, id));
