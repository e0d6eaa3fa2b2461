import { waitFor } from "@testing-library/react-native";
import { choose, expectShown, fill, openAs, pickMoment, tap } from "../support/app.js";
import { schoolWithBoard } from "../support/boards.js";

test("acceptance check 6: Lock shows as done, and the board is locked", async () => {
  const { admin, board } = await schoolWithBoard();
  await openAs(admin);
  await tap("Devices");
  await tap("Front board");
  await expectShown("Online");

  await tap("Lock");

  await expectShown("Done");
  await expectShown("Locked");
  expect(board.display.isLocked()).toBe(true);
});

test("acceptance check 7: shutting down a board last seen 5 minutes ago shows 'Device offline' and makes no command", async () => {
  const { manager, boardScreen, cutOff, sentCommands } = await schoolWithBoard();
  await cutOff();
  await openAs(manager, boardScreen);

  await tap("Shut down");

  await expectShown("Device offline");
  expect(await sentCommands()).toHaveLength(0);
});

test("acceptance check 8: a teacher with no session in room B is 'Not permitted' to lock its board", async () => {
  const { teacher, board, sentCommands } = await schoolWithBoard();
  await openAs(teacher, "/devices");
  await tap("Front board");

  await tap("Lock");

  await expectShown("Not permitted");
  expect(await sentCommands()).toHaveLength(0);
  expect(board.display.isLocked()).toBe(false);
});

test("acceptance check 9: 'lock 12:00, Mon–Fri' locks the board at noon on a Tuesday, and its last run updates", async () => {
  let boardTime = "2025-01-14T11:59:00+03:00";
  const { admin, board } = await schoolWithBoard({ now: () => new Date(boardTime) });
  await openAs(admin, "/manage/rules");
  await tap("Add a rule");
  await fill("Name", "Lunch");
  await pickMoment("Time", "12:00");
  await choose("Boards", ["B · Front board"]);
  await tap("Save");
  await expectShown("Lock · 12:00 · Mon–Fri");
  await waitFor(async () =>
    expect((await admin.get("/rules")).body.items[0].waitingDeviceIds).toHaveLength(0),
  );
  expect(board.display.isLocked()).toBe(false);

  boardTime = "2025-01-14T12:00:01+03:00";

  await expectShown("Last run: Tue 14 Jan, 12:00");
  await waitFor(() => expect(board.display.isLocked()).toBe(true));
});
