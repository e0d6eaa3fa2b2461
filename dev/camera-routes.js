import { replyToError } from "@chalkbell/backend/middleware/reply-to-error.js";
import { takes } from "@chalkbell/backend/middleware/takes.js";
import { seededRandom } from "@chalkbell/backend/random.js";
import { getMarkingList } from "@chalkbell/backend/services/marking/marking-list.service.js";
import { enterSchool } from "@chalkbell/backend/services/school-context.js";
import { printAnswerSheets } from "@chalkbell/backend/services/sheets/printing.service.js";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { id } from "@chalkbell/shared/schemas/fields.js";
import { BLANK, CHOICES, isWritten } from "@chalkbell/shared/scoring.js";
import { sortBy } from "es-toolkit";
import { Router } from "express";
import { z } from "zod";
import { photographSheet, studentIdsIn } from "./sheet-photos/index.js";

const KNOWN_SHARE = 0.65;

const photoQuery = z.object({ code: z.string(), userId: id, examId: id, sessionId: id.optional() });

/** Mostly right, with one double mark and one change of mind for the teacher to look at. */
function madeUpMarks(questions, random) {
  const [doubled, changed] = random.shuffled(questions.filter((question) => !isWritten(question)));
  return questions.map((question) => {
    if (isWritten(question)) return BLANK;
    const { correct } = question;
    const wrong = random.pick(CHOICES.filter((choice) => choice !== correct));
    if (question === doubled) return correct + wrong;
    if (question === changed)
      return { [correct]: "filled", [wrong]: random.pick(["faint", "erased"]) };
    return random.fraction() < KNOWN_SHARE ? correct : random.pick([...CHOICES, BLANK]);
  });
}

async function schoolOf(parts, { code, userId }) {
  const institution = await parts.database.institutions.findByCode(code);
  if (!institution) throw new Refusal("not_found");
  const user = await parts.database.forSchool(institution.id).users.getById(userId);
  return enterSchool(parts, { institution, user });
}

/** The top of the pile: a student not photographed or marked yet, in the user's own room if any is. */
async function nextStudent(school, { examId, sessionId }, timesShot) {
  const { students } = await getMarkingList(school, examId, { sessionId });
  const ownRoomIds = (await school.store.sessions.all({ examId }))
    .flatMap((session) => session.duties)
    .filter((duty) => duty.supervisorId === school.user.id)
    .map((duty) => duty.roomId);

  const [student] = sortBy(
    students.filter((student) => student.mayMark && student.sessionId && student.paperId),
    [
      (student) => student.status !== "unmarked",
      (student) => timesShot(student),
      (student) => !ownRoomIds.includes(student.seat?.roomId),
    ],
  );
  if (!student) throw new Refusal("sheets_need_students");
  return student;
}

async function printedWith(school, { studentId, sessionId, classId }) {
  for (let part = 1; ; part += 1) {
    const html = String(await printAnswerSheets(school, sessionId, { classId, part }));
    if (studentIdsIn(html).includes(studentId)) return html;
  }
}

/** What the preview's camera sees: the product's own printed sheet, filled in and lying on a desk. */
export function cameraRoutes(parts) {
  const shotSheets = [];
  const sheetOf = ({ paperId, studentId }) => `${paperId} ${studentId}`;
  const timesShot = (student) => shotSheets.filter((sheet) => sheet === sheetOf(student)).length;

  return Router()
    .get("/photo", takes({ query: photoQuery }), async (req, res) => {
      const school = await schoolOf(parts, req.input.query);
      const student = await nextStudent(school, req.input.query, timesShot);
      const seed = shotSheets.push(sheetOf(student));
      const { questions } = await school.store.answerKeys.getById(student.paperId);

      const photo = await photographSheet({
        html: await printedWith(school, student),
        studentId: student.studentId,
        marks: madeUpMarks(questions, seededRandom(seed)),
        seed,
      });
      res.type("jpeg").send(photo);
    })
    .use(replyToError(parts.log));
}
