import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { initWasm, Resvg } from "@resvg/resvg-wasm";

const { resolve } = createRequire(import.meta.url);

const fontBuffers = await Promise.all(
  ["400Regular", "600SemiBold", "700Bold"].map((face) =>
    readFile(resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`)),
  ),
);
await initWasm(await readFile(resolve("@resvg/resvg-wasm/index_bg.wasm")));

/** WebAssembly memory is not collected, and a board draws for weeks. */
function readAndFree(resource, read) {
  try {
    return read(resource);
  } finally {
    resource.free();
  }
}

const parsed = ({ svg, background }, read) =>
  readAndFree(new Resvg(svg, { background, font: { fontBuffers } }), read);

const rendered = (picture, read) =>
  parsed(picture, (drawing) => readAndFree(drawing.render(), read));

export const inkWidthOf = (svg) =>
  parsed({ svg }, (drawing) => readAndFree(drawing.getBBox(), (box) => box.width));

/** Four bytes a pixel: red, green, blue and alpha. */
export const pixelsOf = (panel) => rendered(panel, (image) => Buffer.from(image.pixels.buffer));

export const pngOf = (svg) => rendered({ svg }, (image) => Buffer.from(image.asPng()));
