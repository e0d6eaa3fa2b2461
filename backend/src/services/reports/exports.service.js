import { Refusal } from "@chalkbell/shared/errors/index.js";
import { answerTo, earnedOn, isTotalOnly, totalPoints } from "@chalkbell/shared/scoring.js";
import { groupBy, keyBy, pick } from "es-toolkit";
import { marksWorkbook } from "../../export/marks-workbook.js";
import { analysisDocument } from "../../print/reports/analysis.js";
import { slipsDocument } from "../../print/reports/slips.js";
import { analysePaper, loadMarkedExam } from "./exam-analysis.service.js";
import { outcomeSuccesses } from "./figures.js";
import { examDate } from "./report-filter.service.js";

const classIdOf = (record) => record.classId;

async function namedMissing({ store, now }, filter) {
  const missing = await store.reports.missingStudents(filter, now().toISOString());
  const students = await store.students.getByIds(missing.map(({ studentId }) => studentId));
  return missing.map((entry, index) => ({
    ...entry,
    ...pick(students[index], ["fullName", "number"]),
  }));
}

/** A marked exam, and a sitting for each class that has results in it. */
async function loadSittings(school, examId, query) {
  const marked = await loadMarkedExam(school, examId, query);
  if (marked.results.length === 0) throw new Refusal("no_results");

  const sums = keyBy(await school.store.reports.scoreSums(marked.filter, ["classId"]), classIdOf);
  const missing = groupBy(await namedMissing(school, marked.filter), classIdOf);
  const results = groupBy(marked.results, classIdOf);
  const sittings = marked.classes.map(({ id, name }) => ({
    title: marked.access.exam.title,
    className: name,
    date: examDate(school, sums[id]?.start),
    paper: marked.papers.find((paper) => paper.id === results[id][0].paperId),
    results: results[id],
    missing: missing[id] ?? [],
  }));
  return { marked, sittings };
}

export async function printAnalysis(school, examId, query) {
  const { marked, sittings } = await loadSittings(school, examId, query);
  return analysisDocument(
    school.institution,
    sittings.map((sitting) => ({
      ...sitting,
      ...analysePaper(sitting.paper, sitting.results, marked),
    })),
  );
}

function slipQuestions(paper, result, access) {
  if (isTotalOnly(result)) return [];
  return paper.questions.map((question) => {
    const answer = answerTo(question, result.answers);
    return {
      ...pick(question, ["no", "kind", "points", "voided"]),
      ...(access.seesCorrect(paper) && pick(question, ["correct", "alsoCorrect"])),
      ...(access.seesStudentAnswers(paper) && { answer }),
      earned: earnedOn(question, answer),
    };
  });
}

export async function printSlips(school, examId, query) {
  const { marked, sittings } = await loadSittings(school, examId, query);
  const [{ paper, results, ...sitting }] = sittings;
  const slips = results.map((result) => ({
    ...pick(sitting, ["title", "className", "date"]),
    ...pick(result, ["fullName", "number", "score"]),
    outOf: totalPoints(paper.questions),
    questions: slipQuestions(paper, result, marked.access),
    outcomes: outcomeSuccesses(paper, [result], marked),
  }));
  return slipsDocument(school.institution, slips);
}

export async function exportMarks(school, examId, query) {
  const { marked, sittings } = await loadSittings(school, examId, query);
  return {
    title: marked.access.exam.title,
    file: await marksWorkbook(school.institution, sittings),
  };
}
