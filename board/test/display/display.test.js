import { describe, expect, onTestFinished, test } from "vitest";
import { standInDisplay } from "../../../dev/boards/stand-in-display.js";
import { openDisplay } from "../../src/display/index.js";
import { isXwayland } from "../../src/display/x11/xwayland.js";
import { EXAM, LOCK, MESSAGE, NOTHING, NOW } from "./views.js";

describe.each([
  ["Windows", { platform: "win32", env: {} }, "display_not_linux"],
  ["Wayland", { platform: "linux", env: { XDG_SESSION_TYPE: "wayland" } }, "display_wayland"],
  [
    "Wayland that also offers an X display",
    { platform: "linux", env: { WAYLAND_DISPLAY: "wayland-0", DISPLAY: "unused" } },
    "display_wayland",
  ],
  ["no display", { platform: "linux", env: {} }, "display_missing"],
  ["a misspelt display", { platform: "linux", env: { DISPLAY: "zero" } }, "display_unreachable"],
])("a board with %s", (_name, environment, code) => {
  function open() {
    const display = openDisplay({
      now: () => NOW,
      environment: { ...environment, uptime: process.uptime },
    });
    onTestFinished(display.close);
    return display;
  }

  test("fails to lock with the reason, and is not reported as locked", async () => {
    const display = open();

    await expect(display.show(LOCK)).rejects.toMatchObject({ code });
    expect(display.isLocked()).toBe(false);
  });

  test("fails to show a message with the reason", async () => {
    await expect(open().show(MESSAGE)).rejects.toMatchObject({ code });
  });

  test("can still show nothing", async () => {
    await expect(open().show(NOTHING)).resolves.toBeUndefined();
  });
});

test.each([
  [["RANDR", "XWAYLAND"], "HDMI-1", true],
  [["RANDR"], "XWAYLAND0", true],
  [["RANDR"], "HDMI-1", false],
])("a server with %j and the output %s is XWayland: %s", async (extensions, name, expected) => {
  const replies = {
    ListExtensions: extensions,
    GetScreenResourcesCurrent: { outputs: [1] },
    GetOutputInfo: { name },
  };
  const connection = { screen: {}, extension() {}, ask: (_target, request) => replies[request] };

  expect(await isXwayland(connection)).toBe(expected);
});

test("the picture of an exam follows the clock", async () => {
  let now = NOW;
  const display = standInDisplay({ now: () => now });
  onTestFinished(display.close);
  await display.show(EXAM);
  const before = display.picture();

  now = new Date(NOW.getTime() + 1000);

  expect(display.picture().equals(before)).toBe(false);
});
