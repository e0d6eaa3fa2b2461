import { clamp, maxBy } from "es-toolkit";
import { habitOf, mayBeCrumb } from "./habit.js";
import { CERTAIN_MARK, DARKEST_ERASURE, LIKELY_MARK, TRACE } from "./strength.js";

// However lightly a student presses, the bars fall no lower than these strengths.
const LOWEST_BARS = { rival: 0.09, mark: 0.21, sure: 0.27 };

// How clear a stroke must be to raise a doubt. Alone in its row, it may be the student's answer.
const DOUBTFUL_STROKE = { alone: 0.75, besideMark: 1.23 };

const STRAY_RIM = 0.08;
const ROWS_TO_EACH_SIDE = 2;

/**
 * The strengths at which a bubble counts as a `mark`, is `sure` enough to pass unseen, or is a
 * `rival` that puts the strongest in doubt. They follow the student's usual strength, so that one
 * who presses lightly throughout is not doubted on every row.
 */
function barsFor({ isBlurred, isGrainy }, strongest, usual) {
  const lightestMark = clamp(0.6 * usual, LOWEST_BARS.mark, LIKELY_MARK);
  // One hand's ticks vary more in strength than in ink, and blur or grain can leave only the ink.
  const halfItsInk = strongest.fill / 2;
  const rival = isBlurred || isGrainy ? halfItsInk : Math.max(halfItsInk, strongest.strength / 3);
  return {
    // Beside a firm mark, a much lighter one is what an eraser left.
    mark: clamp(strongest.strength / 2, lightestMark, DARKEST_ERASURE),
    sure: clamp(0.75 * usual, LOWEST_BARS.sure, CERTAIN_MARK),
    rival: clamp(Math.min(rival, usual / 2), LOWEST_BARS.rival, LIKELY_MARK),
  };
}

const choicesWhere = (marks, holds) => marks.filter(holds).map((mark) => mark.choice);

function judgeRow(row, habit) {
  const { marks, isHidden, isOnShadowEdge } = row;
  const strongest = maxBy(marks, (mark) => mark.strength);
  const bars = barsFor(row, strongest, habit.strength);
  const marked = choicesWhere(marks, (mark) => mark.strength >= bars.mark);
  const answer = marked.length > 1 ? "*" : (marked[0] ?? "");
  const doubt = (reason, seen) => ({ answer, reason, seen });

  if (isHidden) return doubt("covered", marked);
  if (marked.length > 1) return doubt("multiple", marked);

  if (strongest.strength < TRACE) {
    if (isOnShadowEdge) return doubt("covered", []);
    const strays = choicesWhere(marks, (mark) => mark.rim > STRAY_RIM);
    if (strays.length > 0) return doubt("stray", strays);
    const ticked = choicesWhere(marks, (mark) => mark.stroke > DOUBTFUL_STROKE.alone);
    return ticked.length > 0 ? doubt("faint", ticked) : { answer };
  }

  const isRival = (mark) => mark.strength >= bars.rival || mark.stroke > DOUBTFUL_STROKE.besideMark;
  const seen = choicesWhere(marks, (mark) => mark === strongest || isRival(mark));
  if (strongest.strength < bars.sure || mayBeCrumb(strongest, habit)) return doubt("faint", seen);
  return seen.length > 1 ? doubt("erasure", seen) : { answer };
}

/** Whether the row's one mark lines up with something that lies over the rows next to it. */
function continuesCover({ answer }, neighbours) {
  const reasons = neighbours.filter((row) => row.seen?.includes(answer)).map((row) => row.reason);
  // A pale pen that lies along a column may show only as a run of second marks.
  return (
    reasons.includes("covered") || reasons.filter((reason) => reason === "multiple").length > 1
  );
}

/** Gives each row its `answer`, and where a teacher should look, a `reason` and what was `seen`. */
export function judgeMarks(rows) {
  const habit = habitOf(rows);
  const judged = rows.map((row) => ({ ...row, ...judgeRow(row, habit) }));
  return judged.map((row, index) => {
    const first = Math.max(0, index - ROWS_TO_EACH_SIDE);
    const neighbours = judged.slice(first, index + ROWS_TO_EACH_SIDE + 1);
    if (row.reason || !continuesCover(row, neighbours)) return row;
    return { ...row, reason: "covered", seen: [row.answer] };
  });
}
