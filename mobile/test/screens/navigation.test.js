import { expectShown, goTo, openAs, screen, tap } from "../support/app.js";
import { newSchool } from "../support/server.js";

test("a link to an editor does not open it for a teacher", async () => {
  await openAs((await newSchool()).teacher);

  await goTo("/sessions/new");

  await expectShown("No exams scheduled");
});

test.each([
  ["admin", { hasAdminTab: true, hasPlus: true }],
  ["manager", { hasAdminTab: false, hasPlus: true }],
  ["teacher", { hasAdminTab: false, hasPlus: false }],
])("the home screen of a %s: %o", async (role, expected) => {
  await openAs((await newSchool())[role]);
  await expectShown("No exams scheduled");

  expect({
    hasAdminTab: screen.queryByText("Admin") !== null,
    hasPlus: screen.queryByLabelText("New session") !== null,
  }).toEqual(expected);
});

test("a crash in one screen offers a way back", async () => {
  const errorLog = jest.spyOn(console, "error").mockImplementation(() => {});
  await openAs((await newSchool()).manager, "/sessions/new?date=never");
  await expectShown("This screen stopped working");
  errorLog.mockRestore();

  await tap("Back");

  await expectShown("No exams scheduled");
});
