// Where everything lies on an answer sheet, in millimetres from its top left, for both the printer
// and the reader. Printed sheets outlive releases, so never change a number here: add a version.

export const PAGE = { width: 210, height: 296 };

// The reader needs these three before it knows a sheet's version, so every version shares them.
/** The rectangle whose corners are the centres of the corner marks. */
export const FRAME = { left: 16, top: 16, width: 178, height: 265 };
export const CORNER_MARK = { holeRadius: 2.5, radius: 6 };
export const CODE_SQUARE = { left: 147, top: 10, size: 33.6, modules: 21 };

const LETTERS = ["A", "B", "C", "D", "E"];

/** Up to four columns, each of up to six blocks of five questions. */
function firstVersion(questionCount) {
  const rowsPerBlock = 5;
  const rowsPerColumn = Math.max(2, Math.ceil(questionCount / (4 * rowsPerBlock))) * rowsPerBlock;
  const pitch = { x: 7, y: 6.4 };
  // About half a row, so that a grid which has slipped by a row cannot line up.
  const blockGap = 3.3;

  function place(index) {
    const line = index % rowsPerColumn;
    return {
      block: Math.floor(index / rowsPerBlock),
      x: 26 + 45.5 * Math.floor(index / rowsPerColumn),
      y: 65 + pitch.y * line + blockGap * Math.floor(line / rowsPerBlock),
    };
  }
  return { bubbleRadius: 2.4, pitch, place };
}

const VERSIONS = { 1: firstVersion };
export const NEWEST_LAYOUT_VERSION = 1;

/** `kinds` has "choice" or "written" for each question. A written one has a row but no bubbles. */
export function sheetLayout({ layoutVersion, kinds }) {
  const { bubbleRadius, pitch, place } = VERSIONS[layoutVersion](kinds.length);
  const rows = kinds.map((kind, index) => {
    const { block, x, y } = place(index);
    const letters = kind === "choice" ? LETTERS : [];
    const bubbles = letters.map((choice, step) => ({ choice, x: x + step * pitch.x, y }));
    return { no: index + 1, block, x, y, bubbles };
  });
  return { frame: FRAME, bubbleRadius, pitch, rows };
}

/** Clockwise from the top left. */
export const cornersOf = ({ left, top, width, height }) => [
  { x: left, y: top },
  { x: left + width, y: top },
  { x: left + width, y: top + height },
  { x: left, y: top + height },
];
