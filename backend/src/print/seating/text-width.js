import { sumBy } from "es-toolkit";

const MM_PER_POINT = 25.4 / 72;
const CAPITAL_EMS = 0.72;
const OTHER_EMS = 0.54;

const emsOf = (letter) => (letter === letter.toLowerCase() ? OTHER_EMS : CAPITAL_EMS);

/** A generous guess, since the phone that prints the page chooses the font. */
export const textWidthMm = (text, points) => sumBy([...text], emsOf) * points * MM_PER_POINT;
