import { mean, meanBy, median, sortBy } from "es-toolkit";
import { CORNER_MARK } from "../print/answer-sheets/layout.js";
import { distanceBetween, pointsAround } from "./geometry.js";
import { brightnessAt } from "./perspective.js";

// In pixels, from a page that fills the photo to one that is too small to read.
const RADII = [35, 29, 24, 20, 16.5, 13.5, 11, 9];

// As shares of a mark's radius.
const HOLE = CORNER_MARK.holeRadius / CORNER_MARK.radius;
const ON_INK = (1 + HOLE) / 2;
const ON_PAPER = 1.35;

// Ink is compared only with the paper right beside it, so shadows and desks do not matter.
const PAPER_OVER_INK = 1.35;
const NOISE = 8;

const RAYS = pointsAround(16);
const MAX_ROUGHNESS = 0.09;

/** Every place with a light centre, ink all round it, and paper all round that. */
function ringLikePlaces({ pixels, width, height }, radius) {
  const offsetsAt = (share) =>
    Int32Array.from(
      pointsAround(8, radius * share),
      (p) => Math.round(p.y) * width + Math.round(p.x),
    );
  const ink = offsetsAt(ON_INK);
  const paper = offsetsAt(ON_PAPER);
  const margin = Math.ceil(radius * ON_PAPER);
  const step = Math.max(2, Math.floor(radius / 5));

  const places = [];
  for (let y = margin; y < height - margin; y += step) {
    for (let x = margin; x < width - margin; x += step) {
      const at = y * width + x;
      let side = 0;
      for (; side < ink.length; side += 1) {
        const light = pixels[at + ink[side]] * PAPER_OVER_INK + NOISE;
        if (pixels[at] < light || pixels[at + paper[side]] < light) break;
      }
      if (side === ink.length) places.push({ x, y, radius });
    }
  }
  return places;
}

/** How far along a ray from the centre the ink starts and ends. */
function inkAlong(photo, { x, y, radius }, ray) {
  const at = (reach) => brightnessAt(photo, x + ray.x * reach, y + ray.y * reach);
  const halfway = (at(radius * ON_INK) + Math.min(at(0), at(radius * ON_PAPER))) / 2;
  let start = radius * ON_INK;
  let end = start;
  while (start > 0 && at(start) < halfway) start -= 0.5;
  while (end < 2 * radius && at(end) < halfway) end += 0.5;
  return { ray, start, end };
}

function traceRing(photo, place) {
  const spans = RAYS.map((ray) => inkAlong(photo, place, ray));
  const radius = median(spans.map((span) => span.end));
  // Tilt makes the ring an ellipse, which still reaches equally far in opposite directions.
  const mismatches = spans.map(({ end }, index) =>
    Math.abs(end - spans.at(index - RAYS.length / 2).end),
  );
  return {
    x: place.x + 2 * meanBy(spans, ({ ray, end }) => ray.x * end),
    y: place.y + 2 * meanBy(spans, ({ ray, end }) => ray.y * end),
    radius,
    hole: median(spans.map((span) => span.start)) / radius,
    roughness: mean(mismatches) / radius,
  };
}

const hasMarksHole = (ring) => Math.abs(ring.hole - HOLE) < 0.17;

/** Whatever looks like a corner mark, as `{ x, y, radius }`, the most regular first. */
export function findCornerMarks(photo) {
  const marks = [];
  for (const place of RADII.flatMap((radius) => ringLikePlaces(photo, radius))) {
    if (marks.some((mark) => distanceBetween(mark, place) < mark.radius)) continue;
    const rough = traceRing(photo, place);
    if (!hasMarksHole(rough)) continue;
    const ring = traceRing(photo, rough);
    if (hasMarksHole(ring) && ring.roughness < MAX_ROUGHNESS) marks.push(ring);
  }
  return sortBy(marks, ["roughness"]);
}
