import { Refusal } from "@chalkbell/shared/errors/index.js";
import { panelsOf } from "../screens/index.js";
import { monitorsOf } from "./monitors.js";
import { openPanelWindow } from "./panel-window.js";

/**
 * Shows scenes as a window for each panel: inside the cover while locked, and on the desktop
 * otherwise. A panel that has not changed keeps its window, and X repaints that by itself.
 */
export function createCanvas(connection) {
  const { client, screen, ask } = connection;
  let windows = new Map();

  async function replacePanels(panels, parent) {
    // A cover that was lost took its windows along, and its successor may have the same id.
    const { children } = await ask(client, "QueryTree", parent);
    const next = new Map();
    for (const panel of panels) {
      const key = JSON.stringify(panel);
      const isShown = children.includes(windows.get(key));
      next.set(key, isShown ? windows.get(key) : await openPanelWindow(connection, parent, panel));
    }

    // New panels go up together and before the old ones go, so that nothing flickers.
    const mapped = [...next.values()].map((window) => ask(client, "MapWindow", window));
    for (const [key, window] of windows) {
      if (next.get(key) === window) continue;
      client.DestroyWindow(window);
      client.ReleaseID(window);
    }
    windows = next;
    await Promise.all(mapped);
  }

  async function show(scene, coverWindow) {
    const monitors = await monitorsOf(connection);
    if (monitors.length === 0) throw new Refusal("display_unreachable");
    const panels = monitors.flatMap((monitor) => panelsOf(scene, monitor));
    await replacePanels(panels, scene.locked ? coverWindow : screen.root);

    if (!scene.locked) for (const window of windows.values()) client.RaiseWindow(window);
    // Nobody touches a board during an exam, and its screen saver must not take that for idleness.
    if (scene.exam || scene.message) client.ForceScreenSaver(false);
  }

  return { show, close: connection.close };
}
