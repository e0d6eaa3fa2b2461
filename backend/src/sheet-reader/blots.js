import { maxBy, meanBy, range } from "es-toolkit";
import { WHOLE } from "./bubble-lens.js";
import { RADIUS } from "./flat-grid.js";
import { centreOf, distanceBetween } from "./geometry.js";

const placesNear = (point, reach) =>
  range(WHOLE.length).filter((place) => distanceBetween(WHOLE[place], point) < reach);

const WITHIN_RING = placesNear({ x: 0, y: 0 }, 0.8 * RADIUS);
const NEIGHBOURS = WHOLE.map((point) => placesNear(point, 1.5));

/** The bubble's darkest point, and all that join up with it and are at least half as dark. */
function darkestBlot(ink) {
  const darkest = maxBy(WITHIN_RING, (place) => ink[place]);
  const blot = [darkest];
  const inkLeft = ink.with(darkest, -Infinity);
  for (const place of blot) {
    for (const next of NEIGHBOURS[place]) {
      if (inkLeft[next] > ink[darkest] / 2) blot.push(next);
      inkLeft[next] = -Infinity;
    }
  }
  return blot.map((place) => WHOLE[place]);
}

/**
 * How much of the bubble's width its darkest blot spans, taken as a disc that is as spread out.
 * A tick spans far more than a crumb with the same ink.
 */
export function blotSpan(ink) {
  const points = darkestBlot(ink);
  const centre = centreOf(points);
  return Math.sqrt(2 * meanBy(points, (point) => distanceBetween(point, centre) ** 2)) / RADIUS;
}
