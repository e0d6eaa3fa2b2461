import { paperForClass } from "@chalkbell/shared/papers.js";
import { possibleOn } from "@chalkbell/shared/scoring.js";
import { groupBy, pick } from "es-toolkit";
import { outcomesOf } from "../outcome-names.js";
import { byStudentNumber, judged, pointsOn } from "./figures.js";
import { gapFigures } from "./overview.service.js";
import { reportFilter } from "./report-filter.service.js";
import { datedExams } from "./trend.service.js";

async function readGap(school, query) {
  const { store, institution } = school;
  const { classId, outcomeId } = query;
  const threshold = institution.gapThreshold;
  const filter = await reportFilter(school, query);
  const [gap] = (await gapFigures(school, filter)).gaps;
  const exams = await datedExams(school, filter);
  const examIds = exams.map((exam) => exam.examId);
  const papersOf = groupBy(
    await store.answerKeys.all({ examId: examIds }),
    (paper) => paper.examId,
  );
  const results = await store.results.all({ examId: examIds, classId });

  const questionsIn = ({ examId }) =>
    paperForClass(papersOf[examId], classId).questions.filter(
      (question) => question.outcomeId === outcomeId && possibleOn(question) > 0,
    );
  const judge = (some) =>
    judged(
      some.flatMap((result) => pointsOn(questionsIn(result), [result])),
      threshold,
    );

  const resultsOf = groupBy(results, (result) => result.examId);
  const questions = exams.flatMap((exam) =>
    questionsIn(exam).map((question) => ({
      ...pick(exam, ["examId", "title", "date"]),
      ...pick(question, ["no", "kind", "points"]),
      ...judged(pointsOn([question], resultsOf[exam.examId] ?? []), threshold),
    })),
  );
  const students = Object.values(groupBy(results, (result) => result.studentId))
    .map((own) => ({ ...pick(own[0], ["studentId", "fullName", "number"]), ...judge(own) }))
    .filter(({ success }) => success !== null);

  return {
    classId,
    outcomeId,
    className: (await store.classes.getById(classId)).name,
    outcome: (await outcomesOf(school, [{ outcomeIds: [outcomeId] }]))[outcomeId],
    threshold,
    ...judge(results),
    examinedAt: gap?.examinedAt ?? null,
    plannedOn: gap?.plannedOn ?? null,
    questions,
    studentCount: students.length,
    students: students.filter((student) => student.belowThreshold).sort(byStudentNumber),
  };
}

/**
 * One class on one outcome: the questions that tested it, and the students below the threshold.
 * Its sums and keys are read in turn, so no exam may be deleted in between.
 */
export const getGapDetail = (school, query) => school.alongside((school) => readGap(school, query));
