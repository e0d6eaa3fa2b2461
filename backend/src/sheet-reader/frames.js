import { combinations, meanBy, range, sortBy } from "es-toolkit";
import { CODE_SQUARE, CORNER_MARK, cornersOf, FRAME } from "../print/answer-sheets/layout.js";
import { centreOf } from "./geometry.js";
import { brightnessAt, perspectiveOf, scaleAt, toPhoto } from "./perspective.js";

const MAX_MARKS = 10;
const MAX_SIZE_ERROR = 0.25;
const MAX_FRAMES = 4;

function clockwise(marks) {
  const centre = centreOf(marks);
  return sortBy(marks, [({ x, y }) => Math.atan2(y - centre.y, x - centre.x)]);
}

/** How far the marks are from the sizes that they would have as the corners of one sheet. */
function sizeError(corners) {
  const perspective = perspectiveOf(FRAME, corners);
  const errors = cornersOf(FRAME).map((corner, index) => {
    const expected = CORNER_MARK.radius * scaleAt(perspective, corner);
    return Math.abs(Math.log(corners[index].radius / expected));
  });
  return Math.max(...errors);
}

const { left, top, size, modules } = CODE_SQUARE;
const CODE_DIAGONAL = range(modules).map((step) => {
  const along = ((step + 0.5) * size) / modules;
  return { x: left + size - along, y: top + along };
});

/** How sharply light and dark alternate where the code would be. */
function codeContrast(photo, corners) {
  const perspective = perspectiveOf(FRAME, corners);
  const levels = CODE_DIAGONAL.map((point) => {
    const { x, y } = toPhoto(perspective, point);
    return brightnessAt(photo, x, y);
  });
  return meanBy(range(1, modules), (step) => Math.abs(levels[step] - levels[step - 1]));
}

function eachWayUp(photo, corners) {
  const turns = range(4).map((turn) => [...corners.slice(turn), ...corners.slice(0, turn)]);
  return sortBy(turns, [(turned) => -codeContrast(photo, turned)]);
}

/** The ways that four of the marks could be a sheet's corners, the likeliest first. */
export function possibleFrames(photo, marks) {
  const fitting = combinations(marks.slice(0, MAX_MARKS), 4)
    .map(clockwise)
    .map((corners) => ({ corners, error: sizeError(corners) }))
    .filter(({ error }) => error < MAX_SIZE_ERROR);
  return sortBy(fitting, ["error"])
    .slice(0, MAX_FRAMES)
    .flatMap(({ corners }) => eachWayUp(photo, corners));
}
