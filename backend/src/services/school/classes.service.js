import { idsOf, pageOf, requireFreeName, writeRecord } from "../records.js";
import { requireLive } from "../references.js";
import {
  deleteOrArchive,
  refuseIfAny,
  refuseIfBooked,
  refuseIfTimetabled,
} from "./removal.service.js";

export const listClasses = ({ store }, { teacherId, ...query }) =>
  pageOf(store.classes, { ...query, teacherIds: teacherId });

/** The ids of the classes that the acting user teaches. */
export const ownClassIds = async ({ store, user }) =>
  idsOf(await store.classes.all({ teacherIds: user.id }));

export const saveClass = (school, draft, id) =>
  school.exclusively(async ({ store }) => {
    const before = id && (await store.classes.getById(id));
    await requireFreeName(store.classes, draft.name, id);
    await requireLive(store.users, draft.teacherIds, before?.teacherIds);
    return writeRecord(store.classes, id, draft);
  });

export const removeClass = (school, id) =>
  school.exclusively(async (school) => {
    await refuseIfBooked(school, { classIds: id });
    await refuseIfAny(
      school.store.students,
      { classId: id, archived: false },
      "class_has_students",
    );
    await refuseIfTimetabled(school, { classId: id });
    return deleteOrArchive(school.store.classes, id);
  });
