import { describe, expect, test } from "vitest";
import { COLOURS } from "../../src/display/screens/theme.js";
import { LOCK, NOTHING } from "../display/views.js";
import {
  boardWithLesson,
  expectLockScreen,
  FAR_CORNER,
  killDrawingProcess,
  tryToUse,
} from "./support/board.js";
import {
  desktopState,
  openInputHog,
  openLesson,
  openPointerMenu,
  openPopUp,
  openWindowMenu,
  WHITE,
} from "./support/programs.js";

test("a confirmed lock hides the lesson and keeps keys and touches from it", async () => {
  const { desktop, lesson, display } = await boardWithLesson();

  await display.show(LOCK);

  expect(await desktop.colourAt(FAR_CORNER)).toBe(COLOURS.ground);
  expect(await tryToUse(desktop, lesson)).toEqual([]);
  expect(display.isLocked()).toBe(true);
});

test("unlocking gives the screen and input back, however fast locks came and went", async () => {
  const { desktop, lesson, display } = await boardWithLesson();
  await Promise.allSettled([LOCK, NOTHING, LOCK, NOTHING, LOCK].map(display.show));

  await display.show(NOTHING);

  expect(await desktop.colourAt(FAR_CORNER)).toBe(WHITE);
  expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
  expect(display.isLocked()).toBe(false);
});

describe("escapes", () => {
  test.each([
    ["Alt+F4", "alt+F4"],
    ["Alt+Tab", "alt+Tab"],
    ["Super+D", "super+d"],
    ["switching workspace", "ctrl+alt+Right"],
  ])("%s does nothing until the board is unlocked", async (_name, keys) => {
    const { desktop, display } = await boardWithLesson();
    const lesson = await openLesson(desktop);
    const before = await desktopState(desktop);

    await display.show(LOCK);
    await desktop.pressKeys(keys);
    expect(await desktopState(desktop)).toEqual(before);
    expect(await tryToUse(desktop, lesson)).toEqual([]);

    await display.show(NOTHING);
    await desktop.pressKeys(keys);
    await expect.poll(() => desktopState(desktop)).not.toEqual(before);
  });

  test("a window manager's menu left open does not keep the board from locking", async () => {
    const { desktop, lesson, display } = await boardWithLesson();
    await openWindowMenu(desktop, lesson);

    await display.show(LOCK);

    expect(await tryToUse(desktop, lesson)).toEqual([]);
  });

  test("a menu that holds only the pointer does not keep the board from locking", async () => {
    const { desktop, lesson, display } = await boardWithLesson();
    await openPointerMenu(desktop);

    await display.show(LOCK);

    expect(await tryToUse(desktop, lesson)).toEqual([]);
  });

  test.each([
    ["an ordinary window", openLesson],
    ["an always-on-top window", openPopUp],
  ])("%s that pops up is covered and gets no input", async (_name, open) => {
    const { desktop, display } = await boardWithLesson();
    await display.show(LOCK);

    const intruder = await open(desktop);

    expect(await tryToUse(desktop, intruder)).toEqual([]);
    await expectLockScreen(desktop);
  });

  test("killing the drawing process leaves the lock held", async () => {
    const { desktop, lesson, display } = await boardWithLesson();
    await display.show(LOCK);
    await expectLockScreen(desktop);

    await killDrawingProcess();

    expect(await tryToUse(desktop, lesson)).toEqual([]);
    expect(await desktop.colourAt(FAR_CORNER)).toBe(COLOURS.ground);
  });

  test("the screen is drawn again after the drawing process is killed", async () => {
    const { desktop, display } = await boardWithLesson();
    await display.show(LOCK);
    await expectLockScreen(desktop);

    await killDrawingProcess();

    await expectLockScreen(desktop);
  });

  test("a cover that another program kills is reported as lost, and put back", async () => {
    const { desktop, lesson, display } = await boardWithLesson();
    await display.show(LOCK);
    await expectLockScreen(desktop);
    const changes = [];
    display.onLockChange((isLocked) => changes.push(isLocked));

    await desktop.run("xdotool", "windowkill", await desktop.topWindow());

    await expect.poll(() => changes).toEqual([false, true]);
    expect(await tryToUse(desktop, lesson)).toEqual([]);
    await expectLockScreen(desktop);
  });
});

describe("input that cannot be had", () => {
  test("the lock fails while a program keeps the input, and holds once it lets go", async () => {
    const { desktop, display } = await boardWithLesson();
    const hog = await openInputHog(desktop);

    await expect(display.show(LOCK)).rejects.toMatchObject({ code: "display_input_busy" });
    expect(display.isLocked()).toBe(false);

    hog.close();
    await expect.poll(display.isLocked).toBe(true);
  });

  test("a finger held down delays the lock, but not the cover", async () => {
    const { desktop, display } = await boardWithLesson();
    await desktop.run("xdotool", "mousedown", 1);

    const locking = display.show(LOCK);
    await expect.poll(() => desktop.colourAt(FAR_CORNER)).toBe(COLOURS.ground);
    expect(display.isLocked()).toBe(false);

    await Promise.allSettled([locking, desktop.run("xdotool", "mouseup", 1)]);
    await expect.poll(display.isLocked).toBe(true);
  });
});
