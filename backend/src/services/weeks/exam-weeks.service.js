import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { LANGUAGES } from "@chalkbell/shared/languages.js";
import { sessionChecker } from "../exams/session-checks.service.js";
import { insertSessions, sessionDraft, withStatus } from "../exams/sessions.service.js";
import { idsOf } from "../records.js";
import { refuseTooLarge } from "../seating/plan-size.js";
import { readPlans } from "../seating/saved-plan.js";
import { refuseOverCapacity } from "../seating/seat-checks.js";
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

/** Runs `check(index)` for each of the week's sessions, which are of these exams. */
async function checkEach(exams, check) {
  for (const [index, exam] of exams.entries()) {
    try {
      await check(index);
    } catch (error) {
      throw error instanceof Refusal ? blame(exam, index, error) : error;
    }
  }
}

/** Two proposals for the same exams need not clash, and saving both would set each exam twice. */
async function refuseSecondSitting(school, draft, findSaved) {
  if (draft.studentIds.length > 0) return;
  for (const classId of draft.classIds) {
    const session = findSaved(draft.examId, classId);
    if (!session) continue;
    const classGroup = await school.store.classes.getById(classId);
    const { code, details } = alreadyScheduled(school, classGroup, session);
    throw new Refusal(code, details);
  }
}

/** Schedules and seats every session, or none. */
export const saveWeek = (school, inputs) =>
  school.exclusively(async (school) => {
    const { store } = school;
    const exams = await store.exams.getByIds(inputs.map((input) => input.examId));
    const drafts = inputs.map((input, index) => sessionDraft(input, exams[index]));

    const findSaved = await savedSessionFinder(school, idsOf(exams));
    const checkSession = await sessionChecker(school, drafts);
    await checkEach(exams, async (index) => {
      await refuseSecondSitting(school, drafts[index], findSaved);
      await checkSession({ draft: drafts[index], exam: exams[index] });
    });
    await insertSessions(school, drafts);

    const plans = await readPlans(school, await store.sessions.getByIds(idsOf(drafts)));
    await checkEach(exams, (index) => {
      refuseOverCapacity(plans[index]);
      refuseTooLarge(plans[index]);
    });
    await seatAndSave(school, plans);

    const sessions = await store.sessions.getByIds(idsOf(drafts));
    return sessions.map((session) => withStatus(school, session));
  });
