import { barePaper, darknessAgainst } from "./filters.js";
import { boxAround } from "./geometry.js";
import { perspectiveOf, straighten } from "./perspective.js";

/** A bubble's radius in the flat grid, whose pixels are the unit of all that reads it. */
export const RADIUS = 6;

// Room for the grid to have shifted, with paper beyond it to judge darkness against.
const MARGIN_IN_RADII = 5.5;

/**
 * The part of the photo that holds the bubbles, straightened and evenly lit, with the layout's
 * rows of bubbles where they would be on a page that lay quite flat.
 *
 * Each pixel has its `brightness` in the photo (0 to 255), the brightness that bare `paper` would
 * have there, and its `darkness` against that paper (0 to BLACK).
 */
export function flattenGrid({ photo, corners, layout }) {
  const rows = layout.rows.filter((row) => row.bubbles.length > 0);
  const margin = MARGIN_IN_RADII * layout.bubbleRadius;
  const box = boxAround(
    rows.flatMap((row) => row.bubbles),
    { x: margin, y: margin },
  );
  const scale = RADIUS / layout.bubbleRadius;
  const image = straighten(photo, perspectiveOf(layout.frame, corners), box, scale);
  const paper = barePaper(image);

  const fromPage = ({ x, y }) => ({ x: (x - box.left) * scale, y: (y - box.top) * scale });
  const indexOf = ({ x, y }) => (Math.round(y) * image.width + Math.round(x)) | 0;

  return {
    brightness: image.pixels,
    paper,
    darkness: darknessAgainst(paper, image.pixels),
    width: image.width,
    pitch: { x: layout.pitch.x * scale, y: layout.pitch.y * scale },
    rows: rows.map(({ no, block, bubbles }) => ({
      no,
      block,
      choices: bubbles.map((bubble) => bubble.choice),
      bubbles: bubbles.map(fromPage),
    })),
    fromPage,
    toPage: ({ x, y }) => ({ x: box.left + x / scale, y: box.top + y / scale }),
    indexOf,
    /** What to add to a pixel's index to reach each of these points about it. */
    offsetsOf: (points) => points.map(indexOf),
  };
}
