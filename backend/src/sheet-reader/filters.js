// These treat an image as one long line of whole numbers, which keeps their loops quick. Its left
// and right edges bleed into each other, so callers leave a margin round what they need.

/** The darkness of black. That of bare paper is 0. */
export const BLACK = 1024;

/** Averages each value with the eight round it. */
export function soften(values, width) {
  const result = new Int16Array(values.length);
  const end = values.length - width;
  let left = 0;
  let middle = 0;
  for (let at = width; at < end; at += 1) {
    const right = values[at - width] + values[at] + values[at + width];
    result[at - 1] = ((left + middle + right) / 9) | 0;
    left = middle;
    middle = right;
  }
  return result;
}

/** The image at a third of its size, each value the sum of three by three pixels. */
function sumsOfNine({ pixels, width }, smallWidth, smallHeight) {
  const sums = new Int16Array(smallWidth * smallHeight);
  for (let y = 0; y < 3 * smallHeight; y += 1) {
    const line = ((y / 3) | 0) * smallWidth;
    for (let x = 0; x < smallWidth; x += 1) {
      const at = y * width + 3 * x;
      sums[line + x] += pixels[at] + pixels[at + 1] + pixels[at + 2];
    }
  }
  return sums;
}

// Math.max branches, and on a noisy photo the processor guesses that branch wrong half the time.
const larger = (a, b) => a - ((a - b) & ((a - b) >> 31));

/** Raises each value to the largest in the square of nine by nine round it. */
function spreadLargest(values, width) {
  // Steps of 1 and then 3 reach four values to each side: first across, and then down.
  for (const stride of [1, 3, width, 3 * width]) {
    const before = values.slice();
    const end = values.length - stride;
    for (let at = stride; at < end; at += 1) {
      values[at] = larger(larger(before[at - stride], before[at]), before[at + stride]);
    }
  }
}

function negate(values) {
  for (let at = 0; at < values.length; at += 1) values[at] = 0 - values[at];
}

/**
 * Wipes out whatever is dark and under nine values across. Light is spread and then drawn back
 * (a morphological closing), which leaves the edge of a shadow where it was.
 */
function wipeInk(values, width) {
  spreadLargest(values, width);
  negate(values);
  spreadLargest(values, width);
  negate(values);
}

/** Undoes sumsOfNine, blending each pixel from the four sums nearest to it. */
function enlarge(sums, smallWidth, { width, height }) {
  const pixels = new Uint8Array(width * height);
  const lastLine = (3 * sums.length) / smallWidth - 2;
  for (let y = 1; y < lastLine; y += 1) {
    const above = (((y - 1) / 3) | 0) * smallWidth;
    const down = (y - 1) % 3;
    let left = sums[above] * (3 - down) + sums[above + smallWidth] * down;
    for (let x = 1; x < smallWidth; x += 1) {
      const right = sums[above + x] * (3 - down) + sums[above + x + smallWidth] * down;
      const at = y * width + 3 * x;
      pixels[at - 2] = ((3 * left) / 81) | 0;
      pixels[at - 1] = ((2 * left + right) / 81) | 0;
      pixels[at] = ((left + 2 * right) / 81) | 0;
      left = right;
    }
  }
  return pixels;
}

/** How bright each pixel would be with nothing on the paper that is under 27 pixels across. */
export function barePaper(image) {
  const smallWidth = (image.width / 3) | 0;
  const sums = sumsOfNine(image, smallWidth, (image.height / 3) | 0);
  wipeInk(sums, smallWidth);
  return enlarge(sums, smallWidth, image);
}

// Saves a division for each pixel. The last eight bits are a fraction.
const BLACK_OVER = Int32Array.from({ length: 256 }, (_value, level) => (BLACK << 8) / (level + 1));

export function darknessAgainst(paper, pixels) {
  const darkness = new Int16Array(pixels.length);
  for (let at = 0; at < pixels.length; at += 1) {
    darkness[at] = ((paper[at] - pixels[at]) * BLACK_OVER[paper[at]]) >> 8;
  }
  return darkness;
}
