import { expect, test } from "vitest";
import { instant, loneBoard, rule } from "./support/lone-board.js";

const EXAM = {
  id: "exam",
  title: "Physics",
  start: instant("11:30").toISOString(),
  end: instant("12:30").toISOString(),
};

test.each([
  ["2027-01-12T11:59:59+03:00", false],
  ["2027-01-12T12:00:00+03:00", true],
])("at %s a lock at 12:00 has run: %s", async (time, locked) => {
  const board = await loneBoard({ rules: [rule("lock", "12:00")] });

  await board.reach(time);

  expect(board.view().locked).toBe(locked);
});

test("a rule does not run on a day that it leaves out", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00", { days: [1, 3] })] });

  await board.reach("12:00");

  expect(board.view().locked).toBe(false);
});

test("a rule runs again the next day", async () => {
  const board = await loneBoard({ rules: [rule("shutdown", "17:00")] });

  await board.reach("17:00", "2027-01-13T17:00+03:00");

  expect(board.power.shutdowns).toBe(2);
});

test("a rule does not run twice when the clock is set back", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00")] });
  await board.reach("12:00");
  await board.command("unlock");

  await board.reach("11:50", "12:00", "12:05");

  expect(board.view().locked).toBe(false);
});

test("a shutdown rule does not run again when the board is back on within its minute", async () => {
  const board = await loneBoard({ rules: [rule("shutdown", "17:00")] });
  await board.reach("17:00");

  await board.switchOnAt("17:00:40");

  expect(board.power.shutdowns).toBe(1);
});

test("rules still run after the clock was years ahead for a while", async () => {
  const board = await loneBoard({ rules: [rule("shutdown", "17:00")] });

  await board.reach("2035-06-05T09:00Z", "16:59", "17:00");

  expect(board.power.shutdowns).toBe(1);
});

test.each([
  ["12:05", true],
  ["13:05", false],
])(
  "a board switched on at %s takes up the newest of a 12:00 lock and a 13:00 unlock",
  async (time, locked) => {
    const board = await loneBoard({ rules: [rule("unlock", "13:00"), rule("lock", "12:00")] });

    await board.switchOnAt(time);

    expect(board.view().locked).toBe(locked);
  },
);

test("a board that slept skips the shutdown and the message that it missed", async () => {
  const board = await loneBoard({ rules: [rule("shutdown", "17:00"), rule("message", "08:28")] });

  await board.reach("2027-01-13T08:30+03:00");

  expect([board.power.shutdowns, board.view().message]).toEqual([0, null]);
});

test("a missed lock is not taken up when a command came after it", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00")] });
  await board.command("unlock", { issuedAt: instant("12:03").toISOString() });

  await board.reach("12:05");

  expect(board.view().locked).toBe(false);
});

test("an unlock from before a missed lock does not undo it", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00")] });
  await board.switchOnAt("12:05");

  const failure = await board.command("unlock", { issuedAt: instant("11:58").toISOString() });

  expect([failure.code, board.view().locked]).toEqual(["command_overtaken", true]);
});

test("a time from before the board had the rule does not count", async () => {
  const board = await loneBoard({ start: "12:00:30", rules: [rule("lock", "12:00")] });

  await board.switchOnAt("12:10");

  expect(board.view().locked).toBe(false);
});

test("a rule that is moved to an earlier time waits for the next day", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00", { id: "lunch" })] });
  await board.reach("11:00");

  await board.receive({ rules: [rule("lock", "10:00", { id: "lunch", version: 2 })] });
  await board.reach("12:00");

  expect(board.view().locked).toBe(false);
});

test("of a lock and an unlock at one time, the lock wins", async () => {
  const board = await loneBoard({ rules: [rule("lock", "12:00"), rule("unlock", "12:00")] });

  await board.reach("12:00");

  expect(board.view().locked).toBe(true);
});

test.each([
  ["skips", "Europe/Berlin", "02:30", "2027-03-28", 1],
  ["repeats", "Europe/Berlin", "02:30", "2027-10-31", 0],
  ["skips", "America/New_York", "02:30", "2027-03-14", 7],
  ["repeats", "America/New_York", "01:30", "2027-11-07", 5],
])(
  "a time that daylight saving %s in %s runs once",
  async (_change, timeZone, time, date, utcHour) => {
    const rules = [rule("message", time, { days: [0] })];
    const board = await loneBoard({ start: `${date}T00:00Z`, timeZone, rules });

    const ranAt = [];
    for (let hour = 0; hour < 10; hour += 1) {
      await board.reach(`${date}T0${hour}:30Z`);
      if (board.view().message) ranAt.push(hour);
    }

    expect(ranAt).toEqual([utcHour]);
  },
);

test("a shutdown rule is skipped during an exam", async () => {
  const board = await loneBoard({ exams: [EXAM], rules: [rule("shutdown", "12:00")] });

  await board.reach("12:00", "12:30");

  expect(board.power.shutdowns).toBe(0);
});

test("an unlock rule waits for the end of the exam", async () => {
  const board = await loneBoard({ exams: [EXAM], rules: [rule("unlock", "12:00")] });
  await board.command("lock");

  await board.reach("12:00");
  expect(board.view()).toMatchObject({ locked: true, exam: { title: "Physics" } });

  await board.reach("12:30");
  expect(board.view().locked).toBe(false);
});

test("a board stays locked after an exam during which a lock rule ran", async () => {
  const board = await loneBoard({ exams: [EXAM], rules: [rule("lock", "12:00")] });

  await board.reach("12:00", "12:30");

  expect(board.view()).toMatchObject({ locked: true, exam: null });
});

test("Unlock ends exam mode, also after a restart", async () => {
  const board = await loneBoard({ start: "11:40", exams: [EXAM] });

  await board.command("unlock");
  await board.switchOnAt("11:45");

  expect(board.view()).toMatchObject({ locked: false, exam: null });
});

test("an unlock that was sent before the exam started does not end it", async () => {
  const board = await loneBoard({ start: "11:32", exams: [EXAM] });

  await board.command("unlock", { issuedAt: instant("11:28").toISOString() });

  expect(board.view().exam).toMatchObject({ title: "Physics" });
});

test("a message appears over the exam clock for its seconds", async () => {
  const board = await loneBoard({ start: "11:40", exams: [EXAM] });
  await board.command("message", { payload: { text: "Question 7", seconds: 30 } });

  await board.reach("11:40:29");
  expect(board.view()).toMatchObject({
    exam: { title: "Physics" },
    message: { text: "Question 7" },
  });

  await board.reach("11:40:30");
  expect(board.view().message).toBeNull();
});
