import { groupBy, mapValues, once } from "es-toolkit";
import { blotSpan } from "./blots.js";
import { BubbleLens } from "./bubble-lens.js";
import { CoverGauge } from "./covers.js";
import { emptyBubbleAmong, unevennessOf } from "./empty-bubble.js";
import {
  isBare,
  isBlurred,
  isEvenlyFilled,
  isGrainy,
  LIKELY_MARK,
  mannerOfMarking,
  strengthOf,
} from "./strength.js";
import { strokeClarity } from "./strokes.js";

const FEWEST_TO_COMPARE = 20;

/** Light, focus and grain vary over a photo, so each block that can sets its own standard. */
function emptyBubbleByBlock(rows, lens) {
  const looksIn = (some) => some.filter((row) => !row.isHidden).flatMap((row) => row.looks);
  const ofWholeSheet = once(() => emptyBubbleAmong(looksIn(rows), lens));
  const blocks = groupBy(rows, (row) => row.block);
  return mapValues(blocks, (block) => {
    const looks = looksIn(block);
    return looks.length < FEWEST_TO_COMPARE ? ofWholeSheet() : emptyBubbleAmong(looks, lens);
  });
}

/** What each of the row's bubbles holds that an empty one does not. */
function compareRow({ no, choices, looks, crispness, isHidden }, empty) {
  const marks = looks.map((look, place) => ({
    choice: choices[place],
    bubble: look.bubble,
    fill: (look.level - empty.level) / (1 - empty.level),
    unevenness: unevennessOf(look, empty.pixels),
    rim: look.rim - empty.rim,
  }));
  return { no, marks, crispness, emptyPicture: empty.picture, grain: empty.grain, isHidden };
}

/** Shape is slow to measure. Only a dark bubble needs its `span`, and only a light one its `stroke`. */
function measureMark(mark, row, { manner, lens }) {
  const { choice, fill, rim } = mark;
  const strength = strengthOf(mark, row, manner);
  const measured = { choice, strength, fill, rim, span: 0, stroke: 0 };
  const ink = () => lens.inkIn(mark.bubble, row.emptyPicture);

  if (strength >= LIKELY_MARK) measured.span = isEvenlyFilled(mark) ? 1 : blotSpan(ink());
  else if (!isBare(mark, row)) measured.stroke = strokeClarity(ink(), fill, row.grain);
  return measured;
}

/**
 * Gives each row as `{ no, marks, isHidden, isBlurred, isGrainy, isOnShadowEdge }`, with a mark of
 * `{ choice, strength, fill, rim, span, stroke }` for each of its bubbles, marked or not.
 */
export function measureMarks(grid, alignedRows) {
  const lens = new BubbleLens(grid);
  const covers = new CoverGauge(grid);
  const seenRows = alignedRows.map((row) => ({
    ...row,
    looks: row.bubbles.map((bubble) => lens.look(bubble)),
  }));
  const empties = emptyBubbleByBlock(seenRows, lens);
  const rows = seenRows.map((row) => compareRow(row, empties[row.block]));
  const manner = mannerOfMarking(rows);

  return rows.map((row) => {
    const marks = row.marks.map((mark) => measureMark(mark, row, { manner, lens }));
    const darkened = row.marks.filter((_mark, place) => marks[place].strength >= LIKELY_MARK);
    return {
      no: row.no,
      marks,
      isHidden: row.isHidden || darkened.some(({ bubble }) => covers.mayBeCovered(bubble)),
      isBlurred: isBlurred(row),
      isGrainy: isGrainy(row),
      isOnShadowEdge: row.marks.some(({ bubble }) => covers.isOnShadowEdge(bubble)),
    };
  });
}
