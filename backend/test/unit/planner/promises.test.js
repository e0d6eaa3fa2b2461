import { expect, test } from "vitest";
import { brokenPromises, dutyGap } from "../../../../dev/support/week-checker.js";
import { forSeededWeeks, fullWeek, tightWeek, unrulyWeek } from "./made-up-weeks.js";

test("no proposal breaks a promise, whether or not its exams all fit", () => {
  forSeededWeeks(120, unrulyWeek, (week, { sessions }) => {
    expect(brokenPromises(week, sessions)).toEqual([]);
  });
});

test("each exam is either placed once or named as unplaced", () => {
  const idsOf = (entries) => entries.map((entry) => entry.examId).sort();
  forSeededWeeks(30, unrulyWeek, (week, { sessions, unplaced }) => {
    expect(idsOf([...sessions, ...unplaced])).toEqual(idsOf(week.exams));
  });
});

const overlapping = {
  dayCount: 2,
  times: ["09:00", "09:45", "10:30"],
  durations: [40, 80],
  roomCount: 6,
  spareSeats: 3,
};
const tightWeeks = [
  ["rooms", (seed) => tightWeek(seed, overlapping)],
  ["supervisors", (seed) => tightWeek(seed, { ...overlapping, spareRooms: 4 })],
  ["rooms, supervisors and start times", (seed) => fullWeek(seed, { dayCount: 5, classCount: 8 })],
];

test.each(tightWeeks)("a week with barely enough %s is planned in full", (_name, makeWeek) => {
  forSeededWeeks(25, makeWeek, (week, { sessions, unplaced }) => {
    expect([...unplaced, ...brokenPromises(week, sessions)]).toEqual([]);
  });
});

test.each(tightWeeks)("duties differ by at most one with barely enough %s", (_name, makeWeek) => {
  forSeededWeeks(25, makeWeek, (week, { sessions }) => {
    expect(dutyGap(week.supervisorIds, sessions)).toBeLessThanOrEqual(1);
  });
});

test("duties differ by at most one when no session is saved yet", () => {
  const makeWeek = (seed) => ({ ...unrulyWeek(seed), saved: [] });
  forSeededWeeks(80, makeWeek, (week, { sessions }) => {
    expect(dutyGap(week.supervisorIds, sessions)).toBeLessThanOrEqual(1);
  });
});

test("a week that fills every room of mixed sizes at every start is planned in full", () => {
  const packed = { dayCount: 2, times: ["09:00", "13:00"], durations: [40], roomCount: 7 };
  const makeWeek = (seed) => tightWeek(seed, { ...packed, spareSeats: 3 });

  forSeededWeeks(8, makeWeek, (week, { sessions, unplaced }) => {
    expect([...unplaced, ...brokenPromises(week, sessions)]).toEqual([]);
  });
});
