import { describe, expect, test, vi } from "vitest";
import { COLOURS } from "../../src/display/screens/theme.js";
import { middleOf } from "../display/controls.js";
import { EXAM, LOCK, MESSAGE, NOTHING, NOW } from "../display/views.js";
import {
  badgeOf,
  boardWithLesson,
  displayFor,
  expectLockScreen,
  FAR_CORNER,
  tryToUse,
} from "./support/board.js";
import { MONITOR, startDesktop } from "./support/desktop.js";
import { openPopUp, WHITE } from "./support/programs.js";

const LEFT = { x: 0, y: 0, width: 640, height: 720 };
const RIGHT = { ...LEFT, x: 640 };

async function splitIntoTwoMonitors(desktop) {
  await desktop.run("xrandr", "--setmonitor", "left", "640/170x720/190+0+0", "screen");
  await desktop.run("xrandr", "--setmonitor", "right", "640/170x720/190+640+0", "none");
}

function codesOf(display) {
  const handler = vi.fn(() => ({ accepted: false }));
  display.onCode(handler);
  return () => handler.mock.calls.flat();
}

describe("monitors", () => {
  test("a monitor that is added to a locked board shows the lock screen too", async () => {
    const { desktop, display } = await boardWithLesson();
    await display.show(LOCK);

    await splitIntoTwoMonitors(desktop);

    await expectLockScreen(desktop, LEFT);
    await expectLockScreen(desktop, RIGHT);
  });

  test("the cover grows with the desktop", async () => {
    const { desktop, display } = await boardWithLesson();
    await desktop.run("xrandr", "--newmode", "small", 0, 640, 0, 0, 0, 360, 0, 0, 0);
    await desktop.run("xrandr", "--addmode", "screen", "small");
    await desktop.run("xrandr", "--output", "screen", "--mode", "small");
    await display.show(LOCK);

    await desktop.run("xrandr", "--output", "screen", "--mode", "1280x720");

    await expect.poll(() => desktop.colourAt(FAR_CORNER)).toBe(COLOURS.ground);
  });

  test("a monitor that is an X screen of its own is covered", async () => {
    const desktop = await startDesktop({ serverOptions: ["-screen", "1", "640x360x24"] });
    const display = displayFor(desktop);

    await display.show(LOCK);

    expect(await desktop.colourAt({ x: 639, y: 359 }, 1)).toBe(COLOURS.ground);
  });
});

describe("a message over a lesson", () => {
  test("is on the screen when it is confirmed", async () => {
    const { desktop, display } = await boardWithLesson();

    await display.show(MESSAGE);

    expect(await desktop.colourAt(badgeOf(MONITOR))).toBe(COLOURS.message);
  });

  test("goes when it is taken away", async () => {
    const { desktop, display } = await boardWithLesson();
    await display.show(MESSAGE);

    await display.show(NOTHING);

    await expect.poll(() => desktop.colourAt(badgeOf(MONITOR))).toBe(WHITE);
  });

  test("leaves keys to the lesson, and touches on the message too", async () => {
    const { desktop, lesson, display } = await boardWithLesson();

    await display.show(MESSAGE);

    expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
  });

  test("comes back over a window that pops up", async () => {
    const { desktop, display } = await boardWithLesson();
    await display.show(MESSAGE);

    await openPopUp(desktop);

    await expect.poll(() => desktop.colourAt(badgeOf(MONITOR))).toBe(COLOURS.message);
  });
});

describe("the keypad", () => {
  test("takes a code by touch, on any monitor", async () => {
    const { desktop, display } = await boardWithLesson();
    const codes = codesOf(display);
    await splitIntoTwoMonitors(desktop);
    await display.show(LOCK);

    for (const key of ["open", "2", "0", "7", "9"]) await desktop.click(middleOf(key, RIGHT));

    await expect.poll(codes).toEqual(["2079"]);
  });

  test("takes a code from the keyboard and its number pad", async () => {
    const { desktop, display } = await boardWithLesson();
    const codes = codesOf(display);
    await display.show(LOCK);

    await desktop.pressKeys("2", "5", "BackSpace", "KP_0", "KP_7", "9");

    await expect.poll(codes).toEqual(["2079"]);
  });
});

test("a tick of the exam clock replaces one digit and nothing else", async () => {
  let time = NOW.getTime();
  const { desktop, lesson, display } = await boardWithLesson({ now: () => new Date(time) });
  await display.show({ ...EXAM, message: MESSAGE.message });
  const cover = await desktop.topWindow();
  const panels = async () => (await lesson.ask(lesson.client, "QueryTree", cover)).children;
  const before = await panels();

  time += 1000;

  const replaced = (after) => before.filter((panel) => !after.includes(panel));
  await expect.poll(() => panels().then(replaced)).toHaveLength(1);
  expect(await panels()).toHaveLength(before.length);
});
