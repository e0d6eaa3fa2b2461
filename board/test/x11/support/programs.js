import { expect } from "vitest";
import x11 from "x11";
import { grabInput } from "../../../src/display/x11/grabs.js";
import { MONITOR } from "./desktop.js";

export const WHITE = "#FFFFFF";

const { KeyPress, ButtonPress } = x11.eventMask;
const INPUT = ["KeyPress", "ButtonPress"];

/** A program with one white window over the whole monitor, which notes the input that it gets. */
async function openWindow(desktop, attributes) {
  const program = await desktop.openProgram();
  const { client, screen, ask } = program;
  const window = client.AllocID();
  const input = [];
  client.on("event", ({ name }) => INPUT.includes(name) && input.push(name));
  client.CreateWindow(window, screen.root, 0, 0, MONITOR.width, MONITOR.height, 0, 0, 0, 0, {
    backgroundPixel: 0xffffff,
    eventMask: KeyPress | ButtonPress,
    ...attributes,
  });
  await ask(client, "MapWindow", window);

  async function inputSoFar() {
    await ask(client, "sync");
    return input;
  }

  return { ...program, window, inputSoFar };
}

/** What the window manager says of the desktop, once it has dealt with all input so far. */
export async function desktopState(desktop) {
  const { client, screen, ask, close } = await desktop.openProgram();
  const atom = (name) => ask(client, "InternAtom", false, name);

  async function property(window, name) {
    const { data } = await ask(client, "GetProperty", 0, window, await atom(name), 0, 0, 100);
    return Array.from({ length: data.length / 4 }, (_, index) => data.readUInt32LE(index * 4));
  }

  // The window manager works in order, so its answer to a request comes after any earlier key.
  const probe = client.AllocID();
  client.CreateWindow(probe, screen.root, 0, 0, 1, 1);
  const request = await atom("_NET_REQUEST_FRAME_EXTENTS");
  function askWindowManager() {
    // Repeated, since a request that comes as Openbox starts can lie unread until the next one.
    client.SendClientMessage(screen.root, probe, request, 32, []);
    return property(probe, "_NET_FRAME_EXTENTS");
  }
  await expect.poll(askWindowManager).toHaveLength(4);

  const state = {
    windows: await property(screen.root, "_NET_CLIENT_LIST"),
    active: await property(screen.root, "_NET_ACTIVE_WINDOW"),
    workspace: await property(screen.root, "_NET_CURRENT_DESKTOP"),
    showsDesktop: await property(screen.root, "_NET_SHOWING_DESKTOP"),
  };
  close();
  return state;
}

/** An ordinary window, which the window manager raises and gives the focus. */
export async function openLesson(desktop) {
  const lesson = await openWindow(desktop, {});
  await expect.poll(() => desktopState(desktop)).toMatchObject({ active: [lesson.window] });
  return lesson;
}

/** A window that goes over all others without asking the window manager, as a notification does. */
export const openPopUp = (desktop) => openWindow(desktop, { overrideRedirect: 1 });

/** A program that takes the keyboard and pointer, and keeps them until it is closed. */
export async function openInputHog(desktop) {
  const hog = await openPopUp(desktop);
  await expect
    .poll(() => grabInput(hog, hog.window))
    .toEqual({ hasKeyboard: true, hasPointer: true });
  return hog;
}

/** A menu that holds only the pointer, and closes on a click. */
export async function openPointerMenu(desktop) {
  const { client, ask, close } = await openInputHog(desktop);
  await ask(client, "UngrabKeyboard", 0);
  client.on("event", ({ name }) => name === "ButtonPress" && close());
}

/** The window manager's own menu, which holds the keyboard and pointer while it is open. */
export async function openWindowMenu(desktop, lesson) {
  await desktop.pressKeys("F10");
  await desktopState(desktop);
  expect(await grabInput(lesson, lesson.window)).toEqual({ hasKeyboard: false, hasPointer: false });
}
