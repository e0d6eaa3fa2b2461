import { clamp, range, sumBy } from "es-toolkit";
import { WHOLE } from "./bubble-lens.js";
import { RADIUS } from "./flat-grid.js";
import { pointsAround } from "./geometry.js";

// A faint tick holds less ink than an erasure, and grain hides each of its pixels. But averaged
// along its length it is darker than the paper on both sides, which no smudge or shadow's edge is.

const HALF_LENGTH = 0.6 * RADIUS;
const HALF_WIDTH = 1.4;
/** How many lines away from a stroke the paper is bare. Lines are a pixel apart. */
const BESIDE = 3;

// Grain makes streaks too, but adds no ink. So the first little ink in a bubble counts as well.
const FILL_OF_A_FAINT_TICK = 0.03;
/** The unevenness that a ring or a smudge leaves, even in a photo with no grain. */
const RIPPLE = 0.03;

/** Which pixels of WHOLE make up a line that passes `aside` from the centre, and the share of each. */
function lineAt(direction, aside) {
  const pixels = WHOLE.map(({ x, y }, place) => ({
    place,
    along: x * direction.x + y * direction.y,
    weight: HALF_WIDTH - Math.abs(y * direction.x - x * direction.y - aside),
  })).filter(({ along, weight }) => Math.abs(along) <= HALF_LENGTH && weight > 0);
  const total = sumBy(pixels, ({ weight }) => weight);
  return {
    places: pixels.map(({ place }) => place),
    shares: pixels.map(({ weight }) => weight / total),
  };
}

/** For each of eight directions, parallel lines across all that is within the ring. */
const HATCHINGS = pointsAround(16)
  .slice(0, 8)
  .map((direction) => range(1 - RADIUS, RADIUS).map((aside) => lineAt(direction, aside)));

function inkAlong({ places, shares }, ink) {
  let sum = 0;
  for (let index = 0; index < places.length; index += 1) sum += shares[index] * ink[places[index]];
  return sum;
}

/** The most by which any line is darker than both of its sides. */
function deepestLine(ink) {
  let deepest = 0;
  for (const lines of HATCHINGS) {
    const levels = lines.map((line) => inkAlong(line, ink));
    for (let at = BESIDE; at < levels.length - BESIDE; at += 1) {
      deepest = Math.max(deepest, levels[at] - Math.max(levels[at - BESIDE], levels[at + BESIDE]));
    }
  }
  return deepest;
}

/** How clearly a thin stroke crosses the bubble. Grain alone seldom gives more than 1. */
export const strokeClarity = (ink, fill, grain) =>
  (deepestLine(ink) + clamp(fill, 0, FILL_OF_A_FAINT_TICK) / 2) / (grain + RIPPLE);
