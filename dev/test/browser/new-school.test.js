import { readFile } from "node:fs/promises";
import path from "node:path";
import { dateAfter, dateIn } from "@chalkbell/shared/time.js";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { launchChromium } from "../../support/chromium.js";
import { openPreview, signInToPreview } from "../../support/preview-session.js";
import { startDeployment } from "./support/deployment.js";
import { gesturesOn } from "./support/gestures.js";

const SAMPLES = path.join(import.meta.dirname, "../../../backend/test/fixtures/imports");

// With an empty cache, the bundler transforms the whole app.
const EXPORT_MS = 600_000;

let browser;
let deployment;

beforeAll(async () => {
  deployment = await startDeployment();
  browser = await launchChromium();
}, EXPORT_MS);

afterAll(async () => {
  await browser?.close();
  await deployment?.stop();
});

const expectedRows = async (sample) =>
  JSON.parse(await readFile(path.join(SAMPLES, `${sample}.expected.json`), "utf8")).rows;

const sorted = (records, field) => records.map((record) => record[field]).toSorted();

async function firstSignIn(login) {
  const page = await openPreview(browser, deployment.url);
  onTestFinished(() => page.context().close());
  await signInToPreview(page, { ...login, newPassword: "a password of my own" });
  return gesturesOn(page);
}

async function chooseSample({ tap, tapFor }, checklistStep, sample) {
  await tap(checklistStep);
  const picker = await tapFor("filechooser", "Choose a file");
  await picker.setFiles(path.join(SAMPLES, sample));
}

async function saveImport({ tap, see }) {
  await see("To add");
  await tap("Save");
  await see("The import is saved");
}

async function importSample(admin, checklistStep, sample) {
  await chooseSample(admin, checklistStep, sample);
  await saveImport(admin);
  await admin.tap("Done");
}

async function addRooms({ tap, fill, see }, count) {
  await tap("Add the rooms");
  await fill("Name", "A101");
  await fill("How many", String(count));
  await tap("Save");
  await see(`Rooms: ${count}`);
}

async function scheduleForWholeSchool({ tap, fill }, title) {
  await tap("Exams");
  await tap("New session");
  await fill("Title", title);
  await tap(/^Date: /);
  await fill("Date", dateAfter(dateIn(new Date(), "UTC"), 7));
  await tap("Done");
  for (const picker of ["Classes: Choose", "Rooms: Choose"]) {
    await tap(picker);
    await tap("Select all");
    await tap("Done");
  }
  await tap("Save and seat");
}

/** Gives the two students' names, as they sit afterwards. */
async function swapFirstTwoSeats({ find, drag, see }) {
  const seat = (col) => find(new RegExp(`^Row 1, column ${col}: `));
  const occupant = async (col) => (await seat(col).getAttribute("aria-label")).split(/: |, /)[2];
  const [first, second] = [await occupant(1), await occupant(2)];

  await drag(seat(1), seat(2));
  await see(new RegExp(`^Row 1, column 1: ${second},`));
  return [second, first];
}

/** The preview opens the page in a tab, where a phone would print it to PDF. */
async function share({ tapFor }, button) {
  const printed = await tapFor("popup", button);
  await printed.waitForURL(/^blob:/);
  return printed;
}

test("a new administrator gets from an e-Okul class list to a seated and printed exam", async () => {
  const { login } = await deployment.addInstitution("EXAM");
  const admin = await firstSignIn(login);

  await admin.tap("Admin");
  await importSample(admin, "Import the students", "students-eokul.xls");
  await addRooms(admin, 30);
  await scheduleForWholeSchool(admin, "Mathematics, term exam");
  await admin.tap("Auto-seat");
  await admin.see("900 / 900 seats");
  await admin.see("No classmates side by side");
  const swapped = await swapFirstTwoSeats(admin);
  await admin.tap("Save");
  await admin.find("Undo").waitFor({ state: "hidden" });
  await admin.tap("Share as PDF");
  const plan = await share(admin, "Seating plan");

  const printedNames = await plan.locator(".seat b").allInnerTexts();
  expect(printedNames.slice(0, 2)).toEqual(swapped);
  expect(printedNames.toSorted()).toEqual(
    sorted(await expectedRows("students-eokul.xls"), "fullName"),
  );
});

test("a school is set up from the sample files of all four kinds, through the screens alone", async () => {
  const { login, store } = await deployment.addInstitution("SETUP");
  const admin = await firstSignIn(login);

  await admin.tap("Admin");
  await importSample(admin, "Import the students", "students-eokul.xls");
  await importSample(admin, "Import the staff", "staff-eokul.xls");
  await admin.tap("Leave");

  await chooseSample(admin, "Import the outcomes", "outcomes-yearly-plan.xlsx");
  await admin.tap("Add a subject");
  await admin.fill("Name", "Mathematics");
  await admin.tap("Save");
  await admin.tap("Subject: Choose");
  await admin.tap("Mathematics");
  await saveImport(admin);
  await admin.tap("Done");

  await importSample(admin, "Import the timetable", "timetable-asc.xml");

  await admin.see("5 of 6 steps done");
  const staff = (await store.users.all()).filter((user) => user.username !== login.username);
  for (const [records, sample, field] of [
    [await store.students.all(), "students-eokul.xls", "fullName"],
    [staff, "staff-eokul.xls", "displayName"],
    [await store.outcomes.all(), "outcomes-yearly-plan.xlsx", "code"],
    [await store.lessons.all(), "timetable-asc.xml", "startTime"],
  ]) {
    expect(sorted(records, field), sample).toEqual(sorted(await expectedRows(sample), field));
  }
});
