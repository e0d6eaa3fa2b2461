import { distanceBetween, pixelsWithin } from "./geometry.js";

// Under half the distance between rows, so that the search cannot settle on the next one.
// Every other pixel is enough, since bending takes up the rest.
const BLOCK_SHIFTS = pixelsWithin(7.7).filter(({ x, y }) => (x + y) % 2 === 0);
// How many pixels away a bubble then looks for its own ring.
const REACH = 2;

// Keeps a block of one or two rows from being stretched on little evidence.
const STIFFNESS = 20;

const moved = (point, shift) => ({ x: point.x + shift.x, y: point.y + shift.y });

/** Moves the block, unbent, to where the most of its bubbles lie in hollow rings. */
function slide(grid, rings, bubbles) {
  const centres = grid.offsetsOf(bubbles);
  let best = { shift: { x: 0, y: 0 }, total: 0 };
  for (const shift of BLOCK_SHIFTS) {
    const offset = grid.indexOf(shift);
    let total = 0;
    for (let index = 0; index < centres.length; index += 1) {
      total += rings.hollowness(centres[index] + offset);
    }
    if (total > best.total) best = { shift, total };
  }
  return bubbles.map((bubble) => moved(bubble, best.shift));
}

/** Which way the bubble's own ring lies from it. A ring that is not seen has next to no weight. */
function pullOn(grid, rings, bubble) {
  const centre = grid.indexOf(bubble);
  let x = 0;
  let y = 0;
  let total = 1;
  for (let down = -REACH; down <= REACH; down += 1) {
    for (let across = -REACH; across <= REACH; across += 1) {
      const hollowness = rings.hollowness(centre + down * grid.width + across);
      const weight = hollowness * hollowness;
      x += weight * across;
      y += weight * down;
      total += weight;
    }
  }
  return {
    bubble,
    x: Math.round(bubble.x) + x / total - bubble.x,
    y: Math.round(bubble.y) + y / total - bubble.y,
    weight: Math.sqrt(total),
  };
}

function weightedMean(pulls) {
  const sum = { weight: 0, bubbleX: 0, bubbleY: 0, pullX: 0, pullY: 0 };
  for (const { weight, bubble, x, y } of pulls) {
    sum.weight += weight;
    sum.bubbleX += weight * bubble.x;
    sum.bubbleY += weight * bubble.y;
    sum.pullX += weight * x;
    sum.pullY += weight * y;
  }
  return {
    middle: { x: sum.bubbleX / sum.weight, y: sum.bubbleY / sum.weight },
    shift: { x: sum.pullX / sum.weight, y: sum.pullY / sum.weight },
  };
}

/** How the pull grows with each bubble's distance from the middle, by least squares. */
function slopeOf(pulls, distances) {
  let x = 0;
  let y = 0;
  let spread = 0;
  for (let index = 0; index < pulls.length; index += 1) {
    const pull = pulls[index];
    x += pull.weight * distances[index] * pull.x;
    y += pull.weight * distances[index] * pull.y;
    spread += pull.weight * (distances[index] * distances[index] + STIFFNESS);
  }
  return { x: x / spread, y: y / spread };
}

/** Shifts, stretches and shears the block as one, so that marked bubbles follow the empty ones. */
function bend(grid, rings, bubbles) {
  const pulls = bubbles.map((bubble) => pullOn(grid, rings, bubble));
  const { middle, shift } = weightedMean(pulls);
  const across = bubbles.map((bubble) => bubble.x - middle.x);
  const down = bubbles.map((bubble) => bubble.y - middle.y);
  const perAcross = slopeOf(pulls, across);
  const perDown = slopeOf(pulls, down);

  return bubbles.map(({ x, y }, index) => ({
    x: x + shift.x + perAcross.x * across[index] + perDown.x * down[index],
    y: y + shift.y + perAcross.y * across[index] + perDown.y * down[index],
  }));
}

/** Moves a block's bubbles on to their printed rings, which lie about `expected` away. */
export function fitBlock(grid, rings, bubbles, expected) {
  const slid = slide(
    grid,
    rings,
    bubbles.map((bubble) => moved(bubble, expected)),
  );
  const bent = bend(grid, rings, slid);
  // A bubble that moved far may have had part of its ring out of reach.
  const movedFar = bent.some((bubble, index) => distanceBetween(bubble, slid[index]) > REACH / 2);
  return movedFar ? bend(grid, rings, bent) : bent;
}
