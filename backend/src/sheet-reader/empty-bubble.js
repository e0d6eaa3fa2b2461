import { sumBy } from "es-toolkit";
import { INSIDE } from "./bubble-lens.js";

// Levels, as the bubble lens gives them.
const DARKEST_EMPTY = 0.2;
const SPREAD_OF_EMPTIES = 0.05;

/** The standard deviation of what a bubble holds beyond an empty one. */
export function unevennessOf({ pixels }, emptyPixels) {
  let sum = 0;
  let squares = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    const extra = pixels[index] - emptyPixels[index];
    sum += extra;
    squares += extra * extra;
  }
  return Math.sqrt(Math.max(0, squares - (sum * sum) / pixels.length) / pixels.length);
}

/**
 * The average of the unmarked bubbles among these looks, whose rings blur has smeared inwards.
 * Its `grain` is how uneven they are from noise alone.
 */
export function emptyBubbleAmong(looks, lens) {
  const levels = Float32Array.from(looks, (look) => look.level).sort();
  const lowerQuartile = levels[Math.floor(levels.length / 4)];
  const limit = Math.min(lowerQuartile + SPREAD_OF_EMPTIES, DARKEST_EMPTY);
  const empties = looks.filter((look) => look.level <= limit);
  // Unlike meanBy, this gives 0, or bare paper, when every bubble is marked.
  const average = (valueOf) => sumBy(empties, (look) => valueOf(look) / empties.length);

  const pixels = new Float64Array(INSIDE.length);
  for (const look of empties) {
    for (let index = 0; index < pixels.length; index += 1) {
      pixels[index] += look.pixels[index] / empties.length;
    }
  }
  return {
    pixels,
    picture: lens.pictureOf(empties.map((look) => look.bubble)),
    level: average((look) => look.level),
    rim: average((look) => look.rim),
    grain: average((look) => unevennessOf(look, pixels)),
  };
}
