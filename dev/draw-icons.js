import { fileURLToPath } from "node:url";
import { BELL_PATHS } from "@chalkbell/shared/brand.js";
import sharp from "sharp";

// Redraws the app's icon and splash mark from the one drawing: node dev/draw-icons.js

const bell = BELL_PATHS.map((path) => `<path d="${path}" fill="#fff"/>`).join("");

function draw(name, viewBox, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url)),
  );
}

await draw("icon.png", "0 0 100 100", `<rect width="100" height="100" fill="#2563EB"/>${bell}`);
// Android crops the outer third of an adaptive icon.
await draw("mark.png", "-25 -25 150 150", bell);
