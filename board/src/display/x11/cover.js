import x11 from "x11";
import { COLOURS } from "../screens/theme.js";

const ON_TOP = 0;
const WINDOW_CHANGES = ["MapNotify", "UnmapNotify", "ConfigureNotify", "CirculateNotify"];

function createSheet({ client }, { root }) {
  const window = client.AllocID();
  // The window manager cannot close, move or hide an override-redirect window.
  client.CreateWindow(window, root, 0, 0, 1, 1, 0, 0, x11.InputOutput, x11.CopyFromParent, {
    overrideRedirect: 1,
    backgroundPixel: Number.parseInt(COLOURS.ground.slice(1), 16),
  });
  const { StructureNotify, SubstructureNotify } = x11.eventMask;
  client.ChangeWindowAttributes(root, { eventMask: StructureNotify | SubstructureNotify });
  return { root, window };
}

/**
 * A plain window over the whole of each X screen, and so over every monitor. `onDisturbed` is
 * called when a window or the desktop's size changes, or the connection ends.
 */
export function createCover(connection, onDisturbed) {
  const { client, screen, screens, ask } = connection;
  const sheets = screens.map((each) => createSheet(connection, each));

  client.on("event", ({ name }) => WINDOW_CHANGES.includes(name) && onDisturbed());
  client.on("end", onDisturbed);

  async function spreadSheet({ root, window }) {
    const { width, height } = await ask(client, "GetGeometry", root);
    client.ConfigureWindow(window, { x: 0, y: 0, width, height, stackMode: ON_TOP });
    client.MapWindow(window);
  }

  return {
    windows: sheets.map(({ window }) => window),
    mainWindow: sheets.find(({ root }) => root === screen.root).window,

    /** Puts the cover on top, at the desktop's present size. It changes nothing if it is there. */
    spread: () => Promise.all(sheets.map(spreadSheet)),
  };
}
