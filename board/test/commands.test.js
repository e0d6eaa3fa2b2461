import { rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { appCode, instant, loneBoard } from "./support/lone-board.js";

test("a shutdown that is delivered again after a restart does not run again", async () => {
  const board = await loneBoard();
  await board.command("shutdown", { id: "once" });
  await board.switchOnAt("08:02");

  await board.command("shutdown", { id: "once" });

  expect(board.power.shutdowns).toBe(1);
});

test("a lock that is delivered again does not undo a later unlock by code", async () => {
  const board = await loneBoard();
  await board.command("lock", { id: "once" });
  await board.type(appCode(0));

  await board.command("lock", { id: "once" });

  expect(board.view().locked).toBe(false);
});

test("a lock that waited while the board was offline does not undo a later unlock by code", async () => {
  const board = await loneBoard();
  await board.type(appCode(0));
  await board.reach("08:03");

  await board.command("lock", { issuedAt: instant("07:58").toISOString() });

  expect(board.view().locked).toBe(false);
});

test("a board that is still on 2 minutes after a shutdown goes back to work", async () => {
  const board = await loneBoard();
  await board.command("shutdown");
  expect(board.isOff()).toBe(true);

  await board.reach("08:02");

  expect(board.isOff()).toBe(false);
});

test("a board that cannot save still unlocks", async () => {
  const board = await loneBoard();
  await board.command("lock");
  await rm(board.stateDir, { recursive: true });

  await board.command("unlock");

  expect(board.view().locked).toBe(false);
});

test("a board that cannot save does not shut down", async () => {
  const board = await loneBoard();
  await rm(board.stateDir, { recursive: true });

  const failure = await board.command("shutdown");

  expect([failure.code, board.power.shutdowns]).toEqual(["board_disk_unwritable", 0]);
});

test("a board with a damaged state file starts and takes commands", async () => {
  const board = await loneBoard();
  await writeFile(path.join(board.stateDir, "state.json"), '{"wantsL');

  await board.switchOnAt("08:05");

  expect(await board.command("lock")).toBeNull();
});

test("only the agent's user can read the state file", async () => {
  const { stateDir } = await loneBoard();

  expect((await stat(path.join(stateDir, "state.json"))).mode & 0o777).toBe(0o600);
});
