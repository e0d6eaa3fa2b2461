import { describe, expect, test } from "vitest";
import { suggestedStart } from "../../src/services/calendar.js";
import { roomsInCharge } from "../../src/services/duties.js";
import { examsOfRound } from "../../src/services/exam-round.js";

describe("the start suggested for a session today", () => {
  const suggestedAt = (now) => suggestedStart("2027-01-07", new Date(now), "Europe/Istanbul");

  test("is this morning while that is still to come", () => {
    expect(suggestedAt("2027-01-07T05:59Z")).toBe("2027-01-07T06:00:00.000Z");
  });

  test("is tomorrow morning afterwards", () => {
    expect(suggestedAt("2027-01-07T06:00Z")).toBe("2027-01-08T06:00:00.000Z");
  });

  test("is Monday morning on a Friday afternoon", () => {
    const start = suggestedStart("2027-01-08", new Date("2027-01-08T12:00Z"), "Europe/Istanbul");

    expect(start).toBe("2027-01-11T06:00:00.000Z");
  });
});

describe("a round of exams", () => {
  const round = { name: "exam 2", subjectIds: ["art"], grades: [10, 9] };
  const school = {
    subjects: [
      { id: "art", name: "Art" },
      { id: "music", name: "Music" },
    ],
    classes: ["9A", "9B", "10A", "11A"].map((id) => ({ id, grade: parseInt(id, 10) })),
    exams: [],
  };

  test("has one for each chosen subject and grade", () => {
    expect(examsOfRound(round, school)).toEqual([
      { title: "Art 9, exam 2", subjectIds: ["art"], classIds: ["9A", "9B"] },
      { title: "Art 10, exam 2", subjectIds: ["art"], classIds: ["10A"] },
    ]);
  });

  test("skips those that exist already", () => {
    const exams = [{ title: "Art 9, exam 2" }];

    expect(examsOfRound(round, { ...school, exams })).toMatchObject([{ title: "Art 10, exam 2" }]);
  });
});

describe("the rooms that a session puts in someone's charge", () => {
  const session = {
    start: "2027-01-07T09:00:00.000Z",
    durationMin: 40,
    roomIds: ["A101", "A102"],
    supervisorIds: ["posted", "roaming"],
    duties: [{ supervisorId: "posted", roomId: "A102" }],
  };

  test.each([
    ["a manager has them all", { id: "deputy", role: "manager" }, ["A101", "A102"]],
    ["a supervisor with a room has that one", { id: "posted", role: "teacher" }, ["A102"]],
    ["a supervisor with none has them all", { id: "roaming", role: "teacher" }, ["A101", "A102"]],
    ["another teacher has none", { id: "other", role: "teacher" }, []],
  ])("%s", (_name, user, roomIds) => {
    expect(roomsInCharge(session, user, new Date("2027-01-07T09:10Z"))).toEqual(roomIds);
  });

  test("nobody has any once it is over", () => {
    expect(roomsInCharge(session, { role: "manager" }, new Date("2027-01-07T09:40Z"))).toEqual([]);
  });
});
