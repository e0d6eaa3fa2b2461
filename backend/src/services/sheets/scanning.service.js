import { Refusal } from "@chalkbell/shared/errors/index.js";
import { scoreOf, totalPoints } from "@chalkbell/shared/scoring.js";
import { getMarkingAccess } from "../marking/access.service.js";
import { getCandidate } from "../marking/candidates.service.js";
import { showResult } from "../marking/result-reading.service.js";
import { isPrintedFor, layoutOfSheet } from "./codes.service.js";

const LOCATE_SHEET = new URL("../../sheet-reader/locate-sheet.js", import.meta.url);
const READ_ANSWERS = new URL("../../sheet-reader/read-answers.js", import.meta.url);

async function identifySheet(school, access, code) {
  const sheet = await school.store.sheets.findFirst({ code, examId: access.exam.id });
  if (!sheet) throw new Refusal("sheet_of_another_exam");

  const candidate = await getCandidate(school, access, sheet.studentId);
  if (!candidate.paper || !isPrintedFor(sheet, candidate.paper)) {
    throw new Refusal("sheet_out_of_date", { studentId: sheet.studentId });
  }
  return { candidate, layout: layoutOfSheet(sheet) };
}

/** Reads a photo of a sheet. Neither the photo nor what it says is saved. */
export async function scanSheet(school, examId, file) {
  const { store, workers } = school;
  const access = await getMarkingAccess(school, examId);

  const { photo, corners, code } = await workers.scans.run(LOCATE_SHEET, file);
  const { candidate, layout } = await identifySheet(school, access, code);
  const { answers, doubts } = await workers.scans.run(READ_ANSWERS, { photo, corners, layout });

  const { student, classId, sessionId, paper, current } = candidate;
  const { name: className } = await store.classes.getById(classId);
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
    savedResult: current ? showResult(current, paper, access) : null,
  };
}
