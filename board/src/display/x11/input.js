import { contains } from "../screens/layout.js";
import { monitorsOf } from "./monitors.js";

export const MAIN_BUTTON = 1;

export const KEYSYMS = {
  zero: 0x30,
  numberPadZero: 0xffb0,
  backspace: 0xff08,
  enter: 0xff0d,
  escape: 0xff1b,
};

const digitsFrom = (zero) => Array.from({ length: 10 }, (_, digit) => [zero + digit, `${digit}`]);

const KEYPAD_KEYS = new Map([
  ...digitsFrom(KEYSYMS.zero),
  ...digitsFrom(KEYSYMS.numberPadZero),
  [KEYSYMS.backspace, "erase"],
  [KEYSYMS.enter, "open"],
  [KEYSYMS.escape, "close"],
]);

/** Turns the input that the lock holds into "key" and "tap" events. */
export function forwardInput(connection, events) {
  const { client, ask } = connection;

  async function forward({ name, keycode, rootx, rooty }) {
    if (name === "KeyPress") {
      // Either level of a key counts, so neither Num Lock nor Shift matters.
      const [[plain, shifted]] = await ask(client, "GetKeyboardMapping", keycode, 1);
      events.emit("key", KEYPAD_KEYS.get(plain) ?? KEYPAD_KEYS.get(shifted));
    } else if (name === "ButtonPress" && keycode === MAIN_BUTTON) {
      const point = { x: rootx, y: rooty };
      const monitor = (await monitorsOf(connection)).find((box) => contains(box, point));
      if (monitor) events.emit("tap", point, monitor);
    }
  }

  // Only a closed connection fails here, and then there is no keypad for the press to reach.
  client.on("event", (event) => forward(event).catch(() => {}));
}
