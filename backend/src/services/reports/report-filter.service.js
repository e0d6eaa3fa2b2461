import { Refusal } from "@chalkbell/shared/errors/index.js";
import { overseesSchool } from "@chalkbell/shared/roles.js";
import { dateIn } from "@chalkbell/shared/time.js";
import { startingWithin } from "../date-range.js";
import { ownClassIds } from "../school/classes.service.js";

const FILTERED_RECORDS = {
  examId: "exams",
  classId: "classes",
  subjectId: "subjects",
  outcomeId: "outcomes",
};

async function refuseUnknownIds({ store }, query) {
  for (const [field, records] of Object.entries(FILTERED_RECORDS)) {
    const id = query[field];
    if (id && (await store[records].count({ id })) === 0) throw new Refusal("not_found");
  }
}

/** Undefined stands for every class. */
async function reportableClassIds(school, classId) {
  if (overseesSchool(school.user)) return classId && [classId];
  const ownIds = await ownClassIds(school);
  if (classId && !ownIds.includes(classId)) throw new Refusal("not_permitted");
  return classId ? [classId] : ownIds;
}

/** The store's filter for a query. Every report and export starts here, where a teacher is held to their classes. */
export async function reportFilter(school, query) {
  const { classId, from, to, ...rest } = query;
  await refuseUnknownIds(school, query);
  return {
    ...rest,
    classIds: await reportableClassIds(school, classId),
    ...startingWithin({ from, to }, school.institution.timeZone),
  };
}

/** Null for an exam that has no session. */
export const examDate = ({ institution }, start) => start && dateIn(start, institution.timeZone);
