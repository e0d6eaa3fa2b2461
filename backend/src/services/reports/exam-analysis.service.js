import { countedScore, isTotalOnly, totalPoints } from "@chalkbell/shared/scoring.js";
import { groupBy, uniq } from "es-toolkit";
import { getExamAccess } from "../marking/access.service.js";
import { withoutCorrect } from "../marking/key-reading.service.js";
import { outcomesOf } from "../outcome-names.js";
import { byStudentNumber, judged, outcomeSuccesses, pointsOn } from "./figures.js";
import { reportFilter } from "./report-filter.service.js";
import { discriminationOf, doubtAbout, outerGroups, picksOf, scoreSpread } from "./statistics.js";

/** An exam's results in the classes that the user may report on, in order of student number. */
export async function loadMarkedExam(school, examId, { classId }) {
  const { store, institution } = school;
  const filter = await reportFilter(school, { examId, classId });
  const results = await store.results.all({ examId, classId: filter.classIds });
  const papers = await store.answerKeys.all({ id: uniq(results.map((result) => result.paperId)) });
  const outOf = new Map(papers.map((paper) => [paper.id, totalPoints(paper.questions)]));
  const counted = (result) => ({
    ...result,
    score: countedScore(result, outOf.get(result.paperId)),
  });
  return {
    filter,
    papers,
    results: results.map(counted).sort(byStudentNumber),
    access: await getExamAccess(school, examId),
    classes: await store.reports.classNames(uniq(results.map((result) => result.classId))),
    outcomes: await outcomesOf(school, papers),
    threshold: institution.gapThreshold,
  };
}

function questionLines(paper, answered, { access, threshold }) {
  const groups = outerGroups(answered);
  const seesCorrect = access.seesCorrect(paper);
  return paper.questions.map((question) => ({
    ...(seesCorrect ? question : withoutCorrect(question)),
    ...judged(pointsOn([question], answered), threshold),
    discrimination: discriminationOf(question, groups),
    picks: access.seesStudentAnswers(paper) ? picksOf(question, answered) : null,
    doubt: seesCorrect ? doubtAbout(question, groups) : null,
  }));
}

/** The figures of some results of one paper. `marked` is from loadMarkedExam. */
export function analysePaper(paper, results, marked) {
  const answered = results.filter((result) => !isTotalOnly(result));
  const outOf = totalPoints(paper.questions);
  return {
    paperId: paper.id,
    name: paper.name,
    outOf,
    resultCount: results.length,
    answeredCount: answered.length,
    ...scoreSpread(results, outOf),
    outcomes: outcomeSuccesses(paper, answered, marked),
    questions: questionLines(paper, answered, marked),
  };
}

export async function getExamAnalysis(school, examId, query) {
  const marked = await loadMarkedExam(school, examId, query);
  const resultsOf = groupBy(marked.results, (result) => result.paperId);
  return {
    examId,
    title: marked.access.exam.title,
    threshold: marked.threshold,
    mayEditKeys: marked.access.mayEditKeys,
    classes: marked.classes.map(({ id, name }) => ({ classId: id, name })),
    papers: marked.papers.map((paper) => analysePaper(paper, resultsOf[paper.id], marked)),
  };
}
