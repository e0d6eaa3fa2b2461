import path from "node:path";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { createChalkbell } from "../../src/Chalkbell.js";
import { phoneOf } from "./phone.js";
import { server } from "./server.js";

export { screen };

const routes = getMockContext(path.join(__dirname, "../../app"));

export async function mount(Chalkbell) {
  render(<Chalkbell />);
  await screen.findAllByRole(/heading|button/);
}

/** Starts the whole app on this phone, and gives its root. To kill it, call `screen.unmount()`. */
export async function launch(phone) {
  const Chalkbell = createChalkbell({ routes, phone });
  await mount(Chalkbell);
  return Chalkbell;
}

/** Waits until the read of `path` is saved, then kills the app and starts it with no network. */
export async function restartOffline(phone, path) {
  await waitFor(() => expect([...phone.storage.rows.keys()].join()).toContain(`"${path}"`));
  screen.unmount();
  server.setFault({ offline: true });
  await launch(phone);
}

export const goTo = (href) => act(async () => router.push(href));

/** Starts the app signed in as this user, at `href` if given. Gives the phone. */
export async function openAs(user, href, standIns) {
  const phone = await phoneOf(user, standIns);
  await launch(phone);
  if (href) await goTo(href);
  return phone;
}

/** Presses what has this label or text. Of several, the last is on top, as in a dialog. */
export async function tap(name) {
  const target = await waitFor(() => {
    const [found] = [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)].slice(-1);
    if (!found) throw new Error(`Nothing on the screen is called ${name}`);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => void fireEvent.press(target));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function searchFor(text) {
  const field = await screen.findByPlaceholderText("Search");
  await act(async () => fireEvent.changeText(field, text));
}

export async function turnOn(label) {
  const toggle = await screen.findByLabelText(label);
  await act(async () => fireEvent(toggle, "valueChange", true));
}

const openPicker = (label) => tap(new RegExp(`^${label}: `));

/** Picks one option of a ChoiceEntry or ChoicePill, or several when given an array. */
export async function choose(label, options) {
  await openPicker(label);
  for (const option of [options].flat()) await tap(option);
  if (Array.isArray(options)) await tap("Done");
}

/** Picks a date ("2027-01-07") or a time ("09:30"). */
export async function pickMoment(label, value) {
  await openPicker(label);
  await fill("Picker", value);
}

export const expectShown = async (text) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export const expectGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
