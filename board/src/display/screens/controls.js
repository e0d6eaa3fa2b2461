import { countdown } from "./clock.js";
import { icon } from "./icons.js";
import { circle, label, rectangle } from "./shapes.js";
import { textBlock, widthOf } from "./text.js";
import { COLOURS, WEIGHTS } from "./theme.js";
import { WORDING } from "./wording.js";

const RADIUS = 28;

function openButton({ language }, { width, height }) {
  const text = WORDING[language].openKeypad;
  const style = { y: height / 2, size: 36, weight: WEIGHTS.regular, colour: COLOURS.secondText };
  const iconRoom = 56;
  const left = (width - iconRoom - widthOf(text, style)) / 2;
  const edge = { x: 1, y: 1, width: width - 2, height: height - 2, radius: RADIUS };
  return (
    rectangle({ ...edge, fill: "none", stroke: COLOURS.outline }) +
    icon("open", { ...style, x: left + 16, size: 42 }) +
    label(text, { ...style, x: left + iconRoom })
  );
}

function keyFace({ keypad }, { key, width, height }) {
  const fill = key === keypad.pressedKey ? COLOURS.brand : COLOURS.key;
  const middle = { x: width / 2, y: height / 2, size: 56 };
  const sign = /\d/.test(key)
    ? label(key, { ...middle, weight: WEIGHTS.semiBold, anchor: "middle" })
    : icon(key, { ...middle, colour: COLOURS.secondText });
  return rectangle({ width, height, radius: RADIUS, fill }) + sign;
}

function noticeOf({ keypad, time, language }) {
  const words = WORDING[language];
  const wait = keypad.waitUntil - time;
  if (wait > 0) return { text: words.wait(countdown(wait)), colour: COLOURS.warning };
  // A code that is typed during a wait is refused unchecked, and may well be right.
  if (keypad.isWrong && !keypad.waitUntil) {
    return { text: words.wrongCode, colour: COLOURS.badNews };
  }
  return { text: words.enterCode, colour: COLOURS.secondText };
}

function prompt(scene, { width }) {
  const { codeLength, keypad } = scene;
  const { text, colour } = noticeOf(scene);
  const line = { x: width / 2, width, height: 48, largest: 36, smallest: 24, anchor: "middle" };
  const pitch = Math.min(56, width / codeLength);
  const dots = Array.from({ length: codeLength }, (_, index) => {
    const place = { x: width / 2 + (index - (codeLength - 1) / 2) * pitch, y: 92, radius: 14 };
    return index < keypad.typedCount
      ? circle({ ...place, fill: COLOURS.text, stroke: COLOURS.text })
      : circle({ ...place, fill: "none", stroke: COLOURS.outline });
  });
  return textBlock(text, { ...line, colour }).content + dots.join("");
}

/** The keypad, or the button that opens it. */
export function controlPanels(scene, layout) {
  const panelOf = (box, draw) => ({ ...box, content: draw(scene, box) });
  if (!scene.keypad) return layout.controls.map((box) => panelOf(box, openButton));
  return [panelOf(layout.prompt, prompt), ...layout.controls.map((box) => panelOf(box, keyFace))];
}
