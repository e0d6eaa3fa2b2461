import { expect, test } from "vitest";
import { discriminationBand, namedGaps, shownSuccess } from "../../src/services/report-figures.js";

test.each([
  [66.6667, 50, 67],
  [49.4, 50, 49],
  [49.6, 50, 49.6],
  [49.9999, 50, 49.99],
  [50.45, 50.4, 50.45],
])("a success of %s under a threshold of %s is shown as %s", (success, threshold, shown) => {
  expect(shownSuccess(success, threshold)).toBe(shown);
});

test.each([
  [-0.01, "reversed"],
  [0, "weak"],
  [0.2, "fair"],
  [0.3, "good"],
])("a discrimination of %s is %s", (index, band) => {
  expect(discriminationBand(index)).toBe(band);
});

test("a gap whose outcome the report does not name is left out", () => {
  const report = {
    classes: [{ classId: "9A", name: "9A" }],
    outcomes: [],
    gaps: [{ classId: "9A", outcomeId: "sets" }],
  };

  expect(namedGaps(report)).toEqual([]);
});
