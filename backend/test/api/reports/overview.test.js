import { expect, test } from "vitest";
import { questionsFrom } from "../../../../dev/support/marking-builders.js";
import { newSchool, okBody } from "../../support/backend.js";
import { schoolWithKey } from "../../support/marked-exam.js";

const reportFor = (user, query) => okBody(user.get("/reports", query));

const lessonOn = ({ id, subjectId }) => ({
  title: "Again",
  date: "2027-01-11",
  subjectId,
  outcomeIds: [id],
});

/** An exam a week ago, of one 5-point question on a new outcome, which the first student got right. */
async function addEarlierExam(school) {
  const outcome = await school.addOutcome({ code: "P.9.1" });
  const { id: examId } = await school.addExam({ title: "Earlier", classIds: [school.classId] });
  await school.addSession({ examId, start: school.at("00:30", { inDays: -7 }) });
  await school.addKey({
    examId,
    questions: questionsFrom("A", { points: 5, outcomeId: outcome.id }),
  });
  await school.addResult({ examId, studentId: school.studentIds[0], marked: "A" });
  return { examId, outcome };
}

test("a school with no results has an empty report", async () => {
  const { manager } = await newSchool();

  expect(await reportFor(manager)).toMatchObject({
    overall: { resultCount: 0, average: null },
    classes: [],
    subjects: [],
    outcomes: [],
    gaps: [],
  });
});

test("acceptance check 5: an outcome at 40% is a gap under a threshold of 50", async () => {
  const { teacher, mark, classId, outcome } = await schoolWithKey({ correct: "ABCDE" });
  await mark("ABC--", "A----");

  const { gaps } = await reportFor(teacher);

  expect(gaps).toMatchObject([{ classId, outcomeId: outcome.id, success: 40, plannedOn: null }]);
});

test.each([
  ["at the threshold is no gap", "AB", 50, 0],
  ["that only rounds up to the threshold is a gap", "AAB", 66.6667, 1],
])("a success %s", async (_case, correct, gapThreshold, gapCount) => {
  const { manager, mark } = await schoolWithKey({ correct, gapThreshold });
  await mark("A".repeat(correct.length));

  expect(await reportFor(manager)).toMatchObject({ gapCount });
});

test("absentees and those awaiting marks are counted apart from the average", async () => {
  const { manager, store, mark, examId, session, studentIds } = await schoolWithKey({
    students: 5,
  });
  await store.rosters.patch(session.id, [studentIds[2]], { attendance: "present" });
  await mark("ABCD", "AB--");

  const { classes } = await reportFor(manager, { examId });

  expect(classes).toMatchObject([
    { average: 30, resultCount: 2, absentCount: 2, awaitingCount: 1 },
  ]);
});

test("nobody is absent from a session that has yet to finish", async () => {
  const { manager } = await schoolWithKey({ inDays: 1 });

  expect((await reportFor(manager)).overall.absentCount).toBe(0);
});

test("nobody is absent from a cancelled session", async () => {
  const { manager, session } = await schoolWithKey();
  await okBody(manager.put(`/sessions/${session.id}`, { ...session, status: "cancelled" }));

  expect((await reportFor(manager)).overall.absentCount).toBe(0);
});

async function markedThenCancelled() {
  const school = await schoolWithKey();
  const { manager, session, mark } = school;
  await mark("A---");
  await okBody(manager.put(`/sessions/${session.id}`, { ...session, status: "cancelled" }));
  return school;
}

test("the results of a cancelled session count on its day", async () => {
  const { manager } = await markedThenCancelled();

  const ofThatDay = await reportFor(manager, { from: "2027-01-06", to: "2027-01-06" });

  expect(ofThatDay.overall.resultCount).toBe(1);
  expect(ofThatDay).toEqual(await reportFor(manager));
});

test("an exam takes the date of the session that replaces a cancelled one", async () => {
  const { manager, examId, addSession, at } = await markedThenCancelled();
  await addSession({ examId, start: at("06:00") });

  const { exams } = await okBody(manager.get("/reports/trend"));

  expect(exams).toMatchObject([{ date: "2027-01-07" }]);
});

test("a student called to a make-up counts once, whether or not they sit it", async () => {
  const { manager, mark, examId, studentIds, addSession, at } = await schoolWithKey({
    students: 2,
  });
  await addSession({ examId, studentIds, start: at("06:00") });
  await mark("ABCD");

  expect((await reportFor(manager)).overall).toMatchObject({ resultCount: 1, absentCount: 1 });
});

test("a total alone counts in the average and in no outcome", async () => {
  const { manager, mark, examId } = await schoolWithKey();
  await mark("ABCD", 10);

  expect(await reportFor(manager, { examId })).toMatchObject({
    classes: [{ average: 25 }],
    outcomes: [{ success: 100 }],
  });
});

test("across exams, the average is the mean of percentages", async () => {
  const school = await schoolWithKey();
  await school.mark("A---");
  await addEarlierExam(school);

  expect(await reportFor(school.manager)).toMatchObject({
    unit: "percent",
    classes: [{ average: 62.5 }],
  });
});

test.each([
  ["exam", ({ examId }) => ({ examId })],
  ["subject", ({ outcome }) => ({ subjectId: outcome.subjectId })],
  ["outcome", ({ outcome }) => ({ outcomeId: outcome.id })],
  ["day on the school's clock", () => ({ from: "2026-12-31", to: "2026-12-31" })],
  ["outcome up to a date", ({ outcome }) => ({ outcomeId: outcome.id, to: "2027-01-07" })],
])("a report on one %s leaves out the rest", async (_filter, queryFor) => {
  const school = await schoolWithKey();
  await school.mark("A---");
  const earlier = await addEarlierExam(school);

  expect(await reportFor(school.manager, queryFor(earlier))).toMatchObject({
    classes: [{ resultCount: 1, absentCount: 2 }],
    subjects: [{ success: 100 }],
    outcomes: [{ code: "P.9.1" }],
    gaps: [],
  });
});

test("a report keeps the name of an archived outcome", async () => {
  const { admin, mark, outcome } = await schoolWithKey();
  await mark("ABCD");
  await okBody(admin.delete(`/outcomes/${outcome.id}`));

  expect((await reportFor(admin)).outcomes).toMatchObject([{ text: "Solves equations" }]);
});

test.each([
  ["after", "2027-01-11", "2027-01-11"],
  ["before", "2027-01-05", null],
])("a lesson %s the exam, on %s, makes its gap planned on %s", async (_when, date, plannedOn) => {
  const { teacher, mark, classId, outcome } = await schoolWithKey();
  await mark("A---");
  await okBody(teacher.post("/plans", { ...lessonOn(outcome), classId, date }));

  expect((await reportFor(teacher)).gaps).toMatchObject([{ plannedOn }]);
});

test("a gap is no longer planned once its lesson moves to another class", async () => {
  const { teacher, mark, classId, outcome, addClass } = await schoolWithKey();
  await mark("A---");
  const plan = await okBody(teacher.post("/plans", { ...lessonOn(outcome), classId }));

  await okBody(teacher.put(`/plans/${plan.id}`, { ...plan, classId: (await addClass()).id }));

  expect((await reportFor(teacher)).gaps).toMatchObject([{ plannedOn: null }]);
});

test("a gap lists its questions, and the students below the threshold by number", async () => {
  const { teacher, mark, classId, outcome, studentIds } = await schoolWithKey();
  await mark("A---", "AB--", "----");

  const gap = await okBody(teacher.get("/reports/gap", { classId, outcomeId: outcome.id }));

  expect(gap.questions.map(({ success }) => success)).toEqual([66.6667, 33.3333, 0, 0]);
  expect(gap.students).toMatchObject([
    { studentId: studentIds[0], success: 25 },
    { studentId: studentIds[2], success: 0 },
  ]);
});

test("a gap's own report says when it was examined and when its lesson is", async () => {
  const { teacher, mark, classId, outcome } = await schoolWithKey();
  await mark("A---");
  await okBody(teacher.post("/plans", { ...lessonOn(outcome), classId, date: "2027-01-11" }));

  const gap = await okBody(teacher.get("/reports/gap", { classId, outcomeId: outcome.id }));

  expect(gap).toMatchObject({ examinedAt: "2027-01-06T06:00:00.000Z", plannedOn: "2027-01-11" });
});

test("the trend gives each exam's success, oldest first", async () => {
  const school = await schoolWithKey();
  await school.mark("A---");
  await addEarlierExam(school);

  const { exams } = await okBody(school.teacher.get("/reports/trend", { classId: school.classId }));

  expect(exams).toMatchObject([
    { title: "Earlier", date: "2026-12-31", success: 100 },
    { date: "2027-01-06", success: 25 },
  ]);
});

test("a student's report has their scores and outcomes", async () => {
  const school = await schoolWithKey();
  await school.mark("A---", "ABC-");
  await addEarlierExam(school);

  expect(
    await okBody(school.teacher.get(`/reports/students/${school.studentIds[0]}`)),
  ).toMatchObject({
    exams: [
      { score: 5, outOf: 5 },
      { score: 10, outOf: 40, classAverage: 20 },
    ],
    outcomes: [
      { code: "M.9.1", success: 25, belowThreshold: true },
      { code: "P.9.1", success: 100 },
    ],
  });
});

test("supervising an exam opens no report on its classes", async () => {
  const { supervisor, mark, examId, classId, outcome, studentIds } = await schoolWithKey();
  await mark("A---");
  const ofExam = ["", "/print/analysis", "/print/slips", "/workbook"].map(
    (end) => `/exams/${examId}${end}`,
  );

  for (const path of ["", "/trend", "/gap", `/students/${studentIds[0]}`, ...ofExam]) {
    const response = await supervisor.get(`/reports${path}`, { classId, outcomeId: outcome.id });
    expect(response).toBeRefused(403, "not_permitted");
  }
});

test("a teacher's figures come from their own classes alone", async () => {
  const { teacher, mark, examId, addExamClass, addResult } = await schoolWithKey();
  await mark("ABCD");
  await addResult({ examId, studentId: (await addExamClass()).studentIds[0], marked: "----" });

  expect(await reportFor(teacher)).toMatchObject({
    classes: [{ name: "9/A" }],
    outcomes: [{ success: 100 }],
    gaps: [],
  });
});

test("another school's class is not found", async () => {
  const { classId } = await schoolWithKey();
  const { teacher } = await newSchool();

  expect(await teacher.get("/reports", { classId })).toBeRefused(404, "not_found");
});
