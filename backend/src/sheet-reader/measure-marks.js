import { groupBy, mapValues, once } from "es-toolkit";
import { BubbleLens } from "./bubble-lens.js";
import { CoverGauge } from "./covers.js";
import { emptyBubbleAmong, unevennessOf } from "./empty-bubble.js";
import { isBlurred, isGrainy, LIKELY_MARK, mannerOfMarking, strengthOf } from "./strength.js";

const FEWEST_TO_COMPARE = 20;

/** Light, focus and grain vary over a photo, so each block that can sets its own standard. */
function emptyBubbleByBlock(rows) {
  const looksIn = (some) => some.filter((row) => !row.isHidden).flatMap((row) => row.looks);
  const ofWholeSheet = once(() => emptyBubbleAmong(looksIn(rows)));
  const blocks = groupBy(rows, (row) => row.block);
  return mapValues(blocks, (block) => {
    const looks = looksIn(block);
    return looks.length < FEWEST_TO_COMPARE ? ofWholeSheet() : emptyBubbleAmong(looks);
  });
}

/** What each of the row's bubbles holds that an empty one does not. */
function compareRow({ no, choices, bubbles, looks, crispness, isHidden }, empty) {
  const marks = looks.map((look, place) => ({
    choice: choices[place],
    bubble: bubbles[place],
    fill: (look.level - empty.level) / (1 - empty.level),
    unevenness: unevennessOf(look, empty.pixels),
    rim: look.rim - empty.rim,
  }));
  return { no, marks, crispness, grain: empty.grain, isHidden };
}

/**
 * Gives each row as `{ no, marks, isHidden, isBlurred, isGrainy, isOnShadowEdge }`, with a mark of
 * `{ choice, strength, fill, rim }` for each of its bubbles, marked or not.
 */
export function measureMarks(grid, alignedRows) {
  const lens = new BubbleLens(grid);
  const covers = new CoverGauge(grid);
  const seenRows = alignedRows.map((row) => ({
    ...row,
    looks: row.bubbles.map((bubble) => lens.look(bubble)),
  }));
  const empties = emptyBubbleByBlock(seenRows);
  const rows = seenRows.map((row) => compareRow(row, empties[row.block]));
  const manner = mannerOfMarking(rows);

  return rows.map((row) => {
    const marks = row.marks.map((mark) => ({
      choice: mark.choice,
      strength: strengthOf(mark, row, manner),
      fill: mark.fill,
      rim: mark.rim,
    }));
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
