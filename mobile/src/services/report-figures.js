import { keyBy, sortBy } from "es-toolkit";
import floor from "es-toolkit/compat/floor";

/** A success as a whole number, unless rounding would carry it across the threshold. */
export function shownSuccess(success, threshold) {
  const whole = Math.round(success);
  const isBelow = (figure) => figure < threshold;
  return isBelow(whole) === isBelow(success) ? whole : floor(success, 2);
}

export const weakestFirst = (lines) => sortBy(lines, ["success"]);

export const outcomeLabel = ({ code, text }) => `${code} ${text}`;

/** With a subject or outcome chosen, charts show success on its questions, and not whole scores. */
export const hasTopic = (filters) => Boolean(filters.subjectId || filters.outcomeId);

/** A report's gaps, each with its `className` and `outcome`. */
export function namedGaps({ gaps, classes, outcomes }) {
  const classOf = keyBy(classes, (line) => line.classId);
  const outcomeOf = keyBy(outcomes, (line) => line.outcomeId);
  // The server reads the three lists apart, so a result saved meanwhile can be in only one.
  return gaps
    .filter((gap) => classOf[gap.classId] && outcomeOf[gap.outcomeId])
    .map((gap) => ({
      ...gap,
      className: classOf[gap.classId].name,
      outcome: outcomeOf[gap.outcomeId],
    }));
}

/** The usual bands of item analysis, for an index from -1 to 1. */
export function discriminationBand(index) {
  if (index < 0) return "reversed";
  if (index < 0.2) return "weak";
  return index < 0.3 ? "fair" : "good";
}
