import {
  isTotalOnly,
  scoreOf,
  successOf,
  sumPoints,
  toPoints,
  totalPoints,
} from "@chalkbell/shared/scoring.js";
import { compareNames } from "@chalkbell/shared/text.js";
import { round, sumBy } from "es-toolkit";

const DECIMALS = 4;

export const rounded = (figure) => figure && round(figure, DECIMALS);

export const totalOf = (rows, field) => sumBy(rows, (row) => row[field]);

export const byStudentNumber = (a, b) => compareNames(a.number, b.number);

/** The mean of the results behind rows of the store's scoreSums, in "points" or "percent". */
export function averageOf(rows, unit) {
  const [sum, count] =
    unit === "points"
      ? [toPoints(totalOf(rows, "scoreSum")), totalOf(rows, "resultCount")]
      : [totalOf(rows, "percentSum"), totalOf(rows, "percentCount")];
  return count > 0 ? rounded(sum / count) : null;
}

/** The success over rows of the store's pointSums. */
export const successOver = (rows) =>
  rounded(
    successOf({
      earned: toPoints(totalOf(rows, "earned")),
      possible: toPoints(totalOf(rows, "possible")),
    }),
  );

/** `{ earned, possible }` for each of these results that has answers, on these of its questions. */
export const pointsOn = (questions, results) =>
  results
    .filter((result) => !isTotalOnly(result))
    .map(({ answers }) => ({
      earned: scoreOf(questions, answers),
      possible: totalPoints(questions),
    }));

export const successIn = (points) =>
  successOf({
    earned: sumPoints(points.map(({ earned }) => earned)),
    possible: sumPoints(points.map(({ possible }) => possible)),
  });

/** The success over a list of points, and whether it is below the threshold before rounding. */
export function judged(points, threshold) {
  const success = successIn(points);
  return { success: rounded(success), belowThreshold: success !== null && success < threshold };
}

/** For each outcome that these results of a paper were tested on, its name and `judged` success. */
export const outcomeSuccesses = (paper, results, { outcomes, threshold }) =>
  Object.values(outcomes)
    .map(({ id, ...names }) => {
      const questions = paper.questions.filter((question) => question.outcomeId === id);
      return { outcomeId: id, ...names, ...judged(pointsOn(questions, results), threshold) };
    })
    .filter(({ success }) => success !== null);
