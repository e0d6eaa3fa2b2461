import { Refusal } from "@chalkbell/shared/errors/index.js";
import { paperForClass } from "@chalkbell/shared/papers.js";
import { scoreOf, totalPoints } from "@chalkbell/shared/scoring.js";
import { getCandidate, getMarkingAccess } from "../marking/access.service.js";
import { showResult } from "../marking/result-reading.service.js";
import { isPrintedFor, layoutOfSheet } from "./codes.service.js";

const LOCATE_SHEET = new URL("../../sheet-reader/locate-sheet.js", import.meta.url);
const READ_ANSWERS = new URL("../../sheet-reader/read-answers.js", import.meta.url);

async function identifySheet(school, access, code) {
  const examId = access.exam.id;
  const sheet = await school.store.sheets.findFirst({ code, examId });
  if (!sheet) throw new Refusal("sheet_of_another_exam");

  const candidate = await getCandidate(school, access, sheet.studentId);
  const paper = paperForClass(await school.store.answerKeys.all({ examId }), candidate.classId);
  if (!paper || !isPrintedFor(sheet, paper)) {
    throw new Refusal("sheet_out_of_date", { studentId: sheet.studentId });
  }
  return { ...candidate, paper, layout: layoutOfSheet(sheet) };
}

/** Reads a photo of a sheet. Neither the photo nor what it says is saved. */
export async function scanSheet(school, examId, file) {
  const { store, workers } = school;
  const access = await getMarkingAccess(school, examId);

  const { photo, corners, code } = await workers.scans.run(LOCATE_SHEET, file);
  const { student, classId, sessionId, paper, layout } = await identifySheet(school, access, code);
  const { answers, doubts } = await workers.scans.run(READ_ANSWERS, { photo, corners, layout });

  const { name: className } = await store.classes.getById(classId);
  const saved = await store.results.findFirst({ examId, studentId: student.id });
  return {
    studentId: student.id,
    student: { fullName: student.fullName, number: student.number, classId, className },
    sessionId,
    paperId: paper.id,
    answers,
    uncertain: doubts.map((doubt) => doubt.no),
    doubts,
    score: scoreOf(paper.questions, answers),
    possible: totalPoints(paper.questions),
    savedResult: saved ? showResult(saved, paper, access) : null,
  };
}
