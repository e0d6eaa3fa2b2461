import { waitFor } from "@testing-library/react-native";
import {
  expectGone,
  expectShown,
  fill,
  goTo,
  openAs,
  restartOffline,
  screen,
  tap,
} from "../support/app.js";
import { expectLocked, schoolWithBoard } from "../support/boards.js";
import { server } from "../support/server.js";

test("a teacher locks the board of their current room from the list, in one tap", async () => {
  const { teacher, board, addBoard, startSession } = await schoolWithBoard();
  await addBoard("A");
  await startSession();
  await openAs(teacher, "/devices");
  await expectShown("B · Your room now");

  await tap("Lock");

  await expectShown("Locked");
  await expectLocked(board, true);
});

test("a manager locks the chosen rooms and no others", async () => {
  const { manager, board, addBoard } = await schoolWithBoard();
  const chosen = await addBoard("A", { name: "Lab board" });
  await openAs(manager, "/devices");

  await tap("Choose rooms");
  await tap("Lab board");
  await tap("Lock");

  await expectShown("1 of 1 locked");
  expect([chosen, board].map(({ display }) => display.isLocked())).toEqual([true, false]);
});

test("Unlock all warns of the exam clocks that it would take down", async () => {
  const { manager, startSession } = await schoolWithBoard();
  await startSession({ examMode: true });
  await waitFor(async () =>
    expect((await manager.get("/devices")).body.items[0].exam).toBeTruthy(),
  );
  await openAs(manager, "/devices");
  await expectShown(/^Exam until /);

  await tap("Unlock all");

  await expectShown(/^1 board shows an exam clock/);
});

test("a board shuts down only once the user has agreed", async () => {
  const { manager, board, boardScreen, sentCommands } = await schoolWithBoard();
  await openAs(manager, boardScreen);
  await tap("Shut down");
  await expectShown("Shut down this board?");
  expect(await sentCommands()).toHaveLength(0);

  await tap("Shut down");

  await expectShown("Off");
  expect(board.power.shutdowns).toBe(1);
});

test("a shutdown that the board refuses is shown with its reason", async () => {
  const power = { shutDown: () => Promise.reject(new Error("Access denied")) };
  const { manager, boardScreen } = await schoolWithBoard({ power });
  await openAs(manager, boardScreen);

  await tap("Shut down");
  await expectShown("Shut down this board?");
  await tap("Shut down");

  await expectShown("The board did not shut down");
  await expectShown("The board's system refused to shut down: Access denied");
});

describe("'Device offline', after a refused shutdown", () => {
  async function refusedThenBack() {
    const school = await schoolWithBoard();
    await school.cutOff();
    await openAs(school.manager, school.boardScreen);
    await tap("Shut down");
    await expectShown("Device offline");
    await school.bringBack();
    await expectShown("Online");
    return school;
  }

  test("clears when the board returns", async () => {
    await refusedThenBack();

    await expectGone("Device offline");
  });

  test("does not come back when a colleague later shuts the board down", async () => {
    const { admin, board } = await refusedThenBack();

    await admin.post(`/devices/${board.device.id}/commands`, { type: "shutdown" });

    await expectShown("Off");
    expect(screen.queryAllByText("Device offline").length).toBe(0);
  });
});

test("someone else's pending command is followed until it ends", async () => {
  const { manager, teacher, board, boardScreen, cutOff, bringBack } = await schoolWithBoard();
  await cutOff();
  await manager.post(`/devices/${board.device.id}/commands`, { type: "lock" });
  await openAs(teacher, boardScreen);
  await expectShown("Pending");

  await bringBack();

  await expectShown("Done");
});

test("an open history shows a colleague's new command", async () => {
  const { manager, teacher, board, boardScreen } = await schoolWithBoard();
  await openAs(teacher, boardScreen);
  await expectShown("Nothing has been sent to this board yet");

  await manager.post(`/devices/${board.device.id}/commands`, { type: "lock" });

  await expectShown(/^Murat Kaya · /);
});

test("a manager is warned above the list of a board that could not lock", async () => {
  const { openDisplay } = await importInNode("@chalkbell/board/display/index.js");
  const environment = { platform: "linux", env: { WAYLAND_DISPLAY: "wayland-0" } };
  const { manager, boardScreen } = await schoolWithBoard({
    openDisplay: ({ now }) => openDisplay({ now, environment }),
  });
  await openAs(manager, boardScreen);
  await tap("Lock");
  await expectShown("This board should be locked, but is not");

  await goTo("/devices");

  await expectShown("1 board could not lock");
});

test("the code that the app gives for an offline board unlocks it", async () => {
  const { manager, board, boardScreen, cutOff } = await schoolWithBoard();
  await manager.post(`/devices/${board.device.id}/commands`, { type: "lock" });
  await expectLocked(board, true);
  await cutOff();
  await expectLocked(board, true);
  await openAs(manager, boardScreen);

  await tap("Get an unlock code");
  const code = await screen.findByText(/^\d{4} \d{4}$/);
  board.display.type(code.props.children.replace(" ", ""));

  await expectLocked(board, false);
});

test("a board in another time zone carries a warning", async () => {
  const { manager, boardScreen } = await schoolWithBoard({ timeZone: "Asia/Tokyo" });

  await openAs(manager, boardScreen);

  await expectShown("The board's time zone is Asia/Tokyo");
});

test("a message's progress names the board that has not had it", async () => {
  const { manager, addBoard, cutOff } = await schoolWithBoard();
  await addBoard("A");
  await cutOff();
  await openAs(manager, "/message");

  await fill("Text", "Fire drill at 10:40");
  await tap("Send");

  await expectShown("Shown on 1 of 2");
  await expectShown("Front board · Offline");
});

test("a message sent again after a lost reply makes one command", async () => {
  const { manager, sentCommands } = await schoolWithBoard();
  await openAs(manager, "/message");
  await fill("Text", "Fire drill at 10:40");
  server.setFault({ loseReplies: true, path: "/api/command-batches", times: 1 });
  await tap("Send");
  await expectShown("Cannot reach server");

  await tap("Send");

  await expectShown("Shown on 1 of 1");
  expect(await sentCommands()).toHaveLength(1);
});

test("offline, every control of a board is disabled", async () => {
  const { manager, boardScreen } = await schoolWithBoard();
  await openAs(manager, boardScreen);
  await expectShown("Online");

  server.setFault({ offline: true });

  await expectShown("Offline – device control unavailable");
  for (const name of ["Lock", "Unlock", "Send message", "Shut down"])
    expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("a saved list gives its states in the past tense", async () => {
  const { manager } = await schoolWithBoard();
  const phone = await openAs(manager, "/devices");
  await expectShown("Online");

  await restartOffline(phone, "/devices");
  await goTo("/devices");

  await expectShown("Was online");
  expect(screen.queryByText(/^Online$|^Seen just now$|1 online$/)).toBeNull();
});
