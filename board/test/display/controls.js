import { lockLayout, stageOf } from "../../src/display/screens/layout.js";

/** The middle of a keypad key, or of the "open" button, in the desktop's pixels. */
export function middleOf(key, monitor) {
  const stage = stageOf(monitor);
  const box = lockLayout(stage, key !== "open").controls.find((control) => control.key === key);
  return {
    x: Math.round(monitor.x + (box.x + box.width / 2) * stage.scale),
    y: Math.round(monitor.y + (box.y + box.height / 2) * stage.scale),
  };
}
