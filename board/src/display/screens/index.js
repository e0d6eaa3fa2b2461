import { lessonMessageBox, stageOf } from "./layout.js";
import { lockPanels } from "./lock-screen.js";
import { messagePanel } from "./message.js";
import { svgOf } from "./shapes.js";
import { COLOURS } from "./theme.js";

/** The parts of a scene, each a box on the stage with the SVG `content` that fills it. */
export function stagePanels(scene, stage) {
  if (scene.locked) return lockPanels(scene, stage);
  return scene.message ? [messagePanel(scene.message, lessonMessageBox(stage))] : [];
}

/**
 * What a monitor shows of a scene, as opaque pictures that do not overlap:
 * `{ x, y, width, height, radius, background, svg }` in the desktop's pixels. Only those that
 * differ from the last scene's need drawing.
 */
export function panelsOf(scene, monitor) {
  const stage = stageOf(monitor);
  const pixels = (units) => Math.round(units * stage.scale);
  const background = scene.locked ? COLOURS.ground : COLOURS.message;

  return stagePanels(scene, stage).map(({ x, y, width, height, radius = 0, content }) => {
    const size = { width: pixels(x + width) - pixels(x), height: pixels(y + height) - pixels(y) };
    return {
      x: monitor.x + pixels(x),
      y: monitor.y + pixels(y),
      ...size,
      radius: pixels(radius),
      background,
      svg: svgOf(content, size, { width, height }),
    };
  });
}
