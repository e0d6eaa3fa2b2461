import { memoize, sumBy } from "es-toolkit";
import { inkWidthOf } from "./rasteriser.js";
import { label, svgOf } from "./shapes.js";
import { WEIGHTS } from "./theme.js";

const LINE_HEIGHT = 1.28;
const SAMPLE_SIZE = 100;

const segmenter = new Intl.Segmenter();
const lettersOf = (text) => Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Only ink can be measured, so a line is set between two bars to find the room that it takes. */
function widestBetweenBars(lines, weight) {
  const labels = lines.map((line) => label(`|${line}|`, { y: 0, size: SAMPLE_SIZE, weight }));
  return inkWidthOf(svgOf(labels.join(""), { width: 1, height: 1 })) / SAMPLE_SIZE;
}

const barsWidth = memoize((weight) => widestBetweenBars([""], weight));

/** The width of the widest line at a size of 1. */
const measure = (lines, weight) => widestBetweenBars(lines, weight) - barsWidth(weight);

const advancesIn = memoize((weight) => memoize((letter) => measure([letter], weight)));

/** Leaves out kerning, so that each letter is measured only once. */
export const widthOf = (text, { size, weight }) =>
  size * sumBy(lettersOf(text), advancesIn(weight));

function countFitting(letters, { width, size, weight }) {
  let used = 0;
  for (const [index, letter] of letters.entries()) {
    used += size * advancesIn(weight)(letter);
    if (used > width) return Math.max(index, 1);
  }
  return letters.length;
}

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrap(paragraph, style) {
  const lines = [];
  const letters = lettersOf(paragraph);
  while (letters.length > 0) {
    const fitting = countFitting(letters, style);
    const space = fitting < letters.length ? letters.lastIndexOf(" ", fitting) : -1;
    const line = letters.splice(0, space > 0 ? space + 1 : fitting);
    lines.push(line.join("").trim());
  }
  return lines;
}

function cutShort(text, style) {
  const letters = lettersOf(text);
  const fitting = countFitting(letters, { ...style, width: style.width - widthOf("…", style) });
  return `${letters.slice(0, fitting).join("").trim()}…`;
}

function fit(text, { width, height, largest, smallest, weight }) {
  for (let size = largest; ; size -= 2) {
    const style = { width, size, weight };
    const lines = text.split("\n").flatMap((paragraph) => wrap(paragraph, style));
    const room = Math.floor(height / (size * LINE_HEIGHT));
    if (lines.length <= room) return { size, lines };
    if (size <= smallest) {
      const rest = lines.splice(room - 1).join(" ");
      return { size, lines: [...lines, cutShort(rest, style)] };
    }
  }
}

/**
 * Wraps text at the largest size that fits a box, and cuts it short if even the smallest does not.
 * Gives the drawing and the height that it took.
 */
export function textBlock(text, { x = 0, y = 0, weight = WEIGHTS.regular, ...style }) {
  if (!text) return { height: 0, content: "" };
  const { size, lines } = fit(text, { ...style, weight });
  const lineHeight = size * LINE_HEIGHT;
  // Kerning can make a line a little wider than the sum of its letters.
  const kernedSize = Math.min(size, style.width / measure(lines, weight));
  const labels = lines.map((line, index) =>
    label(line, { ...style, x, y: y + (index + 0.5) * lineHeight, size: kernedSize, weight }),
  );
  return { height: lines.length * lineHeight, content: labels.join("") };
}
