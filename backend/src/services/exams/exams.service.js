import { Refusal } from "@chalkbell/shared/errors/index.js";
import { difference } from "es-toolkit";
import { refuseDroppingResults } from "../marking/key-checks.service.js";
import { requireLive } from "../references.js";

export const readExam = ({ store }, id) => store.exams.getById(id);

export const listExams = ({ store }, { classId, subjectId, ...query }) =>
  store.exams.page({ ...query, classIds: classId, subjectIds: subjectId });

async function refuseDroppingScheduledClass({ store }, examId, classIds) {
  const sessions = await store.sessions.all({ examId });
  const [droppedId] = difference(
    sessions.flatMap((session) => session.classIds),
    classIds,
  );
  if (!droppedId) return;
  const { name } = await store.classes.getById(droppedId);
  throw new Refusal("exam_class_in_session", { name });
}

export const saveExam = (school, draft, id) =>
  school.exclusively(async (school) => {
    const { store, user } = school;
    const before = id && (await store.exams.getById(id));
    await requireLive(store.subjects, draft.subjectIds, before?.subjectIds);
    await requireLive(store.classes, draft.classIds, before?.classIds);
    if (!before) return store.exams.insert({ ...draft, createdBy: user.id });

    await refuseDroppingScheduledClass(school, id, draft.classIds);
    const droppedIds = difference(before.classIds, draft.classIds);
    await refuseDroppingResults(school, { examId: id, classId: droppedIds });
    if (draft.title !== before.title) await store.wakeBoards();
    return store.exams.update(id, draft);
  });

/** What deleting the exam would take with it. */
export async function countExamContents({ store }, examId) {
  await store.exams.getById(examId);
  return {
    sessionCount: await store.sessions.count({ examId }),
    resultCount: await store.results.count({ examId }),
  };
}

export const removeExam = (school, id) =>
  school.exclusively(async ({ store }) => {
    await store.exams.getById(id);
    await store.exams.remove(id);
    await store.wakeBoards();
  });
