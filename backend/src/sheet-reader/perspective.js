/**
 * The perspective that takes the rectangle `frame` on the page to `corners` in the photo, which run
 * clockwise from its top left. A point goes to (ax + by + c, dx + ey + f) / (gx + hy + i).
 */
export function perspectiveOf(frame, [p0, p1, p2, p3]) {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const across = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const down = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;

  function inPageUnits(perWidth, perHeight, atTopLeft) {
    const perX = perWidth / frame.width;
    const perY = perHeight / frame.height;
    return [perX, perY, atTopLeft - perX * frame.left - perY * frame.top];
  }
  const [a, b, c] = inPageUnits(p1.x * (1 + across) - p0.x, p3.x * (1 + down) - p0.x, p0.x);
  const [d, e, f] = inPageUnits(p1.y * (1 + across) - p0.y, p3.y * (1 + down) - p0.y, p0.y);
  const [g, h, i] = inPageUnits(across, down, 1);
  return { a, b, c, d, e, f, g, h, i };
}

export function toPhoto({ a, b, c, d, e, f, g, h, i }, { x, y }) {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** How many pixels a unit of the page spans near this point of it. */
export function scaleAt({ a, b, c, d, e, f, g, h, i }, { x, y }) {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return Math.sqrt(determinant / (g * x + h * y + i) ** 3);
}

/** Blends the four nearest pixels. All is black beyond the photo's edge. */
export function brightnessAt({ pixels, width, height }, x, y) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return 0;
  const column = x | 0;
  const line = y | 0;
  const at = line * width + column;
  const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * (x - column);
  const lower = pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * (x - column);
  return upper + (lower - upper) * (y - line);
}

// Perspective is as good as even over this many pixels.
const RUN = 16;
// Positions are whole numbers of 65,536ths of a pixel, so `>> 16` gives the pixel, and
// `>> 8 & 255` how far into it, in 256ths.
const UNIT = 1 << 16;

/** As brightnessAt for each pixel of a run, but in fixed point, which is several times faster. */
function copyRun({ pixels, width, height }, path, run, target, start, end) {
  let x = path.xs[run];
  let y = path.ys[run];
  const stepX = ((path.xs[run + 1] - x) / RUN) | 0;
  const stepY = ((path.ys[run + 1] - y) / RUN) | 0;

  for (let index = start; index < end; index += 1, x += stepX, y += stepY) {
    if (x < 0 || y < 0 || x >> 16 >= width - 1 || y >> 16 >= height - 1) continue;
    const at = (y >> 16) * width + (x >> 16);
    const right = (x >> 8) & 255;
    const down = (y >> 8) & 255;
    const upper = pixels[at] * (256 - right) + pixels[at + 1] * right;
    const lower = pixels[at + width] * (256 - right) + pixels[at + width + 1] * right;
    target[index] = (upper * (256 - down) + lower * down) >> 16;
  }
}

/** A rectangle of the page as if seen from straight above, at `scale` pixels a unit. */
export function straighten(photo, perspective, box, scale) {
  const width = Math.round(box.width * scale) | 0;
  const height = Math.round(box.height * scale) | 0;
  const pixels = new Uint8Array(width * height);
  const runs = Math.ceil(width / RUN);
  const path = { xs: new Int32Array(runs + 1), ys: new Int32Array(runs + 1) };

  function copyLine(line) {
    const y = box.top + line / scale;
    for (let run = 0; run <= runs; run += 1) {
      const point = toPhoto(perspective, { x: box.left + (run * RUN) / scale, y });
      path.xs[run] = point.x * UNIT;
      path.ys[run] = point.y * UNIT;
    }
    for (let run = 0; run < runs; run += 1) {
      const start = line * width + run * RUN;
      copyRun(photo, path, run, pixels, start, Math.min(start + RUN, (line + 1) * width));
    }
  }
  for (let line = 0; line < height; line += 1) copyLine(line);
  return { pixels, width, height };
}
