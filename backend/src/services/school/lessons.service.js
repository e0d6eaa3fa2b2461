import { Refusal } from "@chalkbell/shared/errors/index.js";
import { lessonsClash } from "@chalkbell/shared/lessons.js";
import { groupBy, union } from "es-toolkit";
import { writeRecord } from "../records.js";
import { requireLive } from "../references.js";

export const getLesson = ({ store }, id) => store.lessons.getById(id);

export const listLessons = ({ store }, query) => store.lessons.page(query);

/** Makes each lesson's teacher one of its class's teachers. */
export async function addTeachersToClasses({ store }, lessons) {
  const lessonsByClass = groupBy(lessons, (lesson) => lesson.classId);
  const changed = [];
  for (const classGroup of await store.classes.getByIds(Object.keys(lessonsByClass))) {
    const teaching = lessonsByClass[classGroup.id].map((lesson) => lesson.teacherId);
    const teacherIds = union(classGroup.teacherIds, teaching);
    if (teacherIds.length > classGroup.teacherIds.length)
      changed.push({ ...classGroup, teacherIds });
  }
  await store.classes.updateMany(changed);
}

async function refuseClash({ store }, draft, id) {
  const sameDay = await store.lessons.all({ teacherId: draft.teacherId, day: draft.day });
  const other = sameDay.find((lesson) => lesson.id !== id && lessonsClash(lesson, draft));
  if (!other) return;
  const { displayName: name } = await store.users.getById(draft.teacherId);
  throw new Refusal("lesson_clash", { name, startTime: other.startTime, endTime: other.endTime });
}

export const saveLesson = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { store } = school;
    await requireLive(store.users, [draft.teacherId]);
    await requireLive(store.classes, [draft.classId]);
    await requireLive(store.subjects, [draft.subjectId]);
    if (draft.roomId) await requireLive(store.rooms, [draft.roomId]);
    await refuseClash(school, draft, id);

    const lesson = await writeRecord(store.lessons, id, draft);
    await addTeachersToClasses(school, [lesson]);
    return lesson;
  });

export async function removeLesson({ store }, id) {
  await store.lessons.getById(id);
  await store.lessons.remove(id);
  return { outcome: "deleted" };
}
