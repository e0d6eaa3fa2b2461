import { expect, test } from "vitest";
import { dateIn, instantAt, mondayOf } from "../src/time.js";

test("an instant's date depends on the zone", () => {
  expect(dateIn("2027-01-07T22:00:00Z", "Europe/Istanbul")).toBe("2027-01-08");
});

test("a time of day follows the zone's daylight saving", () => {
  expect(instantAt("2027-03-28", "09:00", "Europe/London")).toBe("2027-03-28T08:00:00.000Z");
});

test("a Sunday belongs to the week that began six days before", () => {
  expect(mondayOf("2027-01-03")).toBe("2026-12-28");
});
