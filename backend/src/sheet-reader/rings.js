import { soften } from "./filters.js";
import { RADIUS } from "./flat-grid.js";
import { pointsAround } from "./geometry.js";

// A photocopier or an eraser may break a ring in a place or two.
const GAPS_ALLOWED = 2;

/** Ways to ask whether a bubble's printed ring lies round a pixel of the flat grid. */
export function ringGauge(grid) {
  // Softening lets a thin ring be found from a pixel away.
  const darkness = soften(grid.darkness, grid.width);
  const sides = grid.offsetsOf(pointsAround(8, RADIUS));
  const outline = grid.offsetsOf(pointsAround(16, RADIUS));
  const levels = new Float32Array(outline.length);
  const edge = 2 * RADIUS * grid.width;
  const isOutside = (at) => at < edge || at >= darkness.length - edge;

  return {
    /** How much darker than the centre the ring's lightest side is. A filled bubble gives 0. */
    hollowness(at) {
      if (isOutside(at)) return 0;
      const centre = darkness[at];
      let lightest = 1;
      for (let side = 0; side < sides.length; side += 1) {
        const level = darkness[at + sides[side]];
        if (level <= centre) return 0;
        if (level < lightest) lightest = level;
      }
      return lightest - centre;
    },

    /** How dark the ring is nearly all the way round. A mark can only add to this. */
    ink(at) {
      if (isOutside(at)) return 0;
      for (let side = 0; side < outline.length; side += 1)
        levels[side] = darkness[at + outline[side]];
      return levels.sort()[GAPS_ALLOWED];
    },
  };
}
