import { expect, test, vi } from "vitest";
import { dateIn, instantAt, mondayOf, timeIn } from "../src/time.js";

test("an instant's date depends on the zone", () => {
  expect(dateIn("2027-01-07T22:00:00Z", "Europe/Istanbul")).toBe("2027-01-08");
});

test("a time of day follows the zone's daylight saving", () => {
  expect(instantAt("2027-03-28", "09:00", "Europe/London")).toBe("2027-03-28T08:00:00.000Z");
});

test("the hour after midnight reads as 00", () => {
  expect(timeIn("2027-01-07T21:30:00Z", "Europe/Istanbul")).toBe("00:30");
});

test("a time is right in the hour that the machine's own zone skips", ({ onTestFinished }) => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  onTestFinished(() => vi.unstubAllEnvs());

  expect(timeIn("2027-03-13T23:30:00Z", "Europe/Istanbul")).toBe("02:30");
});

test("a time that daylight saving skips is an hour late", () => {
  expect(instantAt("2027-09-05", "00:00", "America/Santiago")).toBe("2027-09-05T04:00:00.000Z");
});

test("a time that daylight saving repeats counts the first time round", () => {
  expect(instantAt("2027-10-31", "02:30", "Europe/Berlin")).toBe("2027-10-31T00:30:00.000Z");
});

test("a Sunday belongs to the week that began six days before", () => {
  expect(mondayOf("2027-01-03")).toBe("2026-12-28");
});
