import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { followClasses } from "../exams/rosters.service.js";
import { findHolder, pageOf, writeRecord } from "../records.js";
import { requireLive } from "../references.js";
import { flagSeating } from "../seating/attention.service.js";
import { deleteOrArchive } from "./removal.service.js";

const visibleTo = (user) => (overseesSchool(user) ? {} : { knownTo: user.id });

export const listStudents = ({ store, user }, query) =>
  pageOf(store.students, { ...query, ...visibleTo(user) });

export async function getVisibleStudent({ store, user }, id) {
  const student = await store.students.getById(id);
  if ((await store.students.count({ id, ...visibleTo(user) })) === 0) {
    throw new Refusal("not_permitted");
  }
  return student;
}

export const saveStudent = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { students, classes } = school.store;
    const before = id && (await students.getById(id));
    await requireLive(classes, [draft.classId]);
    const holder = await findHolder(students, { number: draft.number }, id);
    if (holder) {
      throw new Refusal("student_number_taken", { number: holder.number, name: holder.fullName });
    }

    const student = await writeRecord(students, id, draft);
    await followClasses(school, [student.classId, before?.classId].filter(Boolean));
    if (student.needsFrontSeat && !before?.needsFrontSeat) {
      const startsAfter = school.now().toISOString();
      await flagSeating(school, { classIds: student.classId, startsAfter });
    }
    return student;
  });

export const removeStudent = (school, id) =>
  school.exclusively(async (school) => {
    // Leaving the coming rosters first means that only history can keep the student on file.
    const student = await school.store.students.update(id, { archived: true });
    await followClasses(school, [student.classId]);
    return deleteOrArchive(school.store.students, id);
  });
