import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { LANGUAGES } from "@chalkbell/shared/languages.js";
import { getSession, saveSession } from "../exams/sessions.service.js";
import { seatAndSave } from "../seating/seating.service.js";
import { alreadyScheduled, savedSessionFinder } from "./scheduled-classes.js";

/** The refusal of one session as the refusal of its week, with the status that it had. */
function blame(exam, index, { code, details, status }) {
  const cause = { code, details };
  const reason = Object.fromEntries(
    LANGUAGES.map((language) => [language, wordError(cause, language)]),
  );
  const blamed = { index, examId: exam.id, exam: exam.title, cause, reason };
  return Object.assign(new Refusal("week_not_saved", blamed), { status });
}

/** Two proposals for the same exams need not clash, and saving both would set each exam twice. */
async function refuseSecondSitting(school, { draft, exam, findSaved }) {
  if (draft.studentIds.length > 0) return;
  for (const classId of draft.classIds ?? exam.classIds) {
    const session = findSaved(exam.id, classId);
    if (!session) continue;
    const classGroup = await school.store.classes.getById(classId);
    const { code, details } = alreadyScheduled(school, classGroup, session);
    throw new Refusal(code, details);
  }
}

/** Schedules and seats every session, or none. */
export const saveWeek = (school, drafts) =>
  school.exclusively(async (school) => {
    const examIds = drafts.map((draft) => draft.examId);
    const exams = await school.store.exams.getByIds(examIds);
    const findSaved = await savedSessionFinder(school, examIds);

    async function forEachExam(work) {
      const results = [];
      for (const [index, exam] of exams.entries()) {
        try {
          results.push(await work(exam, index));
        } catch (error) {
          throw error instanceof Refusal ? blame(exam, index, error) : error;
        }
      }
      return results;
    }

    // Seating is the slow part, so it waits until no session can be refused for a clash.
    const sessions = await forEachExam(async (exam, index) => {
      await refuseSecondSitting(school, { draft: drafts[index], exam, findSaved });
      return saveSession(school, drafts[index]);
    });
    return forEachExam(async (_exam, index) => {
      await seatAndSave(school, sessions[index].id);
      return getSession(school, sessions[index].id);
    });
  });
