import { clamp, maxBy } from "es-toolkit";

// A bubble's strength says how much it looks marked. An even fill has the strength of its darkness,
// from 0 to 1. A tick holds no more ink than an erasure, but it is uneven where a smudge is flat,
// so unevenness adds to the strength.

/** Anything weaker is no mark, unless it has the shape of one. */
export const TRACE = 0.06;
/** Anything weaker is more often an erasure than a mark. */
export const LIKELY_MARK = 0.24;
export const DARKEST_ERASURE = 0.33;
export const CERTAIN_MARK = 0.42;

/** The most `fill`, or mean darkness, that a tick gives its bubble. */
export const DARKEST_TICK = 0.3;

// Blur flattens a tick as it does the printed rings, so their crispness tells how much to restore.
const CRISPNESS_IN_FOCUS = 0.28;
const MOST_RESTORED = 2.3;
const CRISPNESS_FOR_TICKS = 0.15;

const PEAK_OVER_USUAL_GRAIN = 1.3;
const HARMLESS_GRAIN = 0.063;

const EVEN_WITHIN = 0.1;
const BARE = { fill: 0.01, overUsualGrain: 1.5 };

// A speck of toner is as uneven as a tick, but holds far less ink. So unevenness adds at most a
// multiple of the bubble's fill, or with next to none, just enough to raise a doubt.
const MOST_PER_FILL = 4;
const SPECK = 0.13;

// `smudge` is the unevenness that counts for nothing, and `weight` turns the rest into strength.
// A half-erased blot looks much like a blurred tick, so it counts as one only if the student ticks.
const FILLING = { smudge: 0.052, weight: 7 };
const TICKING = { smudge: 0.043, weight: 14 };

const SHARE_FOR_TICKING = 0.6;

const restoring = (crispness = CRISPNESS_IN_FOCUS) =>
  clamp(CRISPNESS_IN_FOCUS / crispness, 1, MOST_RESTORED);

const peakGrain = (row) => restoring(row.crispness) * PEAK_OVER_USUAL_GRAIN * row.grain;

/** Whether the row's noise could hide a thin tick. */
export const isGrainy = (row) => peakGrain(row) > HARMLESS_GRAIN;

/** Whether a thin tick in the row could be smeared until it looks like an erasure. */
export const isBlurred = (row) => row.crispness < CRISPNESS_FOR_TICKS;

/** Whether the bubble is as light and as even as the empty ones round it. */
export const isBare = ({ fill, unevenness }, row) =>
  fill <= BARE.fill && unevenness <= BARE.overUsualGrain * row.grain;

export const isEvenlyFilled = ({ fill, unevenness }) => unevenness < EVEN_WITHIN * fill;

export function strengthOf({ fill, unevenness }, row, { smudge, weight }) {
  const allowance = Math.sqrt(smudge ** 2 + peakGrain(row) ** 2);
  const strokes = weight * (restoring(row.crispness) * unevenness - allowance);
  return fill + clamp(strokes, 0, Math.max(SPECK, MOST_PER_FILL * fill));
}

/** Whether this student mostly fills bubbles or ticks them, as strengthOf takes it. */
export function mannerOfMarking(rows) {
  const marks = rows
    .map((row) => {
      const darkest = maxBy(row.marks, (mark) => mark.fill);
      return { fill: darkest.fill, strength: strengthOf(darkest, row, TICKING) };
    })
    .filter(({ strength }) => strength >= LIKELY_MARK);
  const ticks = marks.filter(({ fill, strength }) => fill < Math.min(DARKEST_TICK, strength / 2));
  return ticks.length > Math.max(2, SHARE_FOR_TICKING * marks.length) ? TICKING : FILLING;
}
