import { getLinkingURL } from "expo-linking";
import { expect, test, vi } from "vitest";
import { redirectSystemPath } from "../../app/+native-intent.js";
import { signInBrowser } from "../../src/services/phone/sign-in-browser.js";

vi.mock("expo-auth-session", () => ({}));
vi.mock("expo-linking", () => ({ getLinkingURL: vi.fn(), addEventListener() {} }));

const REDIRECT = "chalkbell://sign-in?code=abc&state=def";

test("sign-in hears of the redirect that brought a killed app back", () => {
  getLinkingURL.mockReturnValue(REDIRECT);
  const listener = vi.fn();

  signInBrowser.onLink(listener);

  expect(listener).toHaveBeenCalledWith(REDIRECT);
});

test("the router starts at home when the redirect launches the app", () => {
  expect(redirectSystemPath({ path: REDIRECT, initial: true })).toBe("/");
});

test("the router stays where it is when the redirect reaches a running app", () => {
  expect(redirectSystemPath({ path: REDIRECT, initial: false })).toBeNull();
});
