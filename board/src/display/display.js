import { createKeypad } from "./keypad.js";
import { keyAt } from "./screens/layout.js";

/**
 * The board's screens and keypad, on a surface that holds the input and shows the pixels.
 *
 * A surface has `lock()`, `unlock()`, `isLocked()`, `draw(scene)` and `close()`, where a scene is
 * the view with the time and the keypad. Its `events` are "lockChange", "damage", "tap" and "key".
 */
export function displayOn(surface, { now }) {
  let view = { locked: false, exam: null, message: null };
  let confirmedText;
  let checkCode = () => ({ accepted: false });
  let nextTick;
  let isClosed = false;

  const keypad = createKeypad({ now, checkCode: (digits) => checkCode(digits), onChange: redraw });

  async function draw() {
    clearTimeout(nextTick);
    if (isClosed) return;
    const time = Number(now());
    if (view.locked || view.message) nextTick = setTimeout(redraw, 1000 - (time % 1000)).unref();
    await surface.draw({ ...view, time, keypad: keypad.appearance() });
  }

  function redraw() {
    // Nobody waits for this picture, and the next tick tries again.
    draw().catch(() => {});
  }

  function press(key) {
    if (key && view.locked) keypad.press(key, view.codeLength).catch(console.error);
  }

  async function show(next) {
    view = next;
    if (!next.locked) keypad.close();
    await (next.locked ? surface.lock() : surface.unlock());

    // A lock has its effect once input is held, but a message only once it can be read.
    const text = next.message?.text;
    if (text && text !== confirmedText) await draw();
    else redraw();
    confirmedText = text;
  }

  async function close() {
    isClosed = true;
    clearTimeout(nextTick);
    keypad.close();
    surface.events.removeAllListeners();
    await surface.close();
  }

  surface.events.on("damage", redraw);
  surface.events.on("key", press);
  surface.events.on("tap", (point, monitor) => press(keyAt(point, monitor, keypad.appearance())));

  return {
    show,
    close,
    isLocked: surface.isLocked,
    onLockChange(listener) {
      surface.events.on("lockChange", listener);
    },
    onCode(handler) {
      checkCode = handler;
    },
  };
}
