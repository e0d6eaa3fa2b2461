import { range } from "es-toolkit";
import { expect, test } from "vitest";
import {
  linesInView,
  measureRoom,
  offsetToCentre,
  seatAtPoint,
} from "../../src/services/room-layout.js";

const SPACE = { width: 310, height: 300 };
const hall = measureRoom({ rows: 30, cols: 30 }, SPACE, 62);

test("no seat is narrower than a thumb, however many columns there are", () => {
  const widths = range(1, 31).map((cols) => measureRoom({ rows: 5, cols }, SPACE, 44).x.size);

  expect(Math.min(...widths)).toBe(44);
});

test("a classroom of six columns fits a small phone whole", () => {
  expect(measureRoom({ rows: 5, cols: 6 }, SPACE, 62).x.length).toBeLessThanOrEqual(SPACE.width);
});

test("a hall draws only the rows near those in view", () => {
  expect(linesInView(hall.y, 10)).toEqual(range(9, 19));
});

test("every row is drawn once it has been scrolled to", () => {
  const drawnAround = (row) =>
    linesInView(hall.y, Math.floor(offsetToCentre(hall.y, row) / hall.y.step));

  expect(range(1, 31).filter((row) => !drawnAround(row).includes(row))).toEqual([]);
});

test("a drop in a scrolled hall finds the seat under the finger", () => {
  expect(seatAtPoint(hall, { x: 0, y: 660 }, { x: 70, y: 670 })).toEqual({ row: 11, col: 2 });
});

test("a drop outside the card never lands on a seat that is scrolled out of view", () => {
  expect(seatAtPoint(hall, { x: 0, y: 660 }, { x: 70, y: 650 })).toBeNull();
});
