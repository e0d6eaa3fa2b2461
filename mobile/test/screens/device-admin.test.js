import { waitFor } from "@testing-library/react-native";
import { choose, expectGone, expectShown, fill, openAs, tap, turnOn } from "../support/app.js";
import { expectLocked, schoolWithBoard } from "../support/boards.js";
import { newSchool, server } from "../support/server.js";

test("a new device's command holds the code that pairs a board", async () => {
  const { admin, addRoom } = await newSchool();
  await addRoom({ name: "B" });
  const phone = await openAs(admin, "/manage/devices/new", { serverPins: ["first=", "spare="] });
  await choose("Room", "B");
  await tap("Save");

  await tap("Copy command");
  const [command] = phone.copyText.mock.lastCall;
  const [, code] = command.match(/--code (\S+) .*--pin first= .*--pin spare=$/s);
  await phone.http.post(`${server.url}/api/board/pairing`, { code });

  await expectShown("The board is paired");
});

test("a removed board unlocks", async () => {
  const { admin, board } = await schoolWithBoard();
  await admin.post(`/devices/${board.device.id}/commands`, { type: "lock" });
  await expectLocked(board, true);
  await openAs(admin, `/manage/devices/${board.device.id}`);

  await tap("Remove");
  await tap("Remove device");

  await expectLocked(board, false);
});

test("unlock codes are shared as a PDF", async () => {
  const { admin } = await schoolWithBoard();
  const phone = await openAs(admin, "/manage/devices/codes");

  await tap("Share as PDF");
  await tap("Make codes");

  await waitFor(() =>
    expect(phone.documents.sharePdf).toHaveBeenCalledWith({
      name: "Unlock codes",
      html: expect.stringContaining("Front board"),
    }),
  );
});

test("a message rule is saved with its text, seconds and days", async () => {
  const { admin, store } = await schoolWithBoard();
  await openAs(admin, "/manage/rules/new");

  await fill("Name", "Ceremony");
  await tap("Message");
  await fill("Text", "To the yard");
  await tap("1 min");
  await tap("Wednesday");
  await choose("Boards", ["B · Front board"]);
  await tap("Save");

  await expectGone("Save");
  expect(await store.rules.all()).toMatchObject([
    { action: "message", payload: { text: "To the yard", seconds: 60 }, days: [1, 2, 4, 5] },
  ]);
});

test("a rule switched on from the list warns of a board that has yet to hear", async () => {
  const { admin, board, cutOff } = await schoolWithBoard();
  const rule = { name: "Lunch", action: "lock", days: [1], time: "12:00", enabled: false };
  await admin.post("/rules", { ...rule, deviceIds: [board.device.id] });
  await cutOff();
  await openAs(admin, "/manage/rules");

  await turnOn("Enable Lunch");

  await tap("1 board has yet to get the change");
  await expectShown("A board carries on as before until it is back online.");
});
