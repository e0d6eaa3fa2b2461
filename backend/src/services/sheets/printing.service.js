import { Refusal } from "@chalkbell/shared/errors/index.js";
import { paperForClass } from "@chalkbell/shared/papers.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { chunk, groupBy, keyBy, sortBy } from "es-toolkit";
import { answerSheetsDocument } from "../../print/answer-sheets/document.js";
import { wordInstant } from "../../print/when.js";
import { getSessionOnDuty } from "../exams/duties.service.js";
import { seatsInWalkOrder } from "../seating/saved-plan.js";
import { issueSheets, layoutOfSheet } from "./codes.service.js";

const PAGES_PER_PART = 60;

/** A class's pages are in name order. Any others are in seat order, with the unseated last. */
async function planPages(school, session, { roomId, classId }) {
  const roster = await school.store.rosters.forSessions([session.id]);
  const seats = keyBy(await seatsInWalkOrder(school, [session]), (seat) => seat.studentId);
  const papers = await school.store.answerKeys.all({ examId: session.examId });

  const pages = roster
    .filter((student) => !classId || student.classId === classId)
    .filter((student) => !roomId || seats[student.studentId]?.roomId === roomId)
    .sort((a, b) => compareNames(a.className, b.className))
    .map((student) => {
      const paper = paperForClass(papers, student.classId);
      if (!paper) throw new Refusal("sheets_need_key", { className: student.className });
      const paperName = papers.length > 1 ? paper.name : "";
      return { student, seat: seats[student.studentId], paper, paperName };
    });
  return classId ? pages : sortBy(pages, [(page) => page.seat?.order ?? Infinity]);
}

async function planParts(school, sessionId, { roomId, classId }) {
  const session = await getSessionOnDuty(school, sessionId);
  if (roomId && !session.roomIds.includes(roomId)) throw new Refusal("not_found");
  if (classId && !session.classIds.includes(classId)) throw new Refusal("not_found");

  const pages = await planPages(school, session, { roomId, classId });
  if (pages.length === 0)
    throw new Refusal(roomId ? "sheets_need_seating" : "sheets_need_students");
  return { session, parts: chunk(pages, PAGES_PER_PART) };
}

/** What printing would give. This refuses whatever printing would, and issues no codes. */
export async function countSheetsToPrint(school, sessionId, choice) {
  const { parts } = await planParts(school, sessionId, choice);
  return { sheetCount: parts.flat().length, partCount: parts.length, pagesPerPart: PAGES_PER_PART };
}

async function withCodes(school, pages) {
  const issued = new Map();
  for (const group of Object.values(groupBy(pages, (page) => page.paper.id))) {
    const studentIds = group.map((page) => page.student.studentId);
    const sheets = await issueSheets(school, group[0].paper, studentIds);
    const layout = layoutOfSheet(sheets[0]);
    for (const { studentId, code } of sheets) issued.set(studentId, { code, layout });
  }
  return pages.map((page) => ({ ...page, ...issued.get(page.student.studentId) }));
}

export async function printAnswerSheets(school, sessionId, { part, ...choice }) {
  const { session, pages } = await school.exclusively(async (school) => {
    const { session, parts } = await planParts(school, sessionId, choice);
    if (part > parts.length) throw new Refusal("sheets_part_missing", { partCount: parts.length });
    return { session, pages: await withCodes(school, parts[part - 1]) };
  });

  const { name, language } = school.institution;
  const when = wordInstant(session.start, school.institution);
  return answerSheetsDocument({
    language,
    exam: { school: name, title: session.examTitle, when },
    pages,
  });
}
