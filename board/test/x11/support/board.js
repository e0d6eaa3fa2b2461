import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { expect, onTestFinished } from "vitest";
import { openDisplay } from "../../../src/display/index.js";
import { stageOf } from "../../../src/display/screens/layout.js";
import { COLOURS } from "../../../src/display/screens/theme.js";
import { NOW } from "../../display/views.js";
import { MONITOR, startDesktop } from "./desktop.js";
import { desktopState, openLesson } from "./programs.js";

export const FAR_CORNER = { x: MONITOR.width - 1, y: MONITOR.height - 1 };

/** The board's real display, until the test ends. */
export function displayFor({ environment }, now = () => NOW) {
  const display = openDisplay({ now, environment });
  onTestFinished(display.close);
  return display;
}

export async function boardWithLesson({ now } = {}) {
  const desktop = await startDesktop();
  const lesson = await openLesson(desktop);
  return { desktop, lesson, display: displayFor(desktop, now) };
}

/** Types a letter and touches the screen, and gives all the input that has reached the program. */
export async function tryToUse(desktop, program) {
  await desktop.pressKeys("a");
  await desktop.click(badgeOf(MONITOR));
  // The window manager sees a click first, and then passes it on.
  await desktopState(desktop);
  return program.inputSoFar();
}

/** A point on the lock screen's blue badge. A message over a lesson also covers it. */
export function badgeOf(monitor) {
  const { scale } = stageOf(monitor);
  return { x: monitor.x + Math.round(108 * scale), y: monitor.y + Math.round(128 * scale) };
}

export const expectLockScreen = (desktop, monitor = MONITOR) =>
  expect.poll(() => desktop.colourAt(badgeOf(monitor))).toBe(COLOURS.brand);

export async function killDrawingProcess() {
  const ownPainter = ["--parent", String(process.pid), "--full", "chalkbell-painter"];
  const id = Number(execFileSync("pgrep", ownPainter));
  process.kill(id, "SIGKILL");
  await expect.poll(() => existsSync(`/proc/${id}`)).toBe(false);
}
