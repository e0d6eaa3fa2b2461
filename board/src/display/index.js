import { EventEmitter } from "node:events";
import { Refusal } from "@chalkbell/shared/errors/index.js";
import { displayOn } from "./display.js";
import { x11Surface } from "./x11/surface.js";

const SYSTEM_NAMES = { win32: "Windows", darwin: "macOS" };

function obstacleIn({ platform, env }) {
  if (platform !== "linux") {
    return new Refusal("display_not_linux", { system: SYSTEM_NAMES[platform] ?? platform });
  }
  if (env.WAYLAND_DISPLAY || env.XDG_SESSION_TYPE === "wayland") {
    return new Refusal("display_wayland");
  }
  return env.DISPLAY ? null : new Refusal("display_missing");
}

const refusingSurface = (refusal) => ({
  events: new EventEmitter(),
  lock: () => Promise.reject(refusal),
  draw: () => Promise.reject(refusal),
  isLocked: () => false,
  unlock() {},
  close() {},
});

/**
 * The board's own display. Where no real lock can be had, showing anything fails with the reason.
 * `environment` has the `platform`, `env` and `uptime` of a Node process.
 *
 * - `show(view)` resolves once the view has its effect, or rejects with a Refusal. A view is
 *   `{ language, timeZone, school, room, locked, exam, message, codeLength }`. A lock that is
 *   refused or lost is tried again until a view without it is shown.
 * - `isLocked()` says whether input is held now, and `onLockChange(listener)` when that changes.
 * - `onCode(handler)` takes what judges the keypad's digits: `{ accepted, waitSeconds }`.
 */
export function openDisplay({ now, environment }) {
  const obstacle = obstacleIn(environment);
  const surface = obstacle ? refusingSurface(obstacle) : x11Surface(environment);
  return displayOn(surface, { now });
}
