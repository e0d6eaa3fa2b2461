import { writeRecord } from "../references.js";
import { requireFreeName } from "./names.js";
import { deleteOrArchive, refuseIfAny, refuseIfTimetabled } from "./removal.service.js";

export const saveSubject = (school, draft, id) =>
  school.exclusively(async ({ store }) => {
    await requireFreeName(store.subjects, draft.name, id);
    return writeRecord(store.subjects, id, draft);
  });

export const removeSubject = (school, id) =>
  school.exclusively(async (school) => {
    const liveOutcomes = { subjectId: id, archived: false };
    await refuseIfAny(school.store.outcomes, liveOutcomes, "subject_has_outcomes");
    await refuseIfTimetabled(school, { subjectId: id });
    return deleteOrArchive(school.store.subjects, id);
  });
