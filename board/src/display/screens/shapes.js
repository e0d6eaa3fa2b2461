import { escapeUTF8 } from "entities";
import { COLOURS, WEIGHTS } from "./theme.js";

const INTER_CAP_HEIGHT = 0.727;
const NOT_ALLOWED_IN_XML = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** A picture of `size` pixels, whose content is drawn in the units of `box`. */
export const svgOf = (content, size, box = size) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${box.width} ${box.height}" preserveAspectRatio="none">${content}</svg>`;

export const rectangle = ({ x = 0, y = 0, width, height, radius = 0, fill, stroke = "none" }) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"
    fill="${fill}" stroke="${stroke}" stroke-width="2"/>`;

export const circle = ({ x, y, radius, fill, stroke = "none" }) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`;

/** One line of text, with the middle of its capitals at `y`. */
export function label(text, { x = 0, y, size, weight, colour, anchor = "start" }) {
  const characters = escapeUTF8(text.replace(NOT_ALLOWED_IN_XML, ""));
  return `<text x="${x}" y="${y + (size * INTER_CAP_HEIGHT) / 2}" text-anchor="${anchor}"
    font-family="Inter" font-size="${size}" font-weight="${weight ?? WEIGHTS.regular}"
    fill="${colour ?? COLOURS.text}" xml:space="preserve">${characters}</text>`;
}
