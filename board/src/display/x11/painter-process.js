import { Refusal } from "@chalkbell/shared/errors/index.js";
import { panelsOf } from "../screens/index.js";
import { pixelsOf } from "../screens/rasteriser.js";
import { createCanvas } from "./canvas.js";
import { connect } from "./connection.js";

const [address] = process.argv.slice(2);
let canvas = null;
let queue = Promise.resolve();

function clear() {
  canvas?.close();
  canvas = null;
}

async function paint({ scene, coverWindow }) {
  if (!scene.locked && !scene.message) return clear();
  if (scene.locked && !coverWindow) throw new Refusal("display_unreachable");
  canvas ??= createCanvas(await connect(address));
  await canvas.show(scene, coverWindow);
}

async function answer(job) {
  try {
    await paint(job);
    process.send({});
  } catch (error) {
    clear();
    if (!(error instanceof Refusal)) console.error(error);
    process.send({ failure: error instanceof Refusal ? error.code : "display_drawing_failed" });
  }
}

/** The first drawing compiles the rasteriser, which would otherwise delay the first message. */
function warmUp() {
  const monitor = { x: 0, y: 0, width: 640, height: 360 };
  for (const panel of panelsOf({ message: { text: "Chalkbell" } }, monitor)) pixelsOf(panel);
}

process.title = "chalkbell-painter";
process.on("disconnect", () => process.exit());
process.on("message", (job) => {
  queue = queue.then(() => answer(job));
});
warmUp();
