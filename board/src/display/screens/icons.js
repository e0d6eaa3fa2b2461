import { circle, rectangle } from "./shapes.js";
import { COLOURS } from "./theme.js";

const GRID = 24;
const fill = "currentColor";

const solid = (path) => `<path d="${path}" fill="${fill}"/>`;

const outline = (path) =>
  `<path d="${path}" fill="none" stroke="${fill}" stroke-width="1.8"
    stroke-linecap="round" stroke-linejoin="round"/>`;

const dot = (x, y) => circle({ x, y, radius: 2.1, fill });

const DRAWINGS = {
  lock:
    outline("M8.2 11V6.6a3.8 3.8 0 0 1 7.6 0V11") +
    rectangle({ x: 4.5, y: 9.6, width: 15, height: 12.4, radius: 2.8, fill }),
  megaphone:
    solid(
      "M17 4.2C14.5 6.5 11.5 8 8 8H4.5A2.5 2.5 0 0 0 2 10.5v2A2.5 2.5 0 0 0 4.5 15H8c3.5 0 6.5 1.5 9 3.8z",
    ) +
    solid("M5 16h3.6l1.2 4a1 1 0 0 1-1 1.3H7.2a1 1 0 0 1-1-.8z") +
    outline("M17.6 3.5v16M21 9.5a3.5 3.5 0 0 1 0 4"),
  open: [3, 9, 15].map((y) => dot(6, y) + dot(12, y) + dot(18, y)).join("") + dot(12, 21),
  erase: outline("M9 5h11a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H9l-7-7zM11.5 9l6 6M17.5 9l-6 6"),
  close: outline("M5 9l7 7 7-7"),
};

/** An icon with its middle at `x` and `y`. */
export const icon = (name, { x, y, size, colour = COLOURS.text }) =>
  `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / GRID})"
    color="${colour}">${DRAWINGS[name]}</g>`;
