import { expect, test } from "vitest";
import { obstaclesTo } from "../../src/services/session-warnings.js";

const thursdayAt = (time, fields) => ({
  id: time,
  start: `2027-01-07T${time}:00.000Z`,
  durationMin: 40,
  classIds: ["9A"],
  roomIds: [],
  supervisorIds: [],
  ...fields,
});

const obstacles = (around) =>
  obstaclesTo(thursdayAt("09:00"), { sessions: [], lessons: [], timeZone: "UTC", ...around });

test("a third exam in a day is over a class's limit", () => {
  const { examsThatDay } = obstacles({ sessions: [thursdayAt("11:00"), thursdayAt("13:00")] });

  expect(examsThatDay.get("9A")).toBe(2);
});

test("a cancelled exam does not count towards the limit", () => {
  const { examsThatDay } = obstacles({
    sessions: [thursdayAt("11:00"), thursdayAt("13:00", { cancelled: true })],
  });

  expect(examsThatDay.size).toBe(0);
});

test("a sitting class's own lesson is not in the way", () => {
  const lesson = { classId: "9A", roomId: "A101", day: 4, startTime: "09:00", endTime: "09:40" };

  expect(obstacles({ lessons: [lesson] }).lessonIn.size).toBe(0);
});
