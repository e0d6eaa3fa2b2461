import { mean, meanBy, median, sortBy } from "es-toolkit";
import { CORNER_MARK } from "../print/answer-sheets/layout.js";
import { distanceBetween, pointsAround } from "./geometry.js";
import { brightnessAt } from "./perspective.js";

// In pixels, from a page that fills the photo to one that is too small to read.
const RADII = [34, 28, 23, 19, 15.5, 12.7, 10.4];

// As shares of a mark's radius.
const HOLE = CORNER_MARK.holeRadius / CORNER_MARK.radius;
const ON_INK = (1 + HOLE) / 2;
const ON_PAPER = 1.35;

// Ink is compared only with the paper right beside it, so shadows and desks do not matter.
const isInkOn = (paper, ink) => 3 * paper > 4 * ink + 24;

const RAYS = pointsAround(16);
const MAX_ROUGHNESS = 0.09;
const HOLE_TOLERANCE = 0.17;

/** Skips the places that fail on one side, which is nearly all of them, in a tight loop. */
function nextInk(pixels, start, end, step, toInk, toPaper) {
  let at = start;
  while (at < end && !isInkOn(pixels[at + toPaper], pixels[at + toInk])) at += step;
  return at;
}

/** Every place with ink all round it, and paper all round that. */
function ringLikePlaces({ pixels, width, height }, radius, needsHole) {
  const offsetsAt = (share) =>
    Int32Array.from(
      pointsAround(8, radius * share),
      (p) => Math.round(p.y) * width + Math.round(p.x),
    );
  const ink = offsetsAt(ON_INK);
  const paper = offsetsAt(ON_PAPER);
  const margin = Math.ceil(radius * ON_PAPER) | 0;
  const step = Math.round(radius / 4) | 0;

  function isRingLike(at) {
    for (let side = 0; side < ink.length; side += 1) {
      const dark = pixels[at + ink[side]];
      if (!isInkOn(pixels[at + paper[side]], dark)) return false;
      if (needsHole && !isInkOn(pixels[at], dark)) return false;
    }
    return true;
  }

  const places = [];
  for (let y = margin; y < height - margin; y += step) {
    const end = (y + 1) * width - margin;
    let at = nextInk(pixels, y * width + margin, end, step, ink[0], paper[0]);
    while (at < end) {
      if (isRingLike(at)) places.push({ x: at - y * width, y, radius });
      at = nextInk(pixels, at + step, end, step, ink[0], paper[0]);
    }
  }
  return places;
}

/** How far along a ray from the centre the ink starts and ends. */
function inkAlong(photo, { x, y, radius }, ray) {
  const at = (reach) => brightnessAt(photo, x + ray.x * reach, y + ray.y * reach);
  const halfway = (at(radius * ON_INK) + at(radius * ON_PAPER)) / 2;
  let start = radius * ON_INK;
  let end = start;
  while (start > 0 && at(start) < halfway) start -= 0.5;
  while (end < 2 * radius && at(end) < halfway) end += 0.5;
  return { ray, start, end };
}

/** A better centre and radius, the `hole` as a share of that, and how far from round it is. */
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

function findRings(photo, { needsHole }) {
  const fits = (ring) => !needsHole || Math.abs(ring.hole - HOLE) < HOLE_TOLERANCE;
  const rings = [];
  for (const place of RADII.flatMap((radius) => ringLikePlaces(photo, radius, needsHole))) {
    if (rings.some((ring) => distanceBetween(ring, place) < ring.radius)) continue;
    const rough = traceRing(photo, place);
    if (!fits(rough)) continue;
    const ring = traceRing(photo, rough);
    if (fits(ring) && ring.roughness < MAX_ROUGHNESS) rings.push(ring);
  }
  return rings;
}

/** Lists of what could be corner marks, as `{ x, y, radius }`, with the likeliest first. */
export function* cornerMarkLists(photo) {
  yield sortBy(findRings(photo, { needsHole: true }), ["roughness"]);
  // A student may have coloured one in, and then only its size tells it from a filled bubble.
  yield sortBy(findRings(photo, { needsHole: false }), [(ring) => -ring.radius]);
}
