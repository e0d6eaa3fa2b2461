import { clamp, memoize, round, sumBy } from "es-toolkit";

// Widths in ems, on the generous side, since the phone that prints picks the font.
const WIDTHS = [
  [/[ .,:;'!fiıIİjlrt]/, 0.34],
  [/[mwMW@%]/, 1],
  [/[a-zçğöşü\d()?"-]/, 0.57],
  [/[A-ZÇĞÖŞÜ!-~]/, 0.78],
];
const OTHER_WIDTH = 1.3;

export const MM_PER_POINT = 25.4 / 72;
const LEAST_POINTS = 7;

const letterWidth = memoize(
  (letter) => WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH,
);

const widthOf = (text) => sumBy([...text], letterWidth);

export const textWidthMm = (text, points) => widthOf(text) * points * MM_PER_POINT;

/** The size at which the text fits in `widthMm`: at most `points`, and never too small to read. */
export const fittedPoints = (text, { points, widthMm }) =>
  round(clamp(widthMm / textWidthMm(text, 1), LEAST_POINTS, points), 1);

function wrapParagraph(paragraph, ems) {
  const pieces = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (widthOf(word) > ems ? [...word] : word));
  const lines = [""];
  let used = 0;
  for (const piece of pieces) {
    const width = widthOf(piece);
    if (used + width > ems) {
      lines.push("");
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += width;
  }
  return lines;
}

/** The text as lines that each fit in a width of so many ems. Empty lines are left out. */
export const wrapLines = (text, ems) =>
  text
    .split(/[\r\n]+/)
    .filter((paragraph) => paragraph.trim())
    .flatMap((paragraph) => wrapParagraph(paragraph, ems));
