import sharp from "sharp";
import { seededChance } from "../../../dev/sheet-photos/chance.js";
import { markedPage } from "../../../dev/sheet-photos/marked-page.js";
import { specimenSheet } from "../../../dev/sheet-photos/specimen.js";
import locateSheet from "../../src/sheet-reader/locate-sheet.js";
import readAnswers from "../../src/sheet-reader/read-answers.js";

export const SHORT = specimenSheet({ questionCount: 10 });
export const ANSWERS = [..."ABCDEEDCBA"];

export async function read(file, { layout } = SHORT) {
  const located = await locateSheet(await file);
  return { code: located.code, ...(await readAnswers({ ...located, layout })) };
}

/** The page as a flatbed scanner sees it, for sharp to go on with. `drawing` is further SVG. */
export async function flatScan({
  sheet = SHORT,
  marks = ANSWERS,
  covered = [],
  drawing = "",
} = {}) {
  const html = sheet.html.replace(/<\/svg>\s*<\/section>/, `${drawing}$&`);
  const { rgb, width, height } = await markedPage(
    { ...sheet, html, marks, covered },
    seededChance(1),
  );
  return sharp(rgb, { raw: { width, height, channels: 3 } }).jpeg();
}
