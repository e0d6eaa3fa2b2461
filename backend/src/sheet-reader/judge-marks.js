import { clamp, median } from "es-toolkit";

// Strengths, as measure-marks.js gives them.
const TRACE = 0.1;
const LIKELY_MARK = 0.25;
const CERTAIN_MARK = 0.42;

const STRAY_RIM = 0.08;
const DARK_SURROUNDINGS = 0.3;

function judgeRow({ marks, isHidden }, sureStrength) {
  const [first, second] = marks.toSorted((a, b) => b.strength - a.strength);
  const choicesFrom = (least) =>
    marks.filter((mark) => mark.strength >= least).map((mark) => mark.choice);

  // Beside a firm mark, a much lighter one is what an eraser left.
  const marked = choicesFrom(clamp(0.65 * first.strength, LIKELY_MARK, CERTAIN_MARK));
  const answer = marked.length > 1 ? "*" : (marked[0] ?? "");
  const doubt = (reason, seen = marked) => ({ answer, reason, seen });

  const isUnderSomething = (mark) => mark.strength > TRACE && mark.around > DARK_SURROUNDINGS;
  if (isHidden || marks.some(isUnderSomething)) return doubt("covered");
  if (marked.length > 1) return doubt("multiple");

  if (first.strength < TRACE) {
    const strays = marks.filter((mark) => mark.rim > STRAY_RIM).map((mark) => mark.choice);
    return strays.length > 0 ? doubt("stray", strays) : { answer };
  }
  const rival = clamp(0.5 * first.strength, TRACE, LIKELY_MARK);
  if (first.strength < sureStrength) return doubt("faint", choicesFrom(rival));
  if (second.strength >= rival) return doubt("erasure", choicesFrom(rival));
  return { answer };
}

/** Gives each row its `answer`, and where a teacher should look, a `reason` and the choices `seen`. */
export function judgeMarks(rows) {
  const firmest = rows.map((row) => Math.max(...row.marks.map((mark) => mark.strength)));
  const usual = median([CERTAIN_MARK, ...firmest.filter((strength) => strength >= LIKELY_MARK)]);
  // A student who presses lightly throughout is not doubted on every row.
  const isHabit = firmest.filter((strength) => strength >= LIKELY_MARK).length >= 5;
  const sureStrength = isHabit ? clamp(0.75 * usual, 0.3, CERTAIN_MARK) : CERTAIN_MARK;
  return rows.map((row) => ({ ...row, ...judgeRow(row, sureStrength) }));
}
