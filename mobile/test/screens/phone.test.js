import { focusManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import { delay } from "es-toolkit";
import { AppState, DeviceEventEmitter } from "react-native";
import {
  expectGone,
  expectShown,
  fill,
  launch,
  mount,
  openAs,
  screen,
  tap,
} from "../support/app.js";
import { phoneOf } from "../support/phone.js";
import { newSchool, server } from "../support/server.js";

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

const moveTo = (state) => act(async () => appStateListeners.forEach((listener) => listener(state)));

const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

/** A real keychain answers later than React can draw a screen. */
function withSlowKeychain({ secureStorage, ...phone }) {
  const getItem = (key) => delay(200).then(() => secureStorage.getItem(key));
  return { ...phone, secureStorage: { ...secureStorage, getItem } };
}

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

test("a screen reader cannot reach the screen behind a panel", async () => {
  await openAs((await newSchool()).teacher);
  const behind = await screen.findByText("No exams scheduled");

  await tap("Account");

  expect(behind).not.toBeVisible();
});

test("reads are told to stop polling while the app is in the background", async () => {
  await openAs((await newSchool()).teacher);

  await moveTo("background");

  expect(focusManager.isFocused()).toBe(false);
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
