import { requireFreeName, writeRecord } from "../records.js";
import { deleteOrArchive, refuseIfTimetabled } from "./removal.service.js";

export const saveSubject = (school, draft, id) =>
  school.exclusively(async ({ store }) => {
    await requireFreeName(store.subjects, draft.name, id);
    return writeRecord(store.subjects, id, draft);
  });

/** Its outcomes go with it, each deleted or archived. */
export const removeSubject = (school, id) =>
  school.exclusively(async (school) => {
    const { subjects, outcomes } = school.store;
    await refuseIfTimetabled(school, { subjectId: id });

    const own = await outcomes.all({ subjectId: id, archived: false });
    for (const outcome of own) await deleteOrArchive(outcomes, outcome.id);
    return { ...(await deleteOrArchive(subjects, id)), outcomeCount: own.length };
  });
