import { reportQuery } from "@chalkbell/shared/schemas/reports.js";
import { dateIn } from "@chalkbell/shared/time.js";
import { mapValues, pick, pickBy } from "es-toolkit";
import { useLocalSearchParams, useRouter } from "expo-router";
import { dotted } from "../services/dotted.js";
import { shownSuccess } from "../services/report-figures.js";
import { useDrafts } from "./drafts.js";
import { useScoreText } from "./results.js";
import { useMay, useSignedIn } from "./runtime.js";
import { useList, useRead } from "./server-data.js";
import { useWording } from "./wording.js";

const NO_FILTERS = mapValues(reportQuery.shape, () => undefined);
const NO_FIGURE = "–";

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

/** Figures as words. Each gives a dash where there was nothing to judge. */
export function useFigureWords() {
  const { say, number, percent } = useWording();
  const orDash =
    (word) =>
    (figure, ...rest) =>
      figure === null ? NO_FIGURE : word(figure, ...rest);

  return {
    score: useScoreText(),
    average: orDash((mean, unit) => (unit === "points" ? number(mean) : percent(mean, 1))),
    success: orDash((success, threshold) => percent(shownSuccess(success, threshold), 2)),
    missing: ({ absentCount, awaitingCount }) =>
      dotted(
        absentCount > 0 && say("reports.absent", { students: absentCount }),
        awaitingCount > 0 && say("reports.awaiting", { students: awaitingCount }),
      ),
  };
}
