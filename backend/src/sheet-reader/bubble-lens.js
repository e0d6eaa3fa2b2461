import { minBy } from "es-toolkit";
import { cornersOf } from "../print/answer-sheets/layout.js";
import { BLACK } from "./filters.js";
import { RADIUS } from "./flat-grid.js";
import { pixelsWithin, pointsAround } from "./geometry.js";

export const INSIDE = pixelsWithin(0.62 * RADIUS);
const RIM = [0.85, 1.1, 1.35].flatMap((share) => pointsAround(16, share * RADIUS));
const HALF_TURN = pointsAround(16, 1.75 * RADIUS).slice(0, 8);
const NEARBY = pointsAround(8, 2.2 * RADIUS);
const FURTHER = pointsAround(16, 4 * RADIUS);

const DARK_GAP = 0.3;

// As shares of the brightest paper nearby.
const SHADED = 0.75;
const SAME_SHADE = 0.13;

function meanAt(values, start, offsets) {
  let sum = 0;
  for (let index = 0; index < offsets.length; index += 1) sum += values[start + offsets[index]];
  return sum / offsets.length;
}

/** Tells how dark a bubble of the flat grid is, from 0 for bare paper to 1 for black. */
export class BubbleLens {
  constructor(grid) {
    const { x, y } = grid.pitch;
    this.grid = grid;
    this.inside = grid.offsetsOf(INSIDE);
    this.ring = grid.offsetsOf(pointsAround(8, RADIUS));
    this.rim = grid.offsetsOf(RIM);
    this.directions = grid.offsetsOf(HALF_TURN);
    this.nearby = grid.offsetsOf(NEARBY);
    this.further = grid.offsetsOf(FURTHER);
    this.between = grid.offsetsOf(cornersOf({ left: -x / 2, top: -y / 2, width: x, height: y }));
  }

  /** The darkness of its `pixels` at each point of INSIDE, and their mean `level`. */
  look(bubble) {
    const { grid, inside } = this;
    const { darkness, paper, width } = grid;

    // Half a pixel's error would bring in enough of a blurred ring to hide a thin tick.
    const origin = (bubble.y | 0) * width + (bubble.x | 0);
    const partX = bubble.x - (bubble.x | 0);
    const partY = bubble.y - (bubble.y | 0);

    // A light mark on the edge of a shadow passes for more shadow. The paper to either side of it,
    // along that edge, shows how much light there really is.
    const along = minBy(this.directions, (step) =>
      Math.max(paper[origin - step], paper[origin + step]),
    );

    const pixels = new Array(inside.length);
    let sum = 0;
    for (let index = 0; index < inside.length; index += 1) {
      const at = origin + inside[index];
      const upper = darkness[at] * (1 - partX) + darkness[at + 1] * partX;
      const lower = darkness[at + width] * (1 - partX) + darkness[at + width + 1] * partX;
      const dimming = Math.min(
        1,
        (2 * paper[at] + 1) / (paper[at - along] + paper[at + along] + 1),
      );
      pixels[index] = 1 - dimming * (1 - (upper * (1 - partY) + lower * partY) / BLACK);
      sum += pixels[index];
    }
    return { bubble, pixels, level: sum / inside.length };
  }

  /** The mean darkness on and just outside its ring. */
  rimLevel(bubble) {
    return meanAt(this.grid.darkness, this.grid.indexOf(bubble), this.rim) / BLACK;
  }

  /** Whether the light falls off so steeply across it that a light mark could be lost. */
  isOnShadowEdge(bubble) {
    const { paper, indexOf } = this.grid;
    const centre = indexOf(bubble);
    return this.ring.some((offset) => paper[centre + offset] < SHADED * paper[centre - offset]);
  }

  /** Whether what darkens it could be part of something larger: a pen, a fingertip or a shadow. */
  mayBeOverlaid(bubble) {
    const { brightness, darkness, paper, indexOf } = this.grid;
    const centre = indexOf(bubble);
    const darkGaps = this.between.filter((offset) => darkness[centre + offset] > DARK_GAP * BLACK);
    if (darkGaps.length > 1) return true;

    // The tip of a finger is narrow enough to pass for ink, so the rest of it lies further off.
    const surroundings = darkGaps.length > 0 ? this.further : this.nearby;
    const light = surroundings.map((offset) => paper[centre + offset]);
    const shade = Math.min(...light);
    const ink = Math.min(...this.inside.map((offset) => brightness[centre + offset]));
    const lit = Math.max(...light);
    return shade < SHADED * lit && ink > shade - SAME_SHADE * lit;
  }
}
