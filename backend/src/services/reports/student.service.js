import { Refusal } from "@chalkbell/shared/errors/index.js";
import { countedScore, pointsPerOutcome, successOf, toPoints } from "@chalkbell/shared/scoring.js";
import { keyBy, pick } from "es-toolkit";
import { outcomesOf } from "../outcome-names.js";
import { averageOf, judged, rounded } from "./figures.js";
import { reportFilter } from "./report-filter.service.js";
import { datedExams } from "./trend.service.js";

function examLine({ sitting, result }) {
  const outOf = toPoints(sitting.paperTotal);
  const score = countedScore(result, outOf);
  return {
    ...pick(sitting, ["examId", "title", "date"]),
    resultId: result.id,
    score,
    outOf,
    percent: rounded(successOf({ earned: score, possible: outOf })),
    classAverage: averageOf([sitting], "points"),
  };
}

async function outcomeLines(school, results, { subjectId, outcomeId }) {
  const papers = await school.store.answerKeys.getByIds(results.map((result) => result.paperId));
  const perResult = results.map((result, index) =>
    pointsPerOutcome(papers[index].questions, result.answers),
  );

  return Object.values(await outcomesOf(school, papers))
    .filter((outcome) => !subjectId || outcome.subjectId === subjectId)
    .filter((outcome) => !outcomeId || outcome.id === outcomeId)
    .map(({ id, ...names }) => {
      const points = perResult.flatMap((perOutcome) => perOutcome[id] ?? []);
      return { outcomeId: id, ...names, ...judged(points, school.institution.gapThreshold) };
    })
    .filter(({ success }) => success !== null);
}

/** A teacher gets the exams that the student sat in one of the teacher's classes. */
export async function getStudentProgress(school, studentId, query) {
  const { store, institution } = school;
  const student = await store.students.getById(studentId);
  const filter = await reportFilter(school, query);
  const results = await store.results.all({ studentId, classId: filter.classIds });
  const isInReach = !filter.classIds || filter.classIds.includes(student.classId);
  if (!isInReach && results.length === 0) throw new Refusal("not_permitted");

  const resultOf = keyBy(results, (result) => result.examId);
  const classIds = results.map((result) => result.classId);
  const sat = (await datedExams(school, { ...filter, classIds }, ["classId"]))
    .map((sitting) => ({ sitting, result: resultOf[sitting.examId] }))
    .filter(({ sitting, result }) => result?.classId === sitting.classId);

  return {
    studentId,
    ...pick(student, ["fullName", "number", "classId"]),
    className: (await store.classes.getById(student.classId)).name,
    threshold: institution.gapThreshold,
    exams: sat.map(examLine),
    outcomes: await outcomeLines(
      school,
      sat.map(({ result }) => result),
      filter,
    ),
  };
}
