import { expect, test } from "vitest";
import { appCode, KEYPAD, loneBoard } from "./support/lone-board.js";

async function boardAfterFiveGuesses() {
  const board = await loneBoard();
  for (const digit of "12345") await board.type(digit.repeat(8));
  return board;
}

test("a code works once, also across a restart", async () => {
  const board = await loneBoard();
  expect(await board.type(appCode(3))).toEqual({ accepted: true });

  await board.switchOnAt("08:05");

  expect(await board.type(appCode(3))).toEqual({ accepted: false });
});

test("codes may be used in any order", async () => {
  const board = await loneBoard();
  await board.type(appCode(3));

  expect(await board.type(appCode(1))).toEqual({ accepted: true });
});

test("a code that was never typed lapses once the board is back online", async () => {
  const board = await loneBoard();

  await board.receive({ keypad: { ...KEYPAD, firstSerials: { app: 1, printed: 0 } } });

  expect(await board.type(appCode(0))).toEqual({ accepted: false });
});

test("after five wrong guesses even a right code must wait, across a restart", async () => {
  const board = await boardAfterFiveGuesses();

  await board.switchOnAt("08:00:20");

  expect(await board.type(appCode(0))).toEqual({ accepted: false, waitSeconds: 40 });
});

test("each further wrong guess costs a minute", async () => {
  const board = await boardAfterFiveGuesses();

  await board.reach("08:01");

  expect(await board.type("66666666")).toEqual({ accepted: false, waitSeconds: 60 });
});

test("a right code works once the wait is over", async () => {
  const board = await boardAfterFiveGuesses();

  await board.reach("08:01");

  expect(await board.type(appCode(0))).toEqual({ accepted: true });
});
