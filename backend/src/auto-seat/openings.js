import { groupBy, partition, sumBy } from "es-toolkit";

/*
 * An opening is a way to deal the students onto the chessboard before any swaps:
 *   blocks      each block's two colours, with the one to fill first in front
 *   queue       the students, in the order that they are dealt
 *   firstCount  how many of them go on the first colour
 * Swaps cannot turn a whole room to its other colour, which is why several openings are tried.
 */

const largestFirst = (lists) => lists.toSorted((a, b) => b.length - a.length);

const groupsOf = (students, field) =>
  largestFirst(Object.values(groupBy(students, (student) => student[field])));

const colourSize = (blocks, colour) => sumBy(blocks, (block) => block[colour].length);

/** Puts the colour with the higher score first in each block. */
const ledBy = (blocks, score) =>
  blocks.map((block) => (score(block[0]) >= score(block[1]) ? block : block.toReversed()));

/** Turns blocks so that the first colour loses from `least` to `most` desks, or as near as it can. */
function shrinkFirstColour(blocks, { least, most, mayTurn }) {
  const waysToLose = new Map([[0, null]]);
  let best = 0;
  for (const block of blocks.filter(mayTurn)) {
    if (best >= least) break;
    for (const [lost, before] of [...waysToLose]) {
      const total = lost + block[0].length - block[1].length;
      if (total > most || waysToLose.has(total)) continue;
      waysToLose.set(total, { block, before });
      best = Math.max(best, total);
    }
  }

  const turned = new Set();
  for (let way = waysToLose.get(best); way; way = way.before) turned.add(way.block);
  return blocks.map((block) => (turned.has(block) ? block.toReversed() : block));
}

const fillingFirstColour = (blocks, queue) => ({
  blocks,
  queue,
  firstCount: Math.min(queue.length, colourSize(blocks, 0)),
});

/** How many more of the kept students beside these desks differ from `student` than match. */
function welcome(desks, student, field) {
  let balance = 0;
  for (const desk of desks) {
    for (const { student: kept } of desk.neighbours) {
      if (kept) balance += kept[field] === student[field] ? -1 : 1;
    }
  }
  return balance;
}

/** Gives each colour whole groups, as two classes of 25 need in two rooms of 13 and 12 a colour. */
function wholeGroupsOnEachColour(anyWayRound, queue, field) {
  const pull = (desks) => welcome(desks, queue[0], field);
  const roomiest = ledBy(anyWayRound, (desks) => desks.length);
  const preferred = ledBy(roomiest, pull);
  const available = colourSize(preferred, 0);
  const cutGroup = queue[available]?.[field];
  const wholeCount = queue.findIndex((student) => student[field] === cutGroup);
  if (wholeCount <= 0) return fillingFirstColour(preferred, queue);

  const blocks = shrinkFirstColour(preferred, {
    least: queue.length - wholeCount - colourSize(preferred, 1),
    most: available - wholeCount,
    mayTurn: ([first, second]) => pull(first) === pull(second),
  });
  return { blocks, queue, firstCount: Math.max(wholeCount, queue.length - colourSize(blocks, 1)) };
}

/** Makes the most room for the largest class, for when it is half the students or more. */
function largestClassOnLargerColour(blocks, queue) {
  const [[leader]] = groupsOf(queue, "classNo");
  const isClear = (desk) =>
    desk.neighbours.every(({ student }) => student?.classNo !== leader.classNo);
  return fillingFirstColour(
    ledBy(blocks, (desks) => desks.filter(isClear).length),
    partition(queue, (student) => student.paperNo === leader.paperNo).flat(),
  );
}

/** When one group far outnumbers the rest, the rest and the gaps part most pairs from mid-room. */
function largestGroupOnOuterColour(blocks, queue) {
  const isInner = (desk) => desk.neighbours.length === 4;
  const roomiest = ledBy(blocks, (desks) => desks.length);
  return fillingFirstColour(
    ledBy(roomiest, (desks) => -desks.filter(isInner).length),
    queue,
  );
}

/** The desks must be empty when each is asked for, so that any student beside one is a kept one. */
export function* openings(blocks, students) {
  const papers = groupsOf(students, "paperNo");
  const queue = papers.flatMap((paper) => groupsOf(paper, "classNo")).flat();
  yield wholeGroupsOnEachColour(blocks, queue, papers.length > 1 ? "paperNo" : "classNo");
  yield largestClassOnLargerColour(blocks, queue);
  yield largestGroupOnOuterColour(blocks, queue);
}
