import { DAY_MS } from "@chalkbell/shared/time.js";
import { timeoutManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import {
  expectGone,
  expectShown,
  fill,
  goTo,
  launch,
  mount,
  openAs,
  screen,
  tap,
} from "../support/app.js";
import {
  clearanceOf,
  hideKeyboard,
  layOut,
  moveTo,
  pressBack,
  setInsets,
  showKeyboard,
  swipeBack,
} from "../support/native-events.js";
import { phoneOf } from "../support/phone.js";
import { newSchool, server } from "../support/server.js";

// In this file a read is polled only when a test calls these.
const polls = new Set();
timeoutManager.setTimeoutProvider({
  setTimeout,
  clearTimeout,
  setInterval(poll) {
    polls.add(poll);
    return poll;
  },
  clearInterval: (poll) => polls.delete(poll),
});

/** A real keychain answers later than React can draw a screen. */
function withSlowKeychain({ secureStorage, ...phone }) {
  const getItem = (key) => delay(200).then(() => secureStorage.getItem(key));
  return { ...phone, secureStorage: { ...secureStorage, getItem } };
}

async function typingInPanel() {
  const { manager, addExam } = await newSchool();
  await openAs(manager, `/exams/${(await addExam()).id}/key`);
  await tap("Type or paste answers");
  await fill("Answers", "ABD");
}

describe("going back", () => {
  test("the back button closes an open panel", async () => {
    await openAs((await newSchool()).teacher);
    await tap("Account");
    await expectShown("Sign out");

    await pressBack();

    await expectGone("Sign out");
  });

  test("the back button asks before it leaves a changed form", async () => {
    await openAs((await newSchool()).teacher, "/account/password");
    await fill("Current password", "half typed");

    await pressBack();

    await expectShown("Keep editing");
  });

  test("the back button asks before it closes a changed panel", async () => {
    await typingInPanel();

    await pressBack();

    await expectShown("Keep editing");
  });

  test("the back button closes a dialog and not the panel beneath", async () => {
    await typingInPanel();
    await tap("Close");
    await expectShown("Keep editing");

    await pressBack();

    expect(screen.getByLabelText("Answers")).toHaveDisplayValue("ABD");
  });

  test("iOS's swipe asks before it leaves a changed form, also in a nested stack", async () => {
    await openAs((await newSchool()).admin, "/manage/subjects/new");
    await fill("Name", "Lat");

    await swipeBack(screen.getByLabelText("Name"));

    await tap("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lat");
  });
});

describe.each([
  ["a page", "Save", async () => openAs((await newSchool()).teacher, "/account/password")],
  ["a panel", "Fill in", typingInPanel],
])("the main button of %s", (_place, label, open) => {
  afterEach(hideKeyboard);

  test("rises above the keyboard", async () => {
    await open();
    await layOut(await screen.findByText(label));

    await showKeyboard(300);

    expect(clearanceOf(screen.getByText(label), "paddingBottom")).toBe(300);
  });

  test("keeps clear of the home bar", async () => {
    await open();

    setInsets({ bottom: 48 });

    expect(clearanceOf(await screen.findByText(label), "paddingBottom")).toBeGreaterThanOrEqual(48);
  });
});

test("a header keeps clear of the status bar", async () => {
  await openAs((await newSchool()).teacher);

  setInsets({ top: 59 });

  expect(clearanceOf(screen.getByLabelText("Account"), "paddingTop")).toBeGreaterThanOrEqual(59);
});

test("a screen reader cannot reach the screen behind a panel", async () => {
  await openAs((await newSchool()).teacher);
  const behind = await screen.findByText("No exams scheduled");

  await tap("Account");

  expect(behind).not.toBeVisible();
});

describe("the list of devices", () => {
  test.each([
    ["is polled while it is shown", () => {}, true],
    ["is not polled under another tab", () => tap("Plans"), false],
    ["is not polled under another screen", () => goTo("/unsent"), false],
    ["is not polled in the background", () => moveTo("background"), false],
  ])("%s", async (_name, leave, isPolled) => {
    const { http } = await openAs((await newSchool()).teacher, "/devices");
    await expectShown("No boards yet");
    await leave();
    const request = jest.spyOn(http, "request");

    [...polls].forEach((poll) => poll());

    await delay(0);
    expect(request.mock.calls.some(([{ url }]) => url === "/api/devices")).toBe(isPolled);
  });
});

test("coming back from the background shows what changed meanwhile", async () => {
  const { admin, addRoom } = await newSchool();
  await openAs(admin, "/admin");
  await expectShown("1 of 6 steps done");
  await moveTo("background");
  await addRoom();

  await moveTo("active");

  await expectShown("2 of 6 steps done");
});

test("a licence that ended while the app was in the background blocks it on return", async () => {
  const licenceExpires = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
  await openAs((await newSchool({ licenceExpires })).teacher);
  await moveTo("background");
  jest.useFakeTimers({ now: Date.now() + 3 * DAY_MS });

  await moveTo("active");

  jest.useRealTimers();
  expect(screen.getByText(/^Licence inactive/)).toBeOnTheScreen();
});

test("the first screen still follows the server after Android mounts the running app again", async () => {
  const { admin, addSession } = await newSchool();
  const root = await launch(withSlowKeychain(await phoneOf(admin)));
  screen.unmount();
  server.requests.length = 0;
  await mount(root);
  await waitFor(() => expect(server.requests).toContain("GET /api/me"));
  await expectShown("No exams scheduled");
  await addSession({ start: new Date().toISOString() });

  await moveTo("active");

  await expectGone("No exams scheduled");
});
