import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { standInDisplay } from "../../../dev/boards/stand-in-display.js";
import { middleOf } from "./controls.js";
import { LOCK, NOTHING, NOW } from "./views.js";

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

test("the keypad hands over a code once all of its digits are tapped", () => {
  tap("open", "1", "2", "9", "erase", "3", "0");

  expect(checkCode).toHaveBeenCalledExactlyOnceWith("1230");
});

test("the keypad stays closed on a tap beside its button", () => {
  tap("1");

  expect(display.view().keypad).toBeNull();
});

test("the keypad takes no code on an unlocked board", async () => {
  await display.show(NOTHING);

  display.type("1234");

  expect(checkCode).not.toHaveBeenCalled();
});

test("the keypad takes no second code while one is being checked", () => {
  display.type("12345678");

  expect(checkCode).toHaveBeenCalledOnce();
});

test("the keypad clears a refused code, and keeps the wait that came with it", async () => {
  checkCode.mockResolvedValue({ accepted: false, waitSeconds: 60 });

  display.type("1234");
  await vi.advanceTimersByTimeAsync(0);

  const waitUntil = NOW.getTime() + 60_000;
  expect(display.view().keypad).toMatchObject({ typedCount: 0, isWrong: true, waitUntil });
});

test("the keypad takes another code after a check that broke", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  checkCode.mockRejectedValueOnce(new Error("The disk is full"));
  display.type("1234");
  await vi.advanceTimersByTimeAsync(0);

  display.type("5678");

  expect(checkCode).toHaveBeenLastCalledWith("5678");
});

test("the keypad closes on an accepted code, and leaves unlocking to the agent", async () => {
  checkCode.mockResolvedValue({ accepted: true });

  display.type("1234");
  await vi.advanceTimersByTimeAsync(0);

  expect(display.view()).toMatchObject({ keypad: null, locked: true });
});

test("the keypad forgets a half-typed code that is left for half a minute", async () => {
  display.type("12");
  await vi.advanceTimersByTimeAsync(30_000);

  display.type("3456");

  expect(checkCode).toHaveBeenCalledExactlyOnceWith("3456");
});
