import { reportQuery } from "@chalkbell/shared/schemas/reports.js";
import { mapValues, pick, pickBy } from "es-toolkit";
import { useLocalSearchParams, useRouter } from "expo-router";

const NO_FILTERS = mapValues(reportQuery.shape, () => undefined);

/** The filters are the route's parameters, so that any screen can link to a report. */
export function useReportFilters() {
  const router = useRouter();
  return {
    filters: pickBy(pick(useLocalSearchParams(), Object.keys(NO_FILTERS)), Boolean),
    setFilters: (changes) => router.setParams(changes),
    clearFilters: () => router.setParams(NO_FILTERS),
  };
}

/** Where a report leads on to. */
export function useReportLinks() {
  const router = useRouter();
  const open = (pathname, params = {}) =>
    router.push({ pathname, params: pickBy(params, Boolean) });

  return {
    openGaps: (filters) => open("/report/gaps", filters),
    openGap: ({ classId, outcomeId }, filters) =>
      open("/report/gap", { ...filters, classId, outcomeId }),
    openExam: (examId, classId) => open(`/report/exam/${examId}`, { classId }),
    openStudents: (classId) => open("/report/students", { classId }),
    openStudent: (studentId) => open(`/report/student/${studentId}`),
    planLesson: ({ classId, outcomeId, outcome }) =>
      open("/plan/new", { classId, subjectId: outcome.subjectId, outcomeId }),
  };
}
