import { clamp, median } from "es-toolkit";

// Strengths, as measure-marks.js gives them.
const TRACE = 0.09;
export const LIKELY_MARK = 0.24;
const LIGHTEST_HABIT = 0.3;
const DARKEST_ERASURE = 0.33;
const CERTAIN_MARK = 0.42;

const MARKS_FOR_A_HABIT = 5;
const STRAY_RIM = 0.08;

function judgeRow({ marks, isHidden, isGrainy }, usual) {
  const [first, second] = marks.toSorted((a, b) => b.strength - a.strength);
  const choicesFrom = (least) =>
    marks.filter((mark) => mark.strength >= least).map((mark) => mark.choice);

  // Beside a firm mark, a much lighter one is what an eraser left.
  const marked = choicesFrom(clamp(first.strength / 2, LIKELY_MARK, DARKEST_ERASURE));
  const answer = marked.length > 1 ? "*" : (marked[0] ?? "");
  const doubt = (reason, seen = marked) => ({ answer, reason, seen });

  if (isHidden) return doubt("covered");
  if (marked.length > 1) return doubt("multiple");

  if (first.strength < TRACE) {
    if (marks.some((mark) => mark.isOnShadowEdge)) return doubt("covered");
    const strays = marks.filter((mark) => mark.rim > STRAY_RIM).map((mark) => mark.choice);
    return strays.length > 0 ? doubt("stray", strays) : { answer };
  }
  // A student who presses lightly throughout is not doubted on every row, but less counts as a rival.
  const sureStrength = clamp(0.75 * usual, LIGHTEST_HABIT, CERTAIN_MARK);
  const rival = clamp(Math.min(first.strength, usual) / (isGrainy ? 3 : 2), TRACE, LIKELY_MARK);
  if (first.strength < sureStrength) return doubt("faint", choicesFrom(rival));
  if (second.strength >= rival) return doubt("erasure", choicesFrom(rival));
  return { answer };
}

/** How firmly this student marks, where there are enough marks to tell. */
function usualStrength(rows) {
  const strengths = rows
    .map((row) => Math.max(...row.marks.map((mark) => mark.strength)))
    .filter((strength) => strength >= LIKELY_MARK);
  return strengths.length >= MARKS_FOR_A_HABIT ? median(strengths) : 1;
}

/** Whether the row's one mark lines up with something that lies over the rows next to it. */
function continuesCover({ answer }, neighbours) {
  const reasons = neighbours.filter((row) => row.seen?.includes(answer)).map((row) => row.reason);
  // A pen that lies along a column shows only as a run of second marks.
  return (
    reasons.includes("covered") || reasons.filter((reason) => reason === "multiple").length > 1
  );
}

/** Gives each row its `answer`, and where a teacher should look, a `reason` and what was `seen`. */
export function judgeMarks(rows) {
  const usual = usualStrength(rows);
  const judged = rows.map((row) => ({ ...row, ...judgeRow(row, usual) }));
  return judged.map((row, index) => {
    const neighbours = judged.slice(Math.max(0, index - 2), index + 3);
    if (row.reason || !continuesCover(row, neighbours)) return row;
    return { ...row, reason: "covered", seen: [row.answer] };
  });
}
