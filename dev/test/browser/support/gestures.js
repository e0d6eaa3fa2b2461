const HOLD_MS = 700;

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** What a user does on a page of the browser preview, by the words that they see or hear. */
export function gesturesOn(page) {
  // Screens below the open one stay in the page, hidden. Of several matches, the last is on top.
  const find = (name) =>
    page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last();

  const tap = (name) => find(name).click();

  /** Taps, and gives the page's `event` that the tap causes. */
  async function tapFor(event, name) {
    const [caused] = await Promise.all([page.waitForEvent(event), tap(name)]);
    return caused;
  }

  async function drag(from, to) {
    await from.hover();
    await page.mouse.down();
    await page.waitForTimeout(HOLD_MS);
    await page.mouse.move(...(await centreOf(to)), { steps: 10 });
    await page.mouse.up();
  }

  return {
    find,
    tap,
    tapFor,
    drag,
    see: (name) => find(name).waitFor(),
    fill: (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text),
  };
}
