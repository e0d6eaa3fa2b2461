import { minBy } from "es-toolkit";
import { BLACK } from "./filters.js";
import { RADIUS } from "./flat-grid.js";
import { pixelsWithin, pointsAround } from "./geometry.js";

/** The pixels of a bubble that lie well clear of its printed ring. */
export const INSIDE = pixelsWithin(0.62 * RADIUS);
/** The pixels of a whole bubble, with its ring. */
export const WHOLE = pixelsWithin(1.15 * RADIUS);
const RIM = [0.85, 1.1, 1.35].flatMap((share) => pointsAround(16, share * RADIUS));
const HALF_TURN = pointsAround(16, 1.75 * RADIUS).slice(0, 8);

function meanAt(values, start, offsets) {
  let sum = 0;
  for (let index = 0; index < offsets.length; index += 1) sum += values[start + offsets[index]];
  return sum / offsets.length;
}

/**
 * Adds the darkness at each offset from the bubble to `sums`. It blends pixels, since half a
 * pixel's error would bring in enough of a blurred ring to hide a thin tick.
 */
function addDarkness(sums, { darkness, width }, bubble, offsets) {
  const origin = (bubble.y | 0) * width + (bubble.x | 0);
  const partX = bubble.x - (bubble.x | 0);
  const partY = bubble.y - (bubble.y | 0);
  for (let index = 0; index < offsets.length; index += 1) {
    const at = origin + offsets[index];
    const upper = darkness[at] + (darkness[at + 1] - darkness[at]) * partX;
    const lower = darkness[at + width] + (darkness[at + width + 1] - darkness[at + width]) * partX;
    sums[index] += (upper + (lower - upper) * partY) / BLACK;
  }
}

/** Tells how dark a bubble of the flat grid is, from 0 for bare paper to 1 for black. */
export class BubbleLens {
  constructor(grid) {
    this.grid = grid;
    this.inside = grid.offsetsOf(INSIDE);
    this.whole = grid.offsetsOf(WHOLE);
    this.rim = grid.offsetsOf(RIM);
    this.directions = grid.offsetsOf(HALF_TURN);
  }

  /**
   * The darkness of its `pixels` at each point of INSIDE, their mean `level`, and the mean on and
   * just outside its ring, which is its `rim`.
   */
  look(bubble) {
    const { grid, inside } = this;
    const { darkness, paper, width } = grid;
    const origin = (bubble.y | 0) * width + (bubble.x | 0);
    const pixels = new Array(inside.length).fill(0);
    addDarkness(pixels, grid, bubble, inside);

    // A light mark on the edge of a shadow passes for more shadow. The paper to either side of it,
    // along that edge, shows how much light there really is.
    const along = minBy(this.directions, (step) =>
      Math.max(paper[origin - step], paper[origin + step]),
    );

    let sum = 0;
    for (let index = 0; index < inside.length; index += 1) {
      const at = origin + inside[index];
      const paperBeside = (paper[at - along] + paper[at + along]) / 2;
      const dimming = Math.min(1, (paper[at] + 1) / (paperBeside + 1));
      pixels[index] = 1 - dimming * (1 - pixels[index]);
      sum += pixels[index];
    }
    const rim = meanAt(darkness, grid.indexOf(bubble), this.rim) / BLACK;
    return { bubble, pixels, level: sum / inside.length, rim };
  }

  /** The mean darkness of these bubbles at each point of WHOLE. */
  pictureOf(bubbles) {
    const sums = new Array(WHOLE.length).fill(0);
    for (const bubble of bubbles) addDarkness(sums, this.grid, bubble, this.whole);
    const count = Math.max(1, bubbles.length);
    for (let index = 0; index < sums.length; index += 1) sums[index] /= count;
    return sums;
  }

  /** The bubble's picture with that of an empty one, and so its printed ring, taken away. */
  inkIn(bubble, empty) {
    const ink = this.pictureOf([bubble]);
    for (let index = 0; index < ink.length; index += 1) {
      ink[index] = (ink[index] - empty[index]) / (1 - empty[index]);
    }
    return ink;
  }
}
