import { expect, onTestFinished, test } from "vitest";
import { deviceCalls } from "../../../backend/test/support/boards.js";
import { startTestBoard } from "../../../dev/boards/stand-in-board.js";
import { standInPower } from "../../../dev/boards/stand-in-power.js";
import { openMemoryDatabase } from "../../../dev/memory-store/index.js";
import { startLocalBackend } from "../../../dev/support/local-backend.js";
import { openTestSchool } from "../../../dev/support/test-school.js";
import { openDisplay } from "../../src/display/index.js";
import { expectLockScreen, FAR_CORNER, tryToUse } from "./support/board.js";
import { startDesktop } from "./support/desktop.js";
import { openLesson, WHITE } from "./support/programs.js";

/** The real agent on the real display, locked by an administrator's command and then cut off. */
async function lockedBoardWithCablePulled() {
  const desktop = await startDesktop();
  const lesson = await openLesson(desktop);
  const backend = await startLocalBackend({ database: openMemoryDatabase() });
  onTestFinished(() => backend.stop());
  const school = await openTestSchool(backend);
  const board = await startTestBoard(backend, school, {
    power: standInPower(),
    openDisplay: ({ now }) => openDisplay({ now, environment: desktop.environment }),
  });
  onTestFinished(board.stop);

  expect(await deviceCalls(school, board.device).run("lock")).toMatchObject({ status: "done" });
  board.network.unplug();
  return { desktop, lesson, board, admin: school.admin };
}

test("a pulled cable leaves the board locked", async () => {
  const { desktop, lesson } = await lockedBoardWithCablePulled();

  await expectLockScreen(desktop);
  expect(await tryToUse(desktop, lesson)).toEqual([]);
});

test("a restarted agent locks the board again, with no network", async () => {
  const { desktop, lesson, board } = await lockedBoardWithCablePulled();
  await board.switchOff();
  expect(await desktop.colourAt(FAR_CORNER)).toBe(WHITE);

  await board.switchOn();

  expect(await tryToUse(desktop, lesson)).toEqual([]);
});

test("a printed code typed on a board with no network gives input back", async () => {
  const { desktop, lesson, admin } = await lockedBoardWithCablePulled();
  const page = await admin.post("/unlock-codes/print", { all: true });
  const [code] = page.text.match(/\d{4} \d{4}/);

  await desktop.run("xdotool", "type", code);

  await expect.poll(() => desktop.colourAt(FAR_CORNER)).toBe(WHITE);
  expect(await tryToUse(desktop, lesson)).toEqual(["KeyPress", "ButtonPress"]);
});
