export const overlap = (one, other) =>
  one.x < other.x + other.width &&
  other.x < one.x + one.width &&
  one.y < other.y + other.height &&
  other.y < one.y + one.height;

/** Of monitors that mirror each other, only the smallest is drawn on: all of them show that part. */
export function withoutMirrors(monitors) {
  const kept = [];
  const area = ({ width, height }) => width * height;
  for (const monitor of monitors.toSorted((one, other) => area(one) - area(other))) {
    if (!kept.some((other) => overlap(monitor, other))) kept.push(monitor);
  }
  return kept;
}

/** Where each monitor is on the desktop now, as `{ x, y, width, height }`. */
export async function monitorsOf({ ask, extension }) {
  return withoutMirrors(await ask(await extension("xinerama"), "QueryScreens"));
}
