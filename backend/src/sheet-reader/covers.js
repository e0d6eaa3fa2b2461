import { minBy } from "es-toolkit";
import { cornersOf } from "../print/answer-sheets/layout.js";
import { INSIDE } from "./bubble-lens.js";
import { BLACK } from "./filters.js";
import { RADIUS } from "./flat-grid.js";
import { pointsAround } from "./geometry.js";

// As shares of the brightness of the paper nearby.
const SHADED = 0.75;
const SAME_SHADE = 0.13;
const PALEST_COVER = 0.8;

const DARK_GAP = 0.3 * BLACK;

// These include 4/3 and 4 radii, which is where marks in one column would meet.
const WEDGE_DISTANCES = [1.33, 1.9, 2.4, 2.9, 3.5, 4, 4.5].map((radii) => radii * RADIUS);

/** For each way out of a bubble, points down the middle and both sides of a wedge that leads off. */
function wedgesOutwards(halfWidthAt) {
  return pointsAround(40).map(({ x, y }) =>
    WEDGE_DISTANCES.flatMap((along) =>
      [0, -halfWidthAt(along), halfWidthAt(along)].map((aside) => ({
        x: x * along - y * aside,
        y: y * along + x * aside,
      })),
    ),
  );
}

const SLIM_WEDGES = wedgesOutwards((distance) => (distance - RADIUS) / 5);
const BROAD_WEDGES = wedgesOutwards((distance) => distance / 4.5);

/** Tells a mark from what only lies on the sheet: a pen, a finger or a shadow. */
export class CoverGauge {
  constructor(grid) {
    const { x, y } = grid.pitch;
    this.grid = grid;
    this.inside = grid.offsetsOf(INSIDE);
    this.ring = grid.offsetsOf(pointsAround(8, RADIUS));
    this.nearby = grid.offsetsOf(pointsAround(8, 2.2 * RADIUS));
    this.further = grid.offsetsOf(pointsAround(16, 4 * RADIUS));
    // Midway to each diagonal neighbour, where not even an overflowing mark reaches.
    this.gaps = grid.offsetsOf(cornersOf({ left: -x / 2, top: -y / 2, width: x, height: y }));
    this.slimWedges = SLIM_WEDGES.map(grid.offsetsOf);
    this.broadWedges = BROAD_WEDGES.map(grid.offsetsOf);
  }

  /** Whether the light falls off so steeply across the bubble that a light mark could be lost. */
  isOnShadowEdge(bubble) {
    const { paper, indexOf } = this.grid;
    const centre = indexOf(bubble);
    return this.ring.some((offset) => paper[centre + offset] < SHADED * paper[centre - offset]);
  }

  /** Whether what darkens the bubble could be part of something larger. */
  mayBeCovered(bubble) {
    const { brightness, darkness, indexOf } = this.grid;
    const centre = indexOf(bubble);
    const darkest = centre + minBy(this.inside, (offset) => brightness[centre + offset]);
    const darkGaps = this.gaps.filter((offset) => darkness[centre + offset] > DARK_GAP).length;
    // The tip of a finger darkens one gap at most, and the rest of it lies further off.
    const surroundings = darkGaps > 0 ? this.further : this.nearby;
    return (
      darkGaps > 1 ||
      this.#runsOn(centre, darkest) ||
      this.#matchesShade(centre, brightness[darkest], surroundings)
    );
  }

  /** Whether the dark goes on and widens, as a pen does, for longer than any mark. */
  #runsOn(centre, darkest) {
    const { brightness, paper } = this.grid;
    const limit = Math.min((brightness[darkest] + paper[centre]) / 2, PALEST_COVER * paper[centre]);
    const anyIsDark = (wedges, start) =>
      wedges.some((wedge) => wedge.every((offset) => brightness[start + offset] < limit));

    // Overflowing marks join up down a column too, but never as broadly as a pen that fills one.
    const isFull = this.inside.every((offset) => brightness[centre + offset] < limit);
    if (isFull) return anyIsDark(this.broadWedges, centre);
    return anyIsDark(this.slimWedges, centre) || anyIsDark(this.slimWedges, darkest);
  }

  /** Whether something broad lies beside the bubble, and is about as dark as its ink. */
  #matchesShade(centre, ink, surroundings) {
    const light = surroundings.map((offset) => this.grid.paper[centre + offset]);
    const shade = Math.min(...light);
    const lit = Math.max(...light);
    return shade < SHADED * lit && ink > shade - SAME_SHADE * lit;
  }
}
