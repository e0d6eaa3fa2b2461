import {
  acceptsChoice,
  answerTo,
  BLANK,
  CHOICES,
  DOUBLE_MARK,
  isWritten,
  successOf,
  sumPoints,
} from "@chalkbell/shared/scoring.js";
import { countBy, median, range } from "es-toolkit";
import { pointsOn, rounded, successIn } from "./figures.js";

const BAND_COUNT = 10;
// The usual size of the upper and lower groups in item analysis.
const GROUP_SHARE = 0.27;
// With fewer, one student's luck would decide a question's figures.
const MIN_RESULTS_TO_COMPARE = 10;
const MIN_TO_AGREE = 3;

const sortedScores = (results) => results.map((result) => result.score).sort((a, b) => a - b);

/** Each band holds the scores from its `from` to just under its `to`, and the last full marks too. */
export function scoreSpread(results, outOf) {
  const scores = sortedScores(results);
  const counts = countBy(scores, (earned) => {
    const percent = successOf({ earned, possible: outOf }) ?? 0;
    return Math.min(BAND_COUNT - 1, Math.floor((percent * BAND_COUNT) / 100));
  });
  const edge = (band) => rounded((outOf * band) / BAND_COUNT);
  return {
    average: rounded(sumPoints(scores) / scores.length),
    median: rounded(median(scores)),
    lowest: scores[0],
    highest: scores.at(-1),
    bands: range(BAND_COUNT).map((band) => ({
      from: edge(band),
      to: edge(band + 1),
      count: counts[band] ?? 0,
    })),
  };
}

/** The strongest and weakest results, with all who tie at the edge, or null if there are too few. */
export function outerGroups(results) {
  if (results.length < MIN_RESULTS_TO_COMPARE) return null;
  const scores = sortedScores(results);
  const size = Math.round(scores.length * GROUP_SHARE);
  return {
    strongest: results.filter((result) => result.score >= scores.at(-size)),
    weakest: results.filter((result) => result.score <= scores[size - 1]),
  };
}

/** From -1 to 1: how much more of the question's points the strongest earned than the weakest. */
export function discriminationOf(question, groups) {
  const upper = groups && successIn(pointsOn([question], groups.strongest));
  if (upper === null) return null;
  return rounded((upper - successIn(pointsOn([question], groups.weakest))) / 100);
}

export function picksOf(question, results) {
  if (isWritten(question)) return null;
  const counts = countBy(results, (result) => answerTo(question, result.answers));
  return {
    ...Object.fromEntries(CHOICES.map((choice) => [choice, counts[choice] ?? 0])),
    blank: counts[BLANK] ?? 0,
    double: counts[DOUBLE_MARK] ?? 0,
  };
}

/** A choice that the key calls wrong and most of the strongest picked, as `{ choice, count, of }`. */
export function doubtAbout(question, groups) {
  if (!groups || isWritten(question) || question.voided) return null;
  const picks = picksOf(question, groups.strongest);
  const of = groups.strongest.length;
  const isAgreed = (letter) => picks[letter] > of / 2 && picks[letter] >= MIN_TO_AGREE;
  const choice = CHOICES.find((letter) => !acceptsChoice(question, letter) && isAgreed(letter));
  return choice ? { choice, count: picks[choice], of } : null;
}
