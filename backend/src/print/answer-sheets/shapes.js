import { round, uniqBy } from "es-toolkit";
import QRCode from "qrcode";
import { html } from "../html.js";
import { CODE_SQUARE, CORNER_MARK, cornersOf, FRAME } from "./layout.js";

// All that the reader looks for is an SVG shape, since a phone may print without backgrounds.

export function cornerMarks() {
  const { holeRadius, radius } = CORNER_MARK;
  const ring = ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${(radius + holeRadius) / 2}" />`;
  return html`<g fill="none" stroke="#000" stroke-width="${radius - holeRadius}">
    ${cornersOf(FRAME).map(ring)}
  </g>`;
}

export function codeSquare(code) {
  const { left, top, size, modules } = CODE_SQUARE;
  const { data } = QRCode.create([{ data: code, mode: "alphanumeric" }], {
    version: 1,
    errorCorrectionLevel: "Q",
  }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % modules} ${Math.floor(index / modules)}h1v1h-1z` : "",
  );
  const placing = `translate(${left} ${top}) scale(${size / modules})`;
  return html`<path transform="${placing}" d="${squares}" />`;
}

const label = (x, y, text) => html`<text x="${x}" y="${round(y, 2)}">${text}</text>`;

function bubble(no, { choice, x, y }, r) {
  const cy = round(y, 2);
  return html`<circle
    data-question="${no}"
    data-choice="${choice}"
    cx="${x}"
    cy="${cy}"
    r="${r}"
  />`;
}

/** The letters stand above each block, since print inside a bubble would hide a light tick. */
export function questionGrid({ rows, bubbleRadius }, words) {
  const choiceRows = rows.filter((row) => row.bubbles.length > 0);
  const writtenRows = rows.filter((row) => row.bubbles.length === 0);
  const letters = uniqBy(choiceRows, (row) => row.block).flatMap(({ block, bubbles }) => {
    const topRow = rows.find((row) => row.block === block);
    return bubbles.map(({ choice, x }) => label(x, topRow.y - 3.6, choice));
  });

  return html`<g font-size="3.3" font-weight="bold" text-anchor="end">
      ${rows.map(({ no, x, y }) => label(x - 4.6, y + 1.2, no))}
    </g>
    <g font-size="2.9" text-anchor="middle"> ${letters} </g>
    <g font-size="2.7" font-style="italic">
      ${writtenRows.map(({ x, y }) => label(x - bubbleRadius, y + 1, words.written))}
    </g>
    <g fill="none" stroke="#000" stroke-width="0.35">
      ${choiceRows.map((row) => row.bubbles.map((place) => bubble(row.no, place, bubbleRadius)))}
    </g>`;
}
