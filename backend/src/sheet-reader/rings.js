import { BLACK, soften } from "./filters.js";
import { RADIUS } from "./flat-grid.js";
import { pointsAround } from "./geometry.js";

// A photocopier or an eraser may break a ring in a place or two.
const GAPS_ALLOWED = 2;

/** Tells whether a bubble's printed ring lies round a pixel of the flat grid. */
export class RingGauge {
  constructor(grid) {
    // Softening lets a thin ring be found from a pixel away.
    this.darkness = soften(grid.darkness, grid.width);
    this.sides = grid.offsetsOf(pointsAround(8, RADIUS));
    this.outline = grid.offsetsOf(pointsAround(16, RADIUS));
  }

  /** How much darker than the centre the ring's lightest side is. A filled bubble gives 0. */
  hollowness(at) {
    const { darkness, sides } = this;
    const centre = darkness[at];
    let lightest = BLACK;
    for (let side = 0; side < sides.length; side += 1) {
      const level = darkness[at + sides[side]];
      if (!(level > centre)) return 0;
      if (level < lightest) lightest = level;
    }
    return lightest - centre;
  }

  /** How dark the ring is on average. */
  ink(at) {
    let sum = 0;
    for (const offset of this.outline) sum += this.darkness[at + offset];
    return sum / this.outline.length;
  }

  /** Whether the ring is this dark nearly all the way round. A mark can only add to that. */
  isUnbroken(at, leastInk) {
    let gaps = 0;
    for (const offset of this.outline) gaps += this.darkness[at + offset] > leastInk ? 0 : 1;
    return gaps <= GAPS_ALLOWED;
  }
}
