import { compareNames } from "@chalkbell/shared/text.js";
import { dateAfter, weekdayOf } from "@chalkbell/shared/time.js";
import { differenceBy, partition, pick, range, uniq } from "es-toolkit";
import { prevailingRecord } from "./draft-shelf.js";
import { isInPlanWeek } from "./plan-reads.js";

export const BLANK_PLAN = {
  title: "",
  classId: null,
  subjectId: null,
  date: null,
  outcomeIds: [],
  objectives: "",
  activities: "",
};

export const PLAN_FIELDS = Object.keys(BLANK_PLAN);

/** A plan without the names that the server adds. Version 0 is one that the server has never had. */
export const planRecord = (plan) => ({
  ...pick(plan, ["id", ...PLAN_FIELDS]),
  version: plan.version ?? 0,
});

/** A draft in the shape of the server's plans, with the `draft` itself beside that. */
export const draftedPlan = (draft, teacherId) => ({
  ...draft.about,
  ...prevailingRecord(draft),
  teacherId,
  draft,
});

const byDayAndClass = (a, b) =>
  compareNames(`${a.date} ${a.className} ${a.title}`, `${b.date} ${b.className} ${b.title}`);

/** A week as it will be once the drafts are sent. A draft may move a plan into it or out of it. */
export function weekWithDrafts(saved, drafted, week) {
  const untouched = differenceBy(saved, drafted, (plan) => plan.id);
  return [...untouched, ...drafted.filter((plan) => isInPlanWeek(plan, week))].sort(byDayAndClass);
}

export const ownClassesFirst = (classes, teacherId) =>
  partition(classes, ({ teacherIds }) => teacherIds.includes(teacherId)).flat();

/** The subject of a teacher's lessons, with this class if one is given, when there is just one. */
export function soleSubjectId(lessons, classId) {
  const taught = lessons.filter((lesson) => !classId || lesson.classId === classId);
  const subjectIds = uniq(taught.map((lesson) => lesson.subjectId));
  return subjectIds.length === 1 ? subjectIds[0] : undefined;
}

/** The first day, from `date` on, when the timetable has this class for this subject. */
export function nextLessonDate(lessons, { classId, subjectId, date }) {
  const weekdays = lessons
    .filter((lesson) => lesson.classId === classId && lesson.subjectId === subjectId)
    .map((lesson) => lesson.day);
  return range(7)
    .map((days) => dateAfter(date, days))
    .find((day) => weekdays.includes(weekdayOf(day)));
}

/** A copy goes to the other class's next lesson, or a week on for the plan's own class. */
export function dateForCopy(plan, classId, lessons) {
  if (classId === plan.classId) return dateAfter(plan.date, 7);
  return nextLessonDate(lessons, { ...plan, classId }) ?? plan.date;
}
