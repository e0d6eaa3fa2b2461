import { EventEmitter } from "node:events";
import { createLock } from "./lock.js";
import { startPainter } from "./painter.js";

/**
 * The agent's own process holds the lock and a second one draws on it, so slow drawing cannot
 * delay a lock, and a drawing process that dies cannot end one. If the agent ends instead, the drawing
 * process holds a stopgap.
 */
export function x11Surface({ env: { DISPLAY: address }, uptime }) {
  const events = new EventEmitter();
  const lock = createLock(address, events);
  const painter = startPainter(address);

  return {
    events,
    lock: lock.engage,
    unlock: lock.release,
    isLocked: lock.isHeld,
    draw: (scene) =>
      painter.paint({ scene, coverWindow: lock.coverWindow(), agentUptime: uptime() }),
    close: () => Promise.all([painter.stop(), lock.release()]),
  };
}
