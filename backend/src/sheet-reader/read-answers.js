import { Refusal } from "@chalkbell/shared/errors/index.js";
import { medianBy } from "es-toolkit";
import sharp from "sharp";
import { alignRows } from "./align-rows.js";
import { flattenGrid } from "./flat-grid.js";
import { boxAround, centreOf } from "./geometry.js";
import { judgeMarks } from "./judge-marks.js";
import { measureMarks } from "./measure-marks.js";
import { perspectiveOf, straighten } from "./perspective.js";
import { DARKEST_TICK } from "./strength.js";

// Where the printed rings are fainter than this, a thin tick could vanish altogether.
const LEAST_CRISPNESS = 0.07;
const CROP_PIXELS_PER_MM = 6;

function refuseUnlessRingsShow(rows) {
  const showing = rows.filter((row) => !row.isHidden);
  if (showing.length < rows.length / 2) throw new Refusal("photo_rows_hidden");
  const crispness = medianBy(showing, (row) => row.crispness);
  if (crispness < LEAST_CRISPNESS) throw new Refusal("photo_blurred");
}

/** Firm marks read well through grain, but a sheet of light ones needs a better photo. */
function refuseIfLostInGrain(rows) {
  const isLightlyMarked = ({ answer, reason, marks }) =>
    (answer !== "" || reason === "faint") && marks.every((mark) => mark.fill < DARKEST_TICK);
  const atRisk = rows.filter((row) => row.isGrainy && isLightlyMarked(row));
  if (atRisk.length > Math.max(2, rows.length / 3)) throw new Refusal("photo_blurred");
}

/** The row's bubbles, each in the middle of an equal share of the width, as a data URI. */
async function cropRow({ photo, corners, layout }, bubbles) {
  const { frame, pitch } = layout;
  const box = boxAround([centreOf(bubbles)], { x: (bubbles.length * pitch.x) / 2, y: pitch.x / 2 });
  const { pixels, ...size } = straighten(
    photo,
    perspectiveOf(frame, corners),
    box,
    CROP_PIXELS_PER_MM,
  );
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 1 } })
    .toColourspace("b-w")
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

/**
 * The reader's second stage, on `{ photo, corners, layout }`. It gives an answer for each of the
 * layout's rows, and `doubts` for those that a teacher should look at.
 */
export default async function readAnswers(sheet) {
  const { layout } = sheet;
  const answers = layout.rows.map(() => "");
  if (layout.rows.every((row) => row.bubbles.length === 0)) return { answers, doubts: [] };

  const grid = flattenGrid(sheet);
  const aligned = alignRows(grid, layout.frame);
  refuseUnlessRingsShow(aligned);

  const rows = judgeMarks(measureMarks(grid, aligned));
  refuseIfLostInGrain(rows);
  for (const { no, answer } of rows) answers[no - 1] = answer;

  const doubts = rows
    .filter((row) => row.reason)
    .map(async ({ no, reason, seen }) => {
      const { bubbles } = aligned.find((row) => row.no === no);
      const crop = await cropRow(sheet, bubbles.map(grid.toPage));
      return { no, reason, seen, crop };
    });
  return { answers, doubts: await Promise.all(doubts) };
}
