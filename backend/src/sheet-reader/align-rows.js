import { groupBy, median, minBy, sumBy } from "es-toolkit";
import { cornersOf } from "../print/answer-sheets/layout.js";
import { BLACK } from "./filters.js";
import { fitBlock } from "./fit-block.js";
import { RADIUS } from "./flat-grid.js";
import { centreOf, distanceBetween } from "./geometry.js";
import { RingGauge } from "./rings.js";

const FAINTEST_RING = 0.03 * BLACK;
const SHARE_OF_USUAL_INK = 0.3;
// How far a partly hidden block may lie from where its neighbours suggest.
const MAX_SURPRISE = 0.75 * RADIUS;

/** The shift that anchors (corner marks and blocks already fitted) suggest, the nearest most. */
function expectedShift(anchors, place) {
  const weightOf = (anchor) => distanceBetween(anchor.place, place) ** -4;
  const average = (axis) =>
    sumBy(anchors, (anchor) => weightOf(anchor) * anchor.shift[axis]) / sumBy(anchors, weightOf);
  return { x: average("x"), y: average("y") };
}

/**
 * The rows at their fitted places, each with whether all its rings show, and its block's
 * `crispness`: how much darker an empty ring is than its centre, which falls with blur.
 */
function checkRings(grid, rings, rows, fitted) {
  const hollow = fitted.map(grid.indexOf).filter((at) => rings.hollowness(at) > FAINTEST_RING);
  const crispness = median([0, ...hollow.map((at) => rings.hollowness(at))]) / BLACK;
  const leastInk = SHARE_OF_USUAL_INK * median(hollow.map((at) => rings.ink(at)));
  const shows = (bubble) => hollow.length > 1 && rings.isUnbroken(grid.indexOf(bubble), leastInk);

  const remaining = [...fitted];
  return rows.map((row) => {
    const bubbles = remaining.splice(0, row.bubbles.length);
    return { ...row, bubbles, crispness, isHidden: !bubbles.every(shows) };
  });
}

/**
 * Follows the curl of the page from its corner marks inwards, one block of rows at a time.
 * Gives the rows with their bubbles moved, and `isHidden` where a printed ring is not in its place.
 */
export function alignRows(grid, frame) {
  const rings = new RingGauge(grid);
  const anchors = cornersOf(frame).map((corner) => ({
    place: grid.fromPage(corner),
    shift: { x: 0, y: 0 },
  }));
  const waiting = new Set(
    Object.values(groupBy(grid.rows, (row) => row.block)).map((rows) => {
      const bubbles = rows.flatMap((row) => row.bubbles);
      return { rows, bubbles, place: centreOf(bubbles) };
    }),
  );
  const gapToAnchors = ({ place }) =>
    Math.min(...anchors.map((anchor) => distanceBetween(anchor.place, place)));

  const aligned = [];
  while (waiting.size > 0) {
    const block = minBy([...waiting], gapToAnchors);
    waiting.delete(block);

    const expected = expectedShift(anchors, block.place);
    const fitted = fitBlock(grid, rings, block.bubbles, expected);
    const rows = checkRings(grid, rings, block.rows, fitted);
    const found = centreOf(fitted);
    const shift = { x: found.x - block.place.x, y: found.y - block.place.y };

    const isWhole = rows.every((row) => !row.isHidden);
    if (isWhole) anchors.push({ place: block.place, shift });
    // A block that has slipped by a row looks just like one with its end row covered.
    const mayHaveSlipped = !isWhole && distanceBetween(shift, expected) > MAX_SURPRISE;
    aligned.push(...rows.map((row) => (mayHaveSlipped ? { ...row, isHidden: true } : row)));
  }
  return aligned.sort((a, b) => a.no - b.no);
}
