import { toPhoto } from "@chalkbell/backend/sheet-reader/perspective.js";
import sharp from "sharp";
import { curlPage, posePage } from "./pose.js";
import { drawDesk, drawLight } from "./scene.js";

// A prime, so that the grain does not repeat down the photo's columns.
const GRAIN_LENGTH = 10_007;

function colourAt({ rgb, width }, x, y, channel) {
  const [right, down] = [x - (x | 0), y - (y | 0)];
  const at = 3 * ((y | 0) * width + (x | 0)) + channel;
  const below = at + 3 * width;
  return (
    (rgb[at] * (1 - right) + rgb[at + 3] * right) * (1 - down) +
    (rgb[below] * (1 - right) + rgb[below + 3] * right) * down
  );
}

function expose({ page, desk, light }, conditions, chance) {
  const { width, height, printScale, exposure, warmth } = conditions;
  const pose = posePage(conditions, chance);
  const { push, heightAt } = curlPage(conditions.curl, chance);
  const tint = [1, 1 - 0.15 * warmth, 1 - 0.4 * warmth].map((share) => (share * exposure) / 255);
  const [halfWidth, halfHeight] = [page.width / 2 - 1, page.height / 2 - 1];
  const pixels = new Uint8Array(3 * width * height);

  for (let at = 0; at < width * height; at += 1) {
    const flat = toPhoto(pose, { x: at % width, y: (at / width) | 0 });
    const lift = heightAt(flat.x, flat.y);
    const x = (flat.x + push.x * lift) * page.pixelsPerMm;
    const y = (flat.y + push.y * lift) * page.pixelsPerMm;
    const reach = Math.max(Math.abs(x) / halfWidth, Math.abs(y) / halfHeight);

    for (let channel = 0; channel < 3; channel += 1) {
      let colour = reach < 1 ? 255 : desk[4 * at + channel];
      if (reach < printScale) {
        colour = colourAt(page, halfWidth + x / printScale, halfHeight + y / printScale, channel);
      }
      pixels[3 * at + channel] = colour * light[at] * tint[channel];
    }
  }
  return pixels;
}

function withGrain(pixels, deviation, { between }) {
  const sample = () => deviation * (between(-1, 1) + between(-1, 1) + between(-1, 1));
  const grain = Int8Array.from({ length: GRAIN_LENGTH }, () => Math.round(sample()));
  const result = new Uint8ClampedArray(pixels.length);
  for (let at = 0; at < pixels.length; at += 1) result[at] = pixels[at] + grain[at % GRAIN_LENGTH];
  return result;
}

/** A JPEG of the page on a desk. See conditions.js for what can go wrong with it. */
export async function photograph(page, conditions, chance) {
  const { width, height, shadow, blur, grain, quality } = conditions;
  const raw = { width, height, channels: 3 };
  const desk = await drawDesk({ width, height }, chance);
  const light = await drawLight({ width, height }, shadow, chance);

  const exposed = expose({ page, desk, light }, conditions, chance);
  const blurred = await sharp(exposed, { raw })
    .blur({ sigma: blur, minAmplitude: 0.05 })
    .raw()
    .toBuffer();
  return sharp(withGrain(blurred, grain, chance), { raw })
    .jpeg({ quality })
    .toBuffer();
}
