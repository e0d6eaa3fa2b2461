import { sumBy } from "es-toolkit";

const takenAround = (desk) => sumBy(desk.neighbours, ({ student }) => (student ? 1 : 0));

/** The `count` desks with the fewest people around them. Ties are shared out evenly by block. */
function quietest(desksByBlock, count, random) {
  const ranked = desksByBlock.flatMap((desks) =>
    random.shuffled(desks).map((desk, index) => ({
      desk,
      rank: takenAround(desk) + (index + 0.5) / desks.length,
    })),
  );
  return ranked
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({ desk }) => desk);
}

/** Seats an opening's queue at its empty desks. */
export function deal({ blocks, queue, firstCount }, random) {
  const firstColour = blocks.map(([first]) => first);
  const secondColour = blocks.map(([, second]) => second);
  const waiting = queue.values();

  // Block by block, so that a group which runs on to the second colour has few desks to avoid.
  const chosen = new Set(quietest(firstColour, firstCount, random));
  for (const desk of firstColour.flat()) {
    if (chosen.has(desk)) desk.student = waiting.next().value;
  }
  // Quietest first, so that such a group gets the corners and edges.
  for (const desk of quietest(secondColour, queue.length - firstCount, random)) {
    desk.student = waiting.next().value;
  }
}
