import { randomUUID } from "node:crypto";
import { waitFor } from "@testing-library/react-native";
import {
  choose,
  expectGone,
  expectShown,
  fill,
  goTo,
  openAs,
  pickMoment,
  restartOffline,
  screen,
  searchFor,
  tap,
} from "../support/app.js";
import { reportedSchool } from "../support/reported-school.js";
import { newSchool, server } from "../support/server.js";

const FULL_MARKS = "AAAAAAAAAA";
const INEQUALITIES_AT_40 = "AABBBAAAAA";
const SETS_AT_20 = "AAAAAABBBB";

const schoolWithTwoGaps = () =>
  reportedSchool({ sheets: [INEQUALITIES_AT_40], otherSheets: [SETS_AT_20] });

const expectSpoken = async (label) => expect(await screen.findByLabelText(label)).toBeOnTheScreen();

async function sharedThrough(share) {
  await waitFor(() => expect(share).toHaveBeenCalled());
  return share.mock.calls[0][0];
}

test("a school with nothing marked has no results yet", async () => {
  await openAs((await newSchool()).teacher, "/reports");

  await expectShown("No results yet");
});

test("a class average leaves out the absent, and counts them beside it", async () => {
  const { teacher, examId } = await reportedSchool({ sheets: [INEQUALITIES_AT_40], students: 3 });

  await openAs(teacher, `/reports?examId=${examId}`);

  await expectSpoken("9A: 70 / 100, 1 result · 2 absent");
});

test("a class and an outcome narrow the report together", async () => {
  await openAs((await schoolWithTwoGaps()).manager, "/reports");

  await tap(/^9B: /);
  await choose("Outcome", "M.2");

  await expectSpoken("M.2 Uses sets: 20%, below the threshold");
  await expectGone("M.1 Solves inequalities");
});

test("a date range leaves out the exams beyond it", async () => {
  await openAs((await schoolWithTwoGaps()).manager, "/reports");

  await tap("Dates: All");
  await pickMoment("To", "2020-01-01");
  await tap("Done");

  await expectShown("No results yet");
});

test("an exam's link to its report drops the filters chosen before", async () => {
  const { manager, examId, classId } = await schoolWithTwoGaps();
  await openAs(manager, `/reports?classId=${classId}`);
  await goTo(`/exams/${examId}`);

  await tap("Report");

  await expectSpoken("Exam: Algebra");
  await expectSpoken("Class: All");
});

test("a teacher is offered only their own classes", async () => {
  await openAs((await reportedSchool({ sheets: [], students: 1 })).teacher, "/reports");

  await tap("Class: All");

  await expectShown("9A");
  expect(screen.queryByText("9B")).toBeNull();
});

test("the list of every gap can be searched", async () => {
  await openAs((await schoolWithTwoGaps()).manager, "/report/gaps");

  await searchFor("9b sets");

  await expectGone("Solves inequalities");
  await expectShown("Uses sets");
});

test("a gap opens on its questions and the students below the threshold", async () => {
  const { teacher, roll } = await reportedSchool({ sheets: ["BBBBBAAAAA", "AAABBAAAAA"] });
  await openAs(teacher, "/reports");

  await tap("Solves inequalities");

  await expectSpoken("Question 4 · Algebra: 0%, below the threshold");
  await expectShown(roll[0].fullName);
  expect(screen.queryByText(roll[1].fullName)).toBeNull();
});

async function planLessonForGap() {
  await tap("Plan a lesson");
  await fill("Title", "Inequalities again");
  await tap("Save");
}

test("'Plan a lesson' makes a plan for the gap's class, subject and outcome", async () => {
  const { teacher, classId, inequalities } = await schoolWithTwoGaps();
  await openAs(teacher, "/reports");

  await planLessonForGap();

  await waitFor(async () =>
    expect((await teacher.get("/plans")).body.items).toMatchObject([
      { classId, subjectId: inequalities.subjectId, outcomeIds: [inequalities.id] },
    ]),
  );
});

test("a gap shows its lesson while the plan still waits to sync", async () => {
  await openAs((await schoolWithTwoGaps()).teacher, "/reports");
  server.setFault({ status: 500, path: "/api/plans", method: "POST" });

  await planLessonForGap();

  await expectShown(/^Planned \d+ \w+$/);
});

test("a filter on an exam that is gone can be cleared", async () => {
  await openAs((await schoolWithTwoGaps()).teacher, `/reports?examId=${randomUUID()}`);

  await tap("Clear filters");

  await expectShown("9A · M.1 · 40%");
});

test("offline, a saved report is shown with its age", async () => {
  const phone = await openAs((await schoolWithTwoGaps()).teacher, "/reports");
  await expectShown("9A · M.1 · 40%");

  await restartOffline(phone, "/reports");
  await tap("Reports");

  await expectShown("9A · M.1 · 40%");
  await expectShown(/^Updated /);
});

test("a trend that fails does not hide the report", async () => {
  const { teacher } = await schoolWithTwoGaps();
  server.setFault({ status: 500, path: "/api/reports/trend" });

  await openAs(teacher, "/reports");

  await expectShown(/went wrong on the server/);
  await expectShown("9A · M.1 · 40%");
});

test("the analysis says in words when the strongest students disagree with the key", async () => {
  const sheets = [...Array(3).fill("BAAAAAAAAA"), ...Array(7).fill("ACCCCCCCCC")];
  const { manager, examId } = await reportedSchool({ sheets });
  await openAs(manager, `/reports?examId=${examId}`);

  await tap("Exam analysis");

  await expectShown(
    "Question 1: 3 of the 3 strongest students chose B, which the key calls wrong.",
  );
});

test("slips of an exam with several classes are shared for the one picked", async () => {
  const { manager, examId, roll } = await schoolWithTwoGaps();
  const phone = await openAs(manager, `/report/exam/${examId}`);

  await tap("Share");
  await tap("Feedback slips");
  await tap("9A");

  expect(await sharedThrough(phone.documents.sharePdf)).toEqual({
    name: "Algebra 9A Feedback slips",
    html: expect.stringContaining(roll[0].fullName),
  });
});

test("the workbook is shared as an .xlsx file", async () => {
  const { teacher, examId } = await schoolWithTwoGaps();
  const phone = await openAs(teacher, `/report/exam/${examId}`);

  await tap("Share");
  await tap("Marks workbook");

  const { name, bytes } = await sharedThrough(phone.documents.shareFile);
  expect(name).toBe("Algebra 9A Marks workbook.xlsx");
  expect(String.fromCharCode(...bytes)).toContain("xl/workbook.xml");
});

test("a student who is in no gap can still be opened", async () => {
  const { teacher, roll } = await reportedSchool({ sheets: [FULL_MARKS, INEQUALITIES_AT_40] });
  await openAs(teacher, "/reports");

  await tap("Students");
  await tap(roll[0].fullName);

  await expectSpoken(/^Algebra: 100 \/ 100, .* Class average 85$/);
});
