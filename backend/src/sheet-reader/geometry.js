import { meanBy, range } from "es-toolkit";

export const distanceBetween = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const centreOf = (points) => ({
  x: meanBy(points, (point) => point.x),
  y: meanBy(points, (point) => point.y),
});

/** Evenly spaced points on a circle about the origin. */
export const pointsAround = (count, radius = 1) =>
  range(count).map((step) => ({
    x: radius * Math.cos((2 * Math.PI * step) / count),
    y: radius * Math.sin((2 * Math.PI * step) / count),
  }));

/** The whole-numbered points inside a circle about the origin. */
export function pixelsWithin(radius) {
  const steps = range(-Math.floor(radius), Math.floor(radius) + 1);
  return steps
    .flatMap((y) => steps.map((x) => ({ x, y })))
    .filter(({ x, y }) => Math.hypot(x, y) < radius);
}

/** The smallest rectangle that holds the points, grown on each side by `margin.x` or `margin.y`. */
export function boxAround(points, margin) {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs) - margin.x;
  const top = Math.min(...ys) - margin.y;
  return {
    left,
    top,
    width: Math.max(...xs) + margin.x - left,
    height: Math.max(...ys) + margin.y - top,
  };
}
