import { groupBy, keyBy } from "es-toolkit";
import sortBy from "es-toolkit/compat/sortBy";
import { averageOf, successOver } from "./figures.js";
import { examDate, reportFilter } from "./report-filter.service.js";

/** The store's scoreSums by exam and any further `fields`, oldest first, with titles and dates. */
export async function datedExams(school, filter, fields = []) {
  const rows = await school.store.reports.scoreSums(filter, ["examId", ...fields]);
  const exams = await school.store.exams.all({ id: rows.map((row) => row.examId) });
  const examOf = keyBy(exams, (exam) => exam.id);
  const dated = rows.map((row) => ({
    ...row,
    title: examOf[row.examId]?.title,
    date: examDate(school, row.start),
  }));
  return sortBy(dated, ["start", "title"]);
}

export async function getTrend(school, query) {
  const filter = await reportFilter(school, query);
  const [exams, points] = await Promise.all([
    datedExams(school, filter),
    school.store.reports.pointSums(filter, ["examId"]),
  ]);
  const pointsOf = groupBy(points, (row) => row.examId);

  return {
    threshold: school.institution.gapThreshold,
    exams: exams.map((exam) => ({
      examId: exam.examId,
      title: exam.title,
      date: exam.date,
      resultCount: exam.resultCount,
      average: averageOf([exam], "percent"),
      success: successOver(pointsOf[exam.examId] ?? []),
    })),
  };
}
