import { expect, test } from "vitest";
import { sessionsOverlap } from "../src/sessions.js";

const hourFrom = (time) => ({ start: `2027-01-07T${time}:00Z`, durationMin: 60 });

test.each([
  ["08:00", false],
  ["08:01", true],
  ["09:59", true],
  ["10:00", false],
])("an hour from %s overlaps one from 09:00: %s", (time, overlaps) => {
  expect(sessionsOverlap(hourFrom("09:00"), hourFrom(time))).toBe(overlaps);
});
