// These treat an image as one long line of pixels, which keeps their loops quick. Its left and
// right edges bleed into each other, so callers leave a margin round what they need.

/** Averages each value with its eight neighbours `reach` pixels away. */
export function soften(values, width, reach = 1) {
  function averageAlong(source, stride) {
    const result = source.slice();
    for (let at = stride; at < source.length - stride; at += 1) {
      result[at] = (source[at - stride] + source[at] + source[at + stride]) * (1 / 3);
    }
    return result;
  }
  return averageAlong(averageAlong(values, reach), reach * width);
}

function halve({ pixels, width, height }) {
  const half = { width: width >> 1, height: height >> 1 };
  const halved = new Uint8Array(half.width * half.height);
  for (let y = 0; y < half.height; y += 1) {
    for (let x = 0; x < half.width; x += 1) {
      const at = 2 * (y * width + x);
      const sum = pixels[at] + pixels[at + 1] + pixels[at + width] + pixels[at + width + 1];
      halved[y * half.width + x] = (sum + 2) >> 2;
    }
  }
  return { pixels: halved, ...half };
}

// Math.max branches, and on a noisy photo the processor guesses that branch wrong half the time.
const larger = (a, b) => a - ((a - b) & ((a - b) >> 31));

function spreadLight(pixels, stride) {
  const result = pixels.slice();
  for (let at = stride; at < pixels.length - stride; at += 1) {
    result[at] = larger(larger(pixels[at - stride], pixels[at]), pixels[at + stride]);
  }
  return result;
}

function negative(pixels) {
  const result = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length; at += 1) result[at] = 255 - pixels[at];
  return result;
}

/**
 * The image at half size, without whatever is dark and under 26 pixels across. Light is spread and
 * then drawn back (a morphological closing), which leaves the edge of a shadow where it was.
 */
function barePaper(image) {
  const { pixels, width, height } = halve(image);
  const strides = [1, 2, 3].flatMap((step) => [step, step * width]);
  const spread = (source) => strides.reduce(spreadLight, source);
  return { pixels: negative(spread(negative(spread(pixels)))), width, height };
}

/** Each pixel's darkness against the paper near it, from 0 for bare paper to 1 for black. */
export function darknessOf(image) {
  const { pixels, width, height } = image;
  const { pixels: paper, width: paperWidth } = barePaper(image);
  const darkness = new Float32Array(pixels.length);

  for (let y = 1; y < height - 2; y += 1) {
    const upper = ((y - 1) >> 1) * paperWidth;
    const lowerShare = y % 2 === 1 ? 1 : 3;
    for (let x = 1; x < width - 2; x += 1) {
      // Each pixel lies a quarter or three quarters of the way between two of the paper's.
      const at = upper + ((x - 1) >> 1);
      const rightShare = 3 - 2 * (x & 1);
      const left = paper[at] * (4 - lowerShare) + paper[at + paperWidth] * lowerShare;
      const right = paper[at + 1] * (4 - lowerShare) + paper[at + 1 + paperWidth] * lowerShare;
      const level = (left * (4 - rightShare) + right * rightShare) / 16;
      darkness[y * width + x] = (level - pixels[y * width + x]) / (level + 1);
    }
  }
  return darkness;
}
