import { range, sumBy } from "es-toolkit";

const squareOf = (reach) =>
  range(-reach, reach + 1).flatMap((y) => range(-reach, reach + 1).map((x) => ({ x, y })));

// Under half the distance between rows, so that the search cannot settle on the next one.
const BLOCK_SHIFTS = squareOf(7);
const BUBBLE_SHIFTS = squareOf(2);

// Keeps a block of one or two rows from being stretched on little evidence.
const STIFFNESS = 20;

const moved = (point, shift) => ({ x: point.x + shift.x, y: point.y + shift.y });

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

/** Which way the bubble's own ring lies from it. A ring that is not seen has no weight. */
function pullOn(grid, rings, bubble) {
  const centre = grid.indexOf(bubble);
  let [x, y, total] = [0, 0, Number.EPSILON];
  for (const shift of BUBBLE_SHIFTS) {
    const hollowness = rings.hollowness(centre + shift.y * grid.width + shift.x);
    const weight = hollowness * hollowness;
    x += weight * shift.x;
    y += weight * shift.y;
    total += weight;
  }
  return {
    bubble,
    x: Math.round(bubble.x) + x / total - bubble.x,
    y: Math.round(bubble.y) + y / total - bubble.y,
    weight: Math.sqrt(total),
  };
}

/** Shifts, stretches and shears the block as one, so that marked bubbles follow the empty ones. */
function bend(grid, rings, bubbles) {
  const pulls = bubbles.map((bubble) => pullOn(grid, rings, bubble));
  const totalWeight = sumBy(pulls, (pull) => pull.weight);
  const average = (valueOf) => sumBy(pulls, (pull) => pull.weight * valueOf(pull)) / totalWeight;
  const middle = { x: average((pull) => pull.bubble.x), y: average((pull) => pull.bubble.y) };
  const across = (bubble) => bubble.x - middle.x;
  const down = (bubble) => bubble.y - middle.y;

  function planeThrough(valueOf) {
    const level = average(valueOf);
    const slope = (along) =>
      average((pull) => along(pull.bubble) * valueOf(pull)) /
      (average((pull) => along(pull.bubble) ** 2) + STIFFNESS);
    const [perX, perY] = [slope(across), slope(down)];
    return (bubble) => level + perX * across(bubble) + perY * down(bubble);
  }
  const shiftX = planeThrough((pull) => pull.x);
  const shiftY = planeThrough((pull) => pull.y);
  return bubbles.map((bubble) => moved(bubble, { x: shiftX(bubble), y: shiftY(bubble) }));
}

/** Moves a block's bubbles on to their printed rings, which lie about `expected` away. */
export function fitBlock(grid, rings, bubbles, expected) {
  const slid = slide(
    grid,
    rings,
    bubbles.map((bubble) => moved(bubble, expected)),
  );
  // The first bend brings the rings at the block's edges within reach of the second.
  return bend(grid, rings, bend(grid, rings, slid));
}
