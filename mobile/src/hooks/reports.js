import { dateIn } from "@chalkbell/shared/time.js";
import { useDrafts } from "./drafts.js";
import { useMay, useSignedIn } from "./runtime.js";
import { useList, useRead } from "./server-data.js";

export const useOverview = (filters) => useRead("/reports", filters);
export const useTrend = (filters) => useRead("/reports/trend", filters);
export const useGapDetail = (filters) => useRead("/reports/gap", filters);
export const useExamAnalysis = (id, filters) => useRead(`/reports/exams/${id}`, filters);
export const useStudentProgress = (id, filters) => useRead(`/reports/students/${id}`, filters);

/** The classes that this user may report on. */
export function useReportClasses() {
  const { user } = useSignedIn();
  const seesAll = useMay("school.oversee");
  const select = (classes) =>
    classes.filter(({ teacherIds }) => seesAll || teacherIds.includes(user.id));
  return useList("/classes", {}, { select });
}

/** The date of a gap's lesson, if it has one. A plan that is still waiting to sync counts too. */
export function usePlannedOn({ classId, outcomeId, plannedOn, examinedAt }) {
  const { timeZone } = useSignedIn().institution;
  const drafted = useDrafts("/plans")
    .filter((draft) => !draft.problem)
    .map((draft) => draft.record)
    .filter((plan) => plan.classId === classId && plan.outcomeIds.includes(outcomeId))
    .find((plan) => !examinedAt || plan.date >= dateIn(examinedAt, timeZone));
  return drafted?.date ?? plannedOn;
}
