import { inkWidthOf } from "./rasteriser.js";
import { label, svgOf } from "./shapes.js";
import { WEIGHTS } from "./theme.js";

const LINE_HEIGHT = 1.28;
const SAMPLE_SIZE = 100;

const segmenter = new Intl.Segmenter();
const lettersOf = (text) => Array.from(segmenter.segment(text), ({ segment }) => segment);

const advances = new Map();

/** Only ink can be measured, so a letter is set between two bars to find the room that it takes. */
function advanceOf(letter, weight) {
  const key = `${weight} ${letter}`;
  if (!advances.has(key)) {
    const measure = (text) =>
      inkWidthOf(svgOf(label(text, { y: 0, size: SAMPLE_SIZE, weight }), { width: 1, height: 1 }));
    advances.set(key, (measure(`|${letter}|`) - measure("||")) / SAMPLE_SIZE);
  }
  return advances.get(key);
}

export const widthOf = (text, { size, weight }) =>
  lettersOf(text).reduce((width, letter) => width + size * advanceOf(letter, weight), 0);

function countFitting(letters, { width, size, weight }) {
  let used = 0;
  for (const [index, letter] of letters.entries()) {
    used += size * advanceOf(letter, weight);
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

function fit(text, { width, height, largest, smallest, weight = WEIGHTS.regular }) {
  for (let size = largest; ; size -= 2) {
    const lines = text.split("\n").flatMap((paragraph) => wrap(paragraph, { width, size, weight }));
    const room = Math.floor(height / (size * LINE_HEIGHT));
    if (lines.length <= room) return { size, lines };
    if (size <= smallest) {
      const cutLine = `${lettersOf(lines[room - 1])
        .slice(0, -3)
        .join("")}…`;
      return { size, lines: [...lines.slice(0, room - 1), cutLine] };
    }
  }
}

/**
 * Wraps text at the largest size that fits a box, and cuts it short if even the smallest does not.
 * Gives the drawing and the height that it took.
 */
export function textBlock(text, { x = 0, y = 0, ...style }) {
  const { size, lines } = fit(text, style);
  const lineHeight = size * LINE_HEIGHT;
  const labels = lines.map((line, index) =>
    label(line, { ...style, x, y: y + (index + 0.5) * lineHeight, size }),
  );
  return { height: lines.length * lineHeight, content: labels.join("") };
}
