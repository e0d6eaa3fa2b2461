import { range } from "es-toolkit";
import sharp from "sharp";

const DESKS = ["#17171a", "#6b4426", "#b98a55", "#8d9096", "#2f5d46", "#ffffff"];

function render({ width, height }, shrink, shapes) {
  const size = `width="${Math.ceil(width / shrink)}" height="${Math.ceil(height / shrink)}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">${shapes.join("")}</svg>`;
  return sharp(Buffer.from(svg));
}

/** RGBA pixels of a desk with a grain, on which lie rings that could pass for corner marks. */
export function drawDesk(size, { between, pick }) {
  const grain = () =>
    `<rect y="${between(0, 100)}" width="100" height="${between(0.1, 1.5)}" fill-opacity="${between(0, 0.3)}"/>`;
  const ring = (radius) =>
    `<circle cx="${between(0, 100)}" cy="${between(0, 100)}" r="${radius}" fill="#eee" stroke="#111" stroke-width="${radius * between(0.4, 1)}"/>`;
  return render(size, 1, [
    `<rect width="100" height="100" fill="${pick(DESKS)}"/>`,
    ...range(40).map(grain),
    ...range(6).map(() => ring(between(0.5, 2))),
  ])
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** How much light reaches each pixel, from 0 to 255, under the shadow of a hand. */
export async function drawLight(size, depth, { between }) {
  const fingers = range(4).map(
    (finger) =>
      `<rect x="0" y="${-11 + 6 * finger}" width="${between(24, 34)}" height="4.5" rx="2.2"/>`,
  );
  const placing = `translate(${between(25, 75)} ${between(25, 75)}) rotate(${between(0, 360)})`;
  const { data, info } = await render(size, 4, [
    `<linearGradient id="fall"><stop stop-color="#fff"/><stop offset="1" stop-color="hsl(0,0%,${100 - 40 * depth}%)"/></linearGradient>`,
    `<rect width="100" height="100" fill="url(#fall)"/>`,
    `<g opacity="${depth}" transform="${placing}"><circle r="13"/><rect x="-90" y="-9" width="90" height="18"/>${fingers.join("")}</g>`,
  ])
    .extractChannel("green")
    .blur(between(1, 7))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: 1 } })
    .resize({ ...size, fit: "fill", kernel: "linear" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
}
