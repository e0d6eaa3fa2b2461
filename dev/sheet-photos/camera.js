import { toPhoto } from "@chalkbell/backend/sheet-reader/perspective.js";
import sharp from "sharp";
import { curlPage, posePage } from "./pose.js";
import { drawDesk, drawLight } from "./scene.js";

// A prime, so that the grain does not repeat down the photo's columns.
const GRAIN_LENGTH = 10_007;

// The page bends so little over this many pixels that it can be taken as straight.
const RUN = 16;

/** From a pixel of the photo to one of the printed page. */
function viewOf(page, conditions, chance) {
  const pose = posePage(conditions, chance);
  const curled = curlPage(conditions.curl, chance);
  const zoom = page.pixelsPerMm / conditions.printScale;
  return (pixel) => {
    const { x, y } = curled(toPhoto(pose, pixel));
    return { x: page.width / 2 + x * zoom, y: page.height / 2 + y * zoom };
  };
}

/** Paints the pixels of `scene` from index `at` with the page between two of its points. */
function paintRun(scene, { at, length, from, to }, { rgb, width, height }, border) {
  for (let step = 0; step < length; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / length;
    const y = from.y + ((to.y - from.y) * step) / length;
    if (x < -border || y < -border || x > width + border || y > height + border) continue;

    const isPrinted = x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
    const right = x - (x | 0);
    const down = y - (y | 0);
    for (let channel = 0; channel < 3; channel += 1) {
      const above = 3 * ((y | 0) * width + (x | 0)) + channel;
      const below = above + 3 * width;
      scene[3 * (at + step) + channel] = isPrinted
        ? (rgb[above] * (1 - right) + rgb[above + 3] * right) * (1 - down) +
          (rgb[below] * (1 - right) + rgb[below + 3] * right) * down +
          0.5
        : 255;
    }
  }
}

function layPage(scene, page, conditions, chance) {
  const { width, height, printScale } = conditions;
  const view = viewOf(page, conditions, chance);
  const border = (page.width * (1 / printScale - 1)) / 2;
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += RUN) {
      const length = Math.min(RUN, width - x);
      const run = {
        at: y * width + x,
        length,
        from: view({ x, y }),
        to: view({ x: x + length, y }),
      };
      paintRun(scene, run, page, border);
    }
  }
}

function expose(scene, light, { exposure, warmth, grain }, { between }) {
  const tint = Float32Array.of(1, 1 - 0.15 * warmth, 1 - 0.4 * warmth).map(
    (share) => (share * exposure) / 255,
  );
  const noise = Float32Array.from(
    { length: GRAIN_LENGTH },
    () => grain * (between(-1, 1) + between(-1, 1) + between(-1, 1)),
  );
  const exposed = new Uint8ClampedArray(scene.length);
  for (let pixel = 0; pixel < light.length; pixel += 1) {
    for (let channel = 0; channel < 3; channel += 1) {
      const at = 3 * pixel + channel;
      exposed[at] = scene[at] * light[pixel] * tint[channel] + noise[pixel % GRAIN_LENGTH];
    }
  }
  return exposed;
}

/** A JPEG of the page on a desk. See conditions.js for what can go wrong with it. */
export async function photograph(page, conditions, chance) {
  const { width, height, shadow, blur, quality } = conditions;
  const raw = { width, height, channels: 3 };
  const scene = await drawDesk({ width, height }, chance);
  layPage(scene, page, conditions, chance);

  const blurred = await sharp(scene, { raw })
    .blur({ sigma: blur, minAmplitude: 0.05 })
    .raw()
    .toBuffer();
  const light = await drawLight({ width, height }, shadow, chance);
  return sharp(expose(blurred, light, conditions, chance), { raw })
    .jpeg({ quality })
    .toBuffer();
}
