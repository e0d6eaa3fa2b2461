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
 * A pointer grab holds only the first finger, and the x11 library cannot grab a touch device.
 * Asking for the other fingers stops them at the cover, short of the desktop behind it.
 */
async function absorbTouches({ extension }, sheets) {
  const xinput = await extension("xinput");
  const mask = ["TouchBegin", "TouchUpdate", "TouchEnd"];
  for (const { window } of sheets) {
    xinput.XISelectEvents(window, { deviceId: xinput.AllMasterDevices, mask });
  }
}

/** Puts a plain window over the whole of each X screen, and so over every monitor. */
export async function raiseCover(connection) {
  const { client, screen, screens, ask } = connection;
  const sheets = screens.map((each) => createSheet(connection, each));

  async function spreadSheet({ root, window }) {
    const { width, height } = await ask(client, "GetGeometry", root);
    client.ConfigureWindow(window, { x: 0, y: 0, width, height, stackMode: ON_TOP });
    client.MapWindow(window);
  }

  const cover = {
    mainWindow: sheets.find(({ root }) => root === screen.root).window,

    /** Puts the cover on top, at the desktop's present size. It changes nothing if it is there. */
    spread: () => Promise.all(sheets.map(spreadSheet)),

    /** Calls the listener when a window or the desktop's size changes, or the connection ends. */
    onDisturbed(listener) {
      client.on("event", ({ name }) => WINDOW_CHANGES.includes(name) && listener());
      client.on("end", listener);
    },

    remove: () => Promise.all(sheets.map(({ window }) => ask(client, "DestroyWindow", window))),
  };
  await cover.spread();
  await absorbTouches(connection, sheets);
  return cover;
}
