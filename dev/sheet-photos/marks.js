import { pointsAround } from "@chalkbell/backend/sheet-reader/geometry.js";
import { range } from "es-toolkit";

const grey = (level) => `rgb(${level},${level},${level})`;

export const pickPen = (chance) =>
  chance.pick(["#15151a", "#1c2f8f", grey(Math.round(chance.between(50, 105)))]);

const blot = (ink, { between }, least, most) =>
  `<ellipse rx="${between(least, most)}" ry="${between(least, most)}" fill="${ink}"/>`;

const strokes = (ink, width, path) =>
  `<path d="${path}" fill="none" stroke="${ink}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

function zigzag({ between }) {
  const turns = range(9).map((turn) => {
    const y = -0.8 + 0.2 * turn;
    return `${(-1) ** turn * Math.sqrt(1 - y * y) * between(0.7, 1.05)} ${y}`;
  });
  return `M${turns.join("L")}`;
}

const TICK = "M-0.7 -0.1L-0.2 0.5L1 -1.1";

/** A speck, crumb or roll of eraser from 0.5 to 3 mm long, anywhere in the bubble. */
function crumb({ between, pick }) {
  const length = between(0.1, 0.62);
  const width = length * between(0.25, 1);
  const outline = pointsAround(10).map(({ x, y }) => {
    const reach = between(0.8, 1);
    return `${x * length * reach} ${y * width * reach}`;
  });
  const placing = `rotate(${between(0, 360)}) translate(${between(0, 0.7)}) rotate(${between(0, 360)})`;
  const colour = pick(["#111", "#3a2a1c", "#555", "#8a6a42"]);
  return `<path transform="${placing}" d="M${outline.join("L")}z" fill="${colour}"/>`;
}

// Each is drawn about the origin, in bubble radii.
const STYLES = {
  filled: (ink, chance) => blot(ink, chance, 0.85, 1.05),
  scribbled: (ink, chance) => strokes(ink, chance.between(0.2, 0.35), zigzag(chance)),
  overflowing: (ink, chance) => blot(ink, chance, 1.15, 1.45),
  partial: (ink, chance) =>
    chance.happens(0.5)
      ? blot(ink, chance, 0.45, 0.7)
      : `<path d="M-1 0A1 1 0 0 1 1 0z" fill="${ink}"/>`,
  faint: (_ink, chance) => blot(`rgba(0,0,0,${chance.between(0.32, 0.5)})`, chance, 0.8, 1.05),
  tick: (ink, { between }) => strokes(ink, between(0.17, 0.3), TICK),
  faintTick: (_ink, { between }) =>
    strokes(`rgba(0,0,0,${between(0.25, 0.55)})`, between(0.13, 0.22), TICK),
  cross: (ink, { between }) =>
    strokes(ink, between(0.17, 0.3), "M-0.85 -0.85L0.85 0.85M0.85 -0.85L-0.85 0.85"),
  erased: (_ink, chance) =>
    blot(`rgba(0,0,0,${chance.between(0.04, 0.15)})`, chance, 0.8, 1.3) +
    strokes("rgba(0,0,0,0.04)", 0.15, zigzag(chance)),
  crumb: (_ink, chance) => crumb(chance),
};

/** SVG for one mark, a little off the bubble's centre as a hand would make it. */
export function drawMark({ style, bubble, ink }, chance) {
  const astray = () => chance.between(-0.4, 0.4);
  const placing = `translate(${bubble.x + astray()} ${bubble.y + astray()}) scale(${bubble.radius}) rotate(${chance.between(-20, 20)})`;
  return `<g transform="${placing}">${STYLES[style](ink, chance)}</g>`;
}

/** SVG for a thumb or a slip of paper that lies over these bubbles. */
export function drawCover(bubbles, chance) {
  const [first, last] = [bubbles[0], bubbles.at(-1)];
  const size = `width="${last.x - first.x + 8}" height="${last.y - first.y + 6.4}"`;
  return `<rect x="${first.x - 4}" y="${first.y - 3.2}" ${size} fill="${chance.pick(["#fafafa", "#d9a384", "#6b4430"])}"/>`;
}
