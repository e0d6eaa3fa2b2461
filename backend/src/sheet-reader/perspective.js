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

/** A rectangle of the page as if seen from straight above, at `scale` pixels a unit. */
export function straighten(photo, { a, b, c, d, e, f, g, h, i }, box, scale) {
  const width = Math.round(box.width * scale);
  const height = Math.round(box.height * scale);
  const pixels = new Uint8Array(width * height);
  const { left, top } = box;
  const step = 1 / scale;

  for (let line = 0; line < height; line += 1) {
    const y = top + line * step;
    for (let column = 0; column < width; column += 1) {
      const x = left + column * step;
      const nearness = 1 / (g * x + h * y + i);
      const photoX = (a * x + b * y + c) * nearness;
      const photoY = (d * x + e * y + f) * nearness;
      pixels[line * width + column] = brightnessAt(photo, photoX, photoY) + 0.5;
    }
  }
  return { pixels, width, height };
}
