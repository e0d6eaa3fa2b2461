import { expect, test, vi } from "vitest";
import { standInDisplay } from "../../dev/boards/stand-in-display.js";
import { standInPower } from "../../dev/boards/stand-in-power.js";
import { startAgent } from "../src/agent.js";
import { systemClock } from "../src/clock.js";
import { connectPinned as connect } from "../src/pinned-tls.js";
import { retryDelayMs } from "../src/server-link.js";
import { SILENT_LOG } from "./support/lone-board.js";
import { lockedBoardOf, tlsServer } from "./support/tls-server.js";

test.each([
  [401, "board_removed", false],
  [403, "licence_inactive", false],
  [401, "board_unknown", true],
  [403, undefined, true],
  [404, "not_found", true],
  [500, "server_fault", true],
])("after a reply of %i %s, a locked board is locked: %s", async (status, code, isLocked) => {
  const site = await tlsServer();
  const stateDir = await lockedBoardOf(site);
  site.reply = { status, body: { code, message: "No" } };
  const clock = systemClock();
  const display = standInDisplay(clock);
  const log = { ...SILENT_LOG, error: vi.fn() };

  const agent = await startAgent({ display, power: standInPower(), clock, stateDir, connect, log });
  await vi.waitFor(() => expect(log.error).toHaveBeenCalled(), 40_000);
  await agent.stop();

  expect(display.isLocked()).toBe(isLocked);
  await display.close();
});

test("retries slow down to at most 30 seconds apart, each at a random moment", () => {
  const span = (failures) => [0, 1].map((draw) => retryDelayMs(failures, () => draw));

  expect([span(0), span(2), span(5000)]).toEqual([
    [250, 1000],
    [1000, 4000],
    [7500, 30_000],
  ]);
});
