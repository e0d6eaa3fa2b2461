import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { range } from "es-toolkit";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { CODE_SQUARE, FRAME } from "../print/answer-sheets/layout.js";
import { barePaper, BLACK, darknessAgainst, soften } from "./filters.js";
import { perspectiveOf, straighten } from "./perspective.js";

// Without its binary, the library would download one.
const wasmFile = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmFile) } });

const PIXELS_PER_MODULE = 4;
const MARGIN = 7;
const SCALE = (PIXELS_PER_MODULE * CODE_SQUARE.modules) / CODE_SQUARE.size;
const BOX = {
  left: CODE_SQUARE.left - MARGIN,
  top: CODE_SQUARE.top - MARGIN,
  width: CODE_SQUARE.size + 2 * MARGIN,
  height: CODE_SQUARE.size + 2 * MARGIN,
};
const OPTIONS = { formats: ["QRCode"], maxNumberOfSymbols: 1, tryInvert: false };

function sharpen(levels, width, amount) {
  const soft = range(5).reduce((softer) => soften(softer, width), levels);
  return levels.map((level, at) => level + amount * (level - soft[at]));
}

/** The patch as it is, which nearly always reads, and then with blur and shadow undone. */
function* renditions(patch) {
  const plain = new Int16Array(patch.pixels);
  yield plain;
  yield sharpen(plain, patch.width, 2);
  const darkness = darknessAgainst(barePaper(patch), patch.pixels);
  const evenlyLit = darkness.map((level) => 220 * (1 - level / BLACK));
  for (const amount of [0, 2, 5]) yield sharpen(evenlyLit, patch.width, amount);
}

function toImageData(levels, { width, height }) {
  const data = new Uint8ClampedArray(4 * levels.length);
  for (let at = 0; at < data.length; at += 1) data[at] = levels[at >> 2];
  return { data, width, height };
}

/** The code of the sheet that has these corners, or undefined if none can be read there. */
export async function findCode(photo, corners) {
  const patch = straighten(photo, perspectiveOf(FRAME, corners), BOX, SCALE);
  for (const levels of renditions(patch)) {
    const [found] = await readBarcodes(toImageData(levels, patch), OPTIONS);
    if (found) return found.text;
  }
  return undefined;
}
