import { tidyLine } from "@chalkbell/shared/text.js";
import { icon } from "./icons.js";
import { rectangle } from "./shapes.js";
import { textBlock } from "./text.js";
import { COLOURS } from "./theme.js";

const PADDING = 34;
const TEXT_LEFT = 136;
const RADIUS = 32;
const MOST_TYPED_LINES = 6;

/** Keeps the sender's line breaks, unless so many lines would be too small to read. */
function paragraphsOf(text) {
  const lines = text.split("\n").map(tidyLine).filter(Boolean);
  return lines.join(lines.length > MOST_TYPED_LINES ? " " : "\n");
}

/** A card at the top of the box, as tall as its text needs. */
export function messagePanel({ text }, box) {
  const block = textBlock(paragraphsOf(text), {
    x: TEXT_LEFT,
    y: PADDING,
    width: box.width - TEXT_LEFT - PADDING,
    height: box.height - 2 * PADDING,
    largest: 64,
    smallest: 18,
  });
  const card = { width: box.width, height: block.height + 2 * PADDING, radius: RADIUS };
  const content =
    rectangle({ ...card, fill: COLOURS.message }) +
    icon("megaphone", { x: 72, y: 75, size: 64 }) +
    block.content;
  return { x: box.x, y: box.y, ...card, content };
}
