import { clamp } from "es-toolkit";
import { BubbleLens, INSIDE } from "./bubble-lens.js";
import { LIKELY_MARK } from "./judge-marks.js";

const DARKEST_EMPTY = 0.2;
const SPREAD_OF_EMPTIES = 0.05;

// In strength: what the unevenness of a smudge can reach, and the most grain that hides no tick.
const SMUDGE = 0.36;
const HARMLESS_GRAIN = 0.44;
const PEAK_OVER_USUAL_GRAIN = 1.3;

const CRISPNESS_IN_FOCUS = 0.28;
const WEIGHT_IN_FOCUS = 7;

// A speck of toner is as uneven as a tick, but holds far less ink. It can raise only a doubt.
const mostStrokesFor = (fill) => Math.max(0.13, 3.5 * fill);

/** The standard deviation of what a bubble holds beyond an empty one. */
function unevennessOf({ pixels }, emptyPixels) {
  let [sum, squares] = [0, 0];
  for (let index = 0; index < pixels.length; index += 1) {
    const extra = pixels[index] - emptyPixels[index];
    sum += extra;
    squares += extra * extra;
  }
  return Math.sqrt(Math.max(0, squares - (sum * sum) / pixels.length) / pixels.length);
}

/** How an unmarked bubble looks in this photo, with its grain, and its ring smeared inwards. */
function emptyLook(lens, looks) {
  const lowerQuartile = Float32Array.from(looks, (look) => look.level).sort()[looks.length >> 2];
  const limit = Math.min(lowerQuartile + SPREAD_OF_EMPTIES, DARKEST_EMPTY);
  const empties = looks.filter((look) => look.level <= limit);
  const usual = (valueOf) => empties.reduce((sum, look) => sum + valueOf(look) / empties.length, 0);
  const pixels = new Float64Array(INSIDE.length);
  for (const look of empties) {
    for (let index = 0; index < pixels.length; index += 1) {
      pixels[index] += look.pixels[index] / empties.length;
    }
  }
  return {
    pixels,
    level: usual((look) => look.level),
    rim: usual((look) => lens.rimLevel(look.bubble)),
    unevenness: usual((look) => unevennessOf(look, pixels)),
  };
}

/**
 * Gives each row its `marks`, one for each bubble, whose `strength` says how much it looks marked.
 * A tick is no darker on average than an erasure, but it is uneven where a smudge is flat. So
 * unevenness counts towards a mark, and the more so where blur has flattened it.
 */
export function measureMarks(grid, rows) {
  const lens = new BubbleLens(grid);
  const looks = rows.map((row) => row.bubbles.map((bubble) => lens.look(bubble)));
  const empty = emptyLook(lens, looks.filter((_look, index) => !rows[index].isHidden).flat());

  return rows.map((row, index) => {
    const { no, choices, crispness = CRISPNESS_IN_FOCUS } = row;
    const weight = WEIGHT_IN_FOCUS * clamp(CRISPNESS_IN_FOCUS / crispness, 1, 2);
    const grain = weight * PEAK_OVER_USUAL_GRAIN * empty.unevenness;
    const allowance = Math.hypot(SMUDGE, grain);

    const marks = looks[index].map((look, place) => {
      const fill = (look.level - empty.level) / (1 - empty.level);
      const strokes = weight * unevennessOf(look, empty.pixels) - allowance;
      const strength = fill + Math.max(0, Math.min(strokes, mostStrokesFor(fill)));
      return {
        choice: choices[place],
        strength,
        rim: lens.rimLevel(look.bubble) - empty.rim,
        isOnShadowEdge: lens.isOnShadowEdge(look.bubble),
        mayBeOverlaid: strength >= LIKELY_MARK && lens.mayBeOverlaid(look.bubble),
      };
    });
    const isHidden = row.isHidden || marks.some((mark) => mark.mayBeOverlaid);
    return { no, marks, isHidden, isGrainy: grain > HARMLESS_GRAIN };
  });
}
