import { supervisesOrMarks } from "@chalkbell/shared/sessions.js";
import { dateAfter, dateIn, DAY_MS, MINUTE_MS } from "@chalkbell/shared/time.js";
import { sortBy, sumBy, takeWhile, uniq, uniqBy } from "es-toolkit";
import { monthBeside, monthSpan } from "./calendar.js";
import { planWeek } from "./plan-reads.js";

export const DAYS_BACK = 14;
const DAYS_AHEAD = 28;
const PLAN_WEEKS = [4, 3, 2, -1, 1, 0];
const HOURLY = 60 * MINUTE_MS;

// These keep a large school's exam weeks within the cache's budget.
const MOST_SESSIONS = 150;
const MOST_EXAMS = 40;
const MOST_CLASS_REPORTS = 12;
const MOST_EXAM_REPORTS = 3;
export const MOST_STUDENTS = 2000;

const distanceFromNow = ({ start }) => Math.abs(new Date(start) - Date.now());

const examIdsOf = (sessions) => uniq(sessions.map((session) => session.examId));

/** The first of a list, and as many after it as stay within MOST_STUDENTS. */
function withinStudentLimit(list, studentCountOf) {
  return takeWhile(
    list,
    (_, index) => index === 0 || sumBy(list.slice(0, index + 1), studentCountOf) <= MOST_STUDENTS,
  );
}

/** Gives the recent and coming sessions, nearest to now first. */
async function readCalendar({ list }, { today, timeZone }) {
  const [from, to] = [dateAfter(today, -DAYS_BACK), dateAfter(today, DAYS_AHEAD)];
  const sessions = [];
  for (const date of [from, monthBeside(today, 1), today])
    sessions.push(...(await list("/sessions", monthSpan(date))));

  const near = uniqBy(sessions, (session) => session.id).filter(({ start }) => {
    const date = dateIn(start, timeZone);
    return from <= date && date <= to;
  });
  return sortBy(near, [distanceFromNow]);
}

async function readReports({ one, list }, { user }) {
  const trend = await one("/reports/trend", {}, HOURLY);
  for (const { examId } of trend?.exams.slice(-MOST_EXAM_REPORTS) ?? [])
    await one("/reports", { examId }, HOURLY);

  const own = (await list("/classes")).filter(({ teacherIds }) => teacherIds.includes(user.id));
  for (const { id } of own.slice(0, MOST_CLASS_REPORTS))
    await one("/reports", { classId: id }, HOURLY);
  await one("/reports", {}, HOURLY);
}

async function readSessionsAndExams({ list, fill }, sessions) {
  const examIds = examIdsOf(sessions).slice(0, MOST_EXAMS);
  for (const exam of (await list("/exams")).filter(({ id }) => examIds.includes(id))) {
    fill(`/exams/${exam.id}`, exam);
    await list("/sessions", { examId: exam.id }, HOURLY);
  }
  for (const session of sessions.slice(0, MOST_SESSIONS)) fill(`/sessions/${session.id}`, session);
}

async function readWholeExams({ one }, duties, sessions) {
  const studentCountOf = (examId) =>
    sumBy(sessions, (session) => (session.examId === examId ? session.studentCount : 0));
  for (const examId of withinStudentLimit(examIdsOf(duties), studentCountOf).reverse())
    await one(`/exams/${examId}/marking`, {}, HOURLY);
}

async function readDuties({ one, fill }, duties) {
  for (const session of withinStudentLimit(duties, (duty) => duty.studentCount).reverse()) {
    const freshForMs = distanceFromNow(session) > DAY_MS ? HOURLY : undefined;
    await one(`/exams/${session.examId}/marking`, { sessionId: session.id }, freshForMs);
    await one(`/sessions/${session.id}/seating`, {}, freshForMs);
    fill(`/sessions/${session.id}`, session);
  }
}

async function readSchool({ list }, { user }) {
  await list("/outcomes");
  for (const path of ["/users", "/rooms", "/subjects", "/classes"]) {
    await list(path, { archived: true }, HOURLY);
    await list(path);
  }
  await list("/lessons", { teacherId: user.id }, HOURLY);
  await list("/sessions", { supervisorId: user.id });
}

async function readPlans({ list }, { user, today }) {
  for (const week of PLAN_WEEKS)
    await list("/plans", planWeek(user.id, dateAfter(today, 7 * week)));
}

/** Reads what a user will need offline. The most important goes last, so the budget drops it last. */
export async function readAhead(reader, { user, institution: { timeZone } }) {
  const viewer = { user, timeZone, today: dateIn(new Date(), timeZone) };
  const readEssentials = async () => {
    await readSchool(reader, viewer);
    await readPlans(reader, viewer);
    return readCalendar(reader, viewer);
  };

  // The essentials are small, and also go first in case the connection does not last.
  const sessions = await readEssentials();
  const duties = sessions.filter(
    (session) => !session.cancelled && supervisesOrMarks(user, session),
  );

  await readWholeExams(reader, duties, sessions);
  await readReports(reader, viewer);
  await readSessionsAndExams(reader, uniq([...duties, ...sessions]));
  await readDuties(reader, duties);
  await readEssentials();
}
