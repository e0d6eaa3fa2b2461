import { lowClock, tallClock } from "./clock.js";
import { controlPanels } from "./controls.js";
import { icon } from "./icons.js";
import { lockLayout } from "./layout.js";
import { messagePanel } from "./message.js";
import { rectangle } from "./shapes.js";
import { textBlock } from "./text.js";
import { COLOURS, WEIGHTS } from "./theme.js";

const ROOM = { height: 68, largest: 52, smallest: 36, weight: WEIGHTS.bold };
const SCHOOL = { y: 63, height: 49, largest: 38, smallest: 24, colour: COLOURS.secondText };
const MESSAGE_GAP = 36;

function headerPanel({ room, school }, box) {
  const side = box.height;
  const beside = { x: side + 28, width: box.width - side - 28 };
  const content =
    rectangle({ width: side, height: side, radius: 32, fill: COLOURS.brand }) +
    icon("lock", { x: side / 2, y: side / 2, size: 62 }) +
    textBlock(room, { ...ROOM, ...beside }).content +
    textBlock(school, { ...SCHOOL, ...beside }).content;
  return { ...box, content };
}

/** A message never hides the clock: the clock shrinks to make room. */
function clockWithMessage(scene, { width, height }) {
  const tall = tallClock(scene, width);
  const low = lowClock(scene, width);
  const card = messagePanel(scene.message, { width, height: height - low.height - MESSAGE_GAP });
  const clock = tall.height + MESSAGE_GAP + card.height <= height ? tall : low;
  const y = clock.height + MESSAGE_GAP;
  return { height: y + card.height, panels: [...clock.panels, { ...card, x: 0, y }] };
}

function bodyPanels(scene, box) {
  const body = scene.message ? clockWithMessage(scene, box) : tallClock(scene, box.width);
  const top = box.y + (box.height - body.height) / 2;
  return body.panels.map((panel) => ({ ...panel, x: box.x + panel.x, y: top + panel.y }));
}

export function lockPanels(scene, stage) {
  const layout = lockLayout(stage, scene.keypad);
  return [
    headerPanel(scene, layout.header),
    ...bodyPanels(scene, layout.body),
    ...controlPanels(scene, layout),
  ];
}
