import x11 from "x11";
import { KEYSYMS, MAIN_BUTTON } from "./input.js";

const NOW = 0;
const NONE = 0;
const ASYNCHRONOUS = 1;
const GRANTED = 0;
const KEYCODES = { first: 8, count: 248 };
const ANY_BUTTON_DOWN = 0x1f00;

/** Asks for all input to go to the window, and says which of it does. Asking again is harmless. */
export async function grabInput({ client, ask }, window) {
  const modes = [ASYNCHRONOUS, ASYNCHRONOUS];
  const [keyboard, pointer] = await Promise.all([
    ask(client, "GrabKeyboard", window, false, NOW, ...modes),
    ask(
      client,
      "GrabPointer",
      window,
      false,
      x11.eventMask.ButtonPress,
      ...modes,
      window,
      NONE,
      NOW,
    ),
  ]);
  return { hasKeyboard: keyboard === GRANTED, hasPointer: pointer === GRANTED };
}

async function pressEscape({ client, ask, extension }) {
  const xtest = await extension("xtest");
  const keys = await ask(client, "GetKeyboardMapping", KEYCODES.first, KEYCODES.count);
  const keycode = KEYCODES.first + keys.findIndex(([plain]) => plain === KEYSYMS.escape);
  xtest.FakeInput(xtest.KeyPress, keycode, NOW, NONE, 0, 0);
  xtest.FakeInput(xtest.KeyRelease, keycode, NOW, NONE, 0, 0);
}

async function clickCorner({ client, screen, ask, extension }) {
  const xtest = await extension("xtest");
  const { width } = await ask(client, "GetGeometry", screen.root);
  const { keyMask } = await ask(client, "QueryPointer", screen.root);
  // Someone is in mid-stroke, and moving the pointer would draw across their work.
  if (keyMask & ANY_BUTTON_DOWN) return;
  xtest.FakeInput(xtest.MotionNotify, 0, NOW, screen.root, width - 1, 0);
  xtest.FakeInput(xtest.ButtonPress, MAIN_BUTTON, NOW, NONE, 0, 0);
  xtest.FakeInput(xtest.ButtonRelease, MAIN_BUTTON, NOW, NONE, 0, 0);
}

/** X lets nobody take a grab from an open menu, so this closes the menu as a person would. */
export const dismissMenu = (connection, { hasKeyboard }) =>
  hasKeyboard ? clickCorner(connection) : pressEscape(connection);
