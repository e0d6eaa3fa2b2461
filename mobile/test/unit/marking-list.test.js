import { expect, test } from "vitest";
import {
  markingFor,
  nextToMark,
  scannedStudent,
  scoreOn,
  sheetPlace,
} from "../../src/services/marking-list.js";

const user = { id: "tugba" };
const session = {
  id: "morning",
  start: "2027-01-07T09:00:00Z",
  duties: [{ supervisorId: user.id, roomId: "A102" }],
};

const listed = (studentId, fields) => ({
  studentId,
  sessionId: session.id,
  paperId: "paper",
  seat: { roomId: "A101" },
  status: "unmarked",
  mayMark: true,
  result: null,
  ...fields,
});

const markingOf = (students, { drafts = [], now = new Date(session.start) } = {}) =>
  markingFor(
    { exam: { id: "physics" }, papers: [{ id: "paper" }], students },
    { drafts, supervised: [session], user, now },
  );

const draftFor = (studentId, examId = "physics") => ({ record: { examId, studentId }, about: {} });

test("a supervisor's own room comes first", () => {
  const { students } = markingOf([listed("ada"), listed("berk", { seat: { roomId: "A102" } })]);

  expect(students.map((student) => student.studentId)).toEqual(["berk", "ada"]);
});

test("a list that was fetched ahead lets a supervisor mark once the session has started", () => {
  const mayMarkAt = (time) =>
    markingOf([listed("ada", { mayMark: false })], { now: new Date(time) }).students[0].mayMark;

  expect(mayMarkAt("2027-01-07T08:59:59Z")).toBe(false);
  expect(mayMarkAt("2027-01-07T09:00:00Z")).toBe(true);
});

test("a key without its correct answers gives no score", () => {
  const paper = { correctHidden: true, questions: [{ no: 1, kind: "choice", points: 10 }] };

  expect(scoreOn(paper, { answers: ["A"] })).toBeNull();
});

test("the next student to mark is neither absent nor waiting to be sent, and may be above", () => {
  const { students } = markingOf(
    [listed("ada"), listed("berk"), listed("can", { status: "absent" }), listed("defne")],
    { drafts: [draftFor("defne"), draftFor("ada", "biology")] },
  );

  expect(nextToMark(students, "berk").studentId).toBe("ada");
});

test("a sheet is counted among those of its own room's students who came", () => {
  const { students } = markingOf([
    listed("ada"),
    listed("berk", { result: { score: 50 } }),
    listed("can", { status: "absent" }),
    listed("defne", { seat: { roomId: "B201" } }),
    listed("ece"),
  ]);

  expect(sheetPlace(students, students[0])).toEqual({ place: 2, total: 3 });
});

test("a scan replaces the newer of the list's result and the one seen when it was read", () => {
  const older = { version: 1, updatedAt: "2027-01-07T10:00:00Z" };
  const newer = { version: 2, updatedAt: "2027-01-07T11:00:00Z" };
  const replaced = (result, savedResult) =>
    scannedStudent(markingOf([listed("ada", { result })]), { studentId: "ada", savedResult })
      .result;

  expect(replaced(older, newer)).toBe(newer);
  expect(replaced(newer, older)).toBe(newer);
});
