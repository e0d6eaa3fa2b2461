import { maxBy, medianBy } from "es-toolkit";
import { LIKELY_MARK } from "./strength.js";

const MARKS_FOR_A_HABIT = 5;
const DOTS_FOR_A_HABIT = { count: 3, share: 0.2 };

// As shares of a bubble's width. Where the two overlap, only the rest of the sheet can tell.
const DOT_SPAN = { least: 0.38, most: 0.68 };
// Blur widens a crumb, but then it is too pale to be a dot.
const WIDEST_CRUMB = { sharp: 0.5, blurred: 0.55 };

/** A dot is dark and aimed at the middle, so it fills at least this much of its bubble. */
const LEAST_DOT_FILL = 0.35;

const isDot = ({ span, fill }) =>
  span >= DOT_SPAN.least && span <= DOT_SPAN.most && fill >= LEAST_DOT_FILL;

/** How this student marks: with what usual `strength`, and whether often with a mere dot. */
export function habitOf(rows) {
  const marks = rows
    .map((row) => maxBy(row.marks, (mark) => mark.strength))
    .filter((mark) => mark.strength >= LIKELY_MARK);
  const { count, share } = DOTS_FOR_A_HABIT;
  return {
    strength: marks.length >= MARKS_FOR_A_HABIT ? medianBy(marks, (mark) => mark.strength) : 1,
    makesDots: marks.filter(isDot).length >= Math.max(count, share * marks.length),
  };
}

/** Whether a dark bubble could hold only a crumb or a speck. */
export function mayBeCrumb(mark, habit) {
  if (isDot(mark)) return !habit.makesDots && mark.span < WIDEST_CRUMB.sharp;
  return mark.span < WIDEST_CRUMB.blurred;
}
