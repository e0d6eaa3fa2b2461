import { copyFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { loneBoard } from "./support/lone-board.js";

test("a state file of the first format keeps its lock and its rule", async () => {
  const board = await loneBoard();
  await copyFile(
    new URL("fixtures/state-format-1.json", import.meta.url),
    path.join(board.stateDir, "state.json"),
  );

  await board.switchOnAt("12:59");
  const wasLocked = board.view().locked;
  await board.reach("13:00");

  expect([wasLocked, board.view().locked]).toEqual([true, false]);
});
