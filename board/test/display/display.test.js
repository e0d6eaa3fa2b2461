import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { standInDisplay } from "../../../dev/boards/stand-in-display.js";
import { openDisplay } from "../../src/display/index.js";
import { isXwayland } from "../../src/display/x11/xwayland.js";
import { middleOf } from "./controls.js";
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

describe("the keypad", () => {
  let display;
  let checkCode;

  function tap(...keys) {
    const monitor = { x: 0, y: 0, width: 1600, height: 900 };
    for (const { x, y } of keys.map((key) => middleOf(key, monitor))) {
      display.tap(x / monitor.width, y / monitor.height);
    }
  }

  beforeEach(async () => {
    vi.useFakeTimers({ now: NOW });
    checkCode = vi.fn(async () => ({ accepted: false }));
    display = standInDisplay({ now: () => new Date() });
    display.onCode(checkCode);
    await display.show(LOCK);
  });

  afterEach(async () => {
    await display.close();
    vi.useRealTimers();
  });

  test("hands over a code once all of its digits are tapped", () => {
    tap("open", "1", "2", "9", "erase", "3", "0");

    expect(checkCode).toHaveBeenCalledExactlyOnceWith("1230");
  });

  test("stays closed on a tap beside its button", () => {
    tap("1");

    expect(display.view().keypad).toBeNull();
  });

  test("takes no code on an unlocked board", async () => {
    await display.show(NOTHING);

    display.type("1234");

    expect(checkCode).not.toHaveBeenCalled();
  });

  test("takes no second code while one is being checked", () => {
    display.type("12345678");

    expect(checkCode).toHaveBeenCalledOnce();
  });

  test("clears a refused code, and keeps the wait that came with it", async () => {
    checkCode.mockResolvedValue({ accepted: false, waitSeconds: 60 });

    display.type("1234");
    await vi.advanceTimersByTimeAsync(0);

    const waitUntil = NOW.getTime() + 60_000;
    expect(display.view().keypad).toMatchObject({ typedCount: 0, isWrong: true, waitUntil });
  });

  test("takes another code after a check that broke", async () => {
    const log = vi.spyOn(console, "error").mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    checkCode.mockRejectedValueOnce(new Error("The disk is full"));
    display.type("1234");
    await vi.advanceTimersByTimeAsync(0);

    display.type("5678");

    expect(checkCode).toHaveBeenLastCalledWith("5678");
  });

  test("closes on an accepted code, and leaves unlocking to the agent", async () => {
    checkCode.mockResolvedValue({ accepted: true });

    display.type("1234");
    await vi.advanceTimersByTimeAsync(0);

    expect(display.view()).toMatchObject({ keypad: null, locked: true });
  });

  test("forgets a half-typed code that is left for half a minute", async () => {
    display.type("12");
    await vi.advanceTimersByTimeAsync(30_000);

    display.type("3456");

    expect(checkCode).toHaveBeenCalledExactlyOnceWith("3456");
  });
});
