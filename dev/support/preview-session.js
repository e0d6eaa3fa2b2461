const PHONE_SCREEN = { width: 390, height: 844 };

/** The browser preview in a phone-sized window of its own. */
export async function openPreview(browser, url, options) {
  const context = await browser.newContext({
    viewport: PHONE_SCREEN,
    baseURL: url,
    locale: "en-GB",
    ...options,
  });
  const page = await context.newPage();
  await page.goto("/", { timeout: 0 });
  return page;
}

/** Signs in as a user does. `newPassword` replaces a temporary one. */
export async function signInToPreview(page, { code, username, password, newPassword }) {
  await page.getByRole("textbox").fill(code);
  const [popUp] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("textbox").press("Enter"),
  ]);

  await popUp.fill("[name=username]", username);
  await popUp.fill("[name=password]", password);
  await popUp.click("button");
  if (newPassword) {
    await popUp.fill("[name=newPassword]", newPassword);
    await popUp.fill("[name=confirmPassword]", newPassword);
    await popUp.click("button");
  }
  await page.waitForURL((address) => address.pathname !== "/sign-in");
}
