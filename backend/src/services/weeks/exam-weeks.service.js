import { Refusal, wordError } from "@chalkbell/shared/errors/index.js";
import { LANGUAGES } from "@chalkbell/shared/languages.js";
import { chunk } from "es-toolkit";
import { sessionChecker } from "../exams/session-checks.service.js";
import { insertSessions, sessionDraft, withStatus } from "../exams/sessions.service.js";
import { idsOf } from "../records.js";
import { refuseTooLarge } from "../seating/plan-size.js";
import { writePlans } from "../seating/plan-writing.js";
import { readPlans } from "../seating/saved-plan.js";
import { refuseOverCapacity } from "../seating/seat-checks.js";
import { reseated } from "../seating/seating.service.js";
import { alreadyScheduled, savedSessionFinder } from "./scheduled-classes.js";

// A whole week's rosters and seats at once would fill the memory and hold up other requests.
const SESSIONS_AT_ONCE = 20;

/** The refusal of one session as the refusal of its week, with the status that it had. */
function blame({ index, exam }, { code, details, status }) {
  const cause = { code, details };
  const reason = Object.fromEntries(
    LANGUAGES.map((language) => [language, wordError(cause, language)]),
  );
  const blamed = { index, examId: exam.id, exam: exam.title, cause, reason };
  return Object.assign(new Refusal("week_not_saved", blamed), { status });
}

/** An entry is one of the week's sessions: its `draft`, its `exam` and its `index` in the request. */
async function checkEach(entries, check) {
  for (const entry of entries) {
    try {
      await check(entry);
    } catch (error) {
      throw error instanceof Refusal ? blame(entry, error) : error;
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

const draftsOf = (entries) => entries.map((entry) => entry.draft);

/** Gives the new sessions' empty seating plans. */
async function insertUnseated(school, entries) {
  const drafts = draftsOf(entries);
  await insertSessions(school, drafts);

  const plans = await readPlans(school, await school.store.sessions.getByIds(idsOf(drafts)));
  await checkEach(entries, ({ draft }) => {
    const plan = plans.find(({ sessionId }) => sessionId === draft.id);
    refuseOverCapacity(plan);
    refuseTooLarge(plan);
  });
  return plans;
}

async function insertAndSeat(school, entries) {
  let seated = [];
  for (const some of chunk(entries, SESSIONS_AT_ONCE)) {
    const plans = await insertUnseated(school, some);
    // A worker thread seats these while the database stores the ones before.
    [seated] = await Promise.all([reseated(school, plans), writePlans(school, seated)]);
  }
  await writePlans(school, seated);
}

/** Schedules and seats every session, or none. */
export const saveWeek = (school, inputs) =>
  school.exclusively(async (school) => {
    const { store } = school;
    const exams = await store.exams.getByIds(inputs.map((input) => input.examId));
    const entries = exams.map((exam, index) => ({
      index,
      exam,
      draft: sessionDraft(inputs[index], exam),
    }));
    const drafts = draftsOf(entries);

    const findSaved = await savedSessionFinder(school, idsOf(exams));
    const checkSession = await sessionChecker(school, drafts);
    await checkEach(entries, async (entry) => {
      await refuseSecondSitting(school, entry.draft, findSaved);
      await checkSession(entry);
    });
    await insertAndSeat(school, entries);

    const sessions = await store.sessions.getByIds(idsOf(drafts));
    return sessions.map((session) => withStatus(school, session));
  });
