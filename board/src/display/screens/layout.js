// Screens are laid out on a stage of at least 1920 by 1080 units, which is scaled to the monitor.
// Where the controls are depends on no text, so a tap is understood even while nothing is drawn.

const MARGIN = { x: 96, y: 72 };
const HEADER_HEIGHT = 112;
const BUTTON = { width: 456, height: 96 };
const KEY = { width: 168, height: 132, gap: 16 };
const KEYS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "close", "0", "erase"];
const KEYPAD = { width: 3 * KEY.width + 2 * KEY.gap, height: 4 * KEY.height + 3 * KEY.gap };
const PROMPT_HEIGHT = 150;
const GUTTER = { x: 64, y: 24 };

export function stageOf(monitor) {
  const scale = Math.min(monitor.width / 1920, monitor.height / 1080);
  return { scale, width: monitor.width / scale, height: monitor.height / scale };
}

/** The boxes of the lock screen. An open keypad takes a column from the body. */
export function lockLayout(stage, keypad) {
  const right = stage.width - MARGIN.x;
  const bottom = stage.height - MARGIN.y;
  const header = { ...MARGIN, width: right - MARGIN.x, height: HEADER_HEIGHT };
  const button = { key: "open", x: right - BUTTON.width, y: bottom - BUTTON.height, ...BUTTON };
  const keys = KEYS.map((key, index) => ({
    key,
    x: right - KEYPAD.width + (index % 3) * (KEY.width + KEY.gap),
    y: bottom - KEYPAD.height + Math.floor(index / 3) * (KEY.height + KEY.gap),
    width: KEY.width,
    height: KEY.height,
  }));
  const bodyTop = header.y + header.height + GUTTER.y;
  return {
    header,
    body: {
      x: MARGIN.x,
      y: bodyTop,
      width: keypad ? header.width - KEYPAD.width - GUTTER.x : header.width,
      height: button.y - GUTTER.y - bodyTop,
    },
    prompt: { x: keys[0].x, y: keys[0].y - PROMPT_HEIGHT, ...KEYPAD, height: PROMPT_HEIGHT },
    controls: keypad ? keys : [button],
  };
}

/** The most that a message may take of a lesson. */
export const lessonMessageBox = (stage) => ({
  ...MARGIN,
  width: stage.width - 2 * MARGIN.x,
  height: stage.height / 2,
});

export const contains = (box, { x, y }) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

/** The key under a point of the desktop, if there is one. */
export function keyAt(point, monitor, keypad) {
  const stage = stageOf(monitor);
  const onStage = {
    x: (point.x - monitor.x) / stage.scale,
    y: (point.y - monitor.y) / stage.scale,
  };
  return lockLayout(stage, keypad).controls.find((control) => contains(control, onStage))?.key;
}
