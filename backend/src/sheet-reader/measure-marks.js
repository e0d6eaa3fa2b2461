import { range } from "es-toolkit";
import { RADIUS } from "./flat-grid.js";

function pointsBetween(inner, outer) {
  const steps = range(-2 * RADIUS, 2 * RADIUS + 1);
  return steps
    .flatMap((y) => steps.map((x) => ({ x, y })))
    .filter(({ x, y }) => Math.hypot(x, y) >= inner * RADIUS && Math.hypot(x, y) < outer * RADIUS);
}

const INSIDE = pointsBetween(0, 0.7);
const RIM = pointsBetween(0.7, 1.4);
const QUARTER = Math.round(INSIDE.length / 4);

const DARKEST_EMPTY = 0.2;
const SPREAD_OF_EMPTIES = 0.03;

// Blur pales a tick until it is no darker than an erasure, but a stroke stays uneven where a smudge
// is flat. So unevenness, beyond what the grain of a photo gives, counts towards a mark.
const GRAIN = 0.08;
const WEIGHT_OF_UNEVENNESS = 1;

function meanAt(darkness, centre, offsets) {
  let sum = 0;
  for (let index = 0; index < offsets.length; index += 1) sum += darkness[centre + offsets[index]];
  return sum / offsets.length;
}

function meanOfQuarter(sorted, start) {
  let sum = 0;
  for (let index = start; index < start + QUARTER; index += 1) sum += sorted[index];
  return sum / QUARTER;
}

/** How an unmarked bubble looks in this photo, where blur smears its ring inwards. */
function emptyLook({ darkness }, centres, { inside, rim }) {
  const levels = Float32Array.from(centres, (centre) => meanAt(darkness, centre, inside));
  const lowerQuartile = levels.toSorted()[levels.length >> 2];
  const limit = Math.min(lowerQuartile + SPREAD_OF_EMPTIES, DARKEST_EMPTY);
  const empties = centres.filter((_centre, index) => levels[index] <= limit);
  const usualAt = (offset) => (empties.length > 0 ? meanAt(darkness, offset, empties) : 0);
  return {
    inside: Float32Array.from(inside, usualAt),
    rim: rim.reduce((sum, offset) => sum + usualAt(offset), 0) / rim.length,
  };
}

/**
 * Gives each row its `marks`, one for each bubble, in darkness beyond that of an empty one:
 *   strength  how much it looks marked
 *   rim       what lies on and just outside its ring
 *   around    what lies on the paper between it and its neighbours
 */
export function measureMarks(grid, rows) {
  const { darkness, pitch } = grid;
  const inside = grid.offsetsOf(INSIDE);
  const rim = grid.offsetsOf(RIM);
  const between = [-0.5, 0.5].flatMap((down) =>
    [-0.5, 0.5].map((across) => grid.indexOf({ x: across * pitch.x, y: down * pitch.y })),
  );
  const centres = grid.offsetsOf(rows.flatMap((row) => (row.isHidden ? [] : row.bubbles)));
  const empty = emptyLook(grid, centres, { inside, rim });
  const levels = new Float32Array(inside.length);

  function measure(centre, choice) {
    for (let index = 0; index < inside.length; index += 1) {
      const usual = empty.inside[index];
      levels[index] = (darkness[centre + inside[index]] - usual) / (1 - usual);
    }
    levels.sort();
    const darkest = meanOfQuarter(levels, levels.length - QUARTER);
    const lightest = Math.max(0, meanOfQuarter(levels, 0));
    const [, secondDarkest] = between
      .map((offset) => darkness[centre + offset])
      .sort((a, b) => b - a);
    return {
      choice,
      strength: darkest + WEIGHT_OF_UNEVENNESS * Math.max(0, darkest - lightest - GRAIN),
      rim: meanAt(darkness, centre, rim) - empty.rim,
      around: secondDarkest,
    };
  }

  return rows.map((row) => ({
    ...row,
    marks: row.bubbles.map((bubble, index) => measure(grid.indexOf(bubble), row.choices[index])),
  }));
}
