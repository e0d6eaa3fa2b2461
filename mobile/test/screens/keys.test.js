import { waitFor } from "@testing-library/react-native";
import { choose, expectShown, fill, openAs, screen, tap, turnOn } from "../support/app.js";
import { examForKeys, paste, saveKey } from "../support/keys.js";
import { server } from "../support/server.js";

test("a marker pastes a new key", async () => {
  const { marker, keyPath, saved } = await examForKeys();
  await openAs(marker, keyPath);

  await paste("1-a 2-b 3-d");
  await saveKey();

  expect(await saved("correct")).toEqual(["A", "B", "D"]);
});

test("an unclear paste is explained beside its field", async () => {
  const { manager, keyPath } = await examForKeys();
  await openAs(manager, keyPath);

  await paste("ab-de");

  await expectShown(/A question may be skipped at “AB-DE”/);
});

test("saving names the questions that have no answer", async () => {
  const { manager, keyPath } = await examForKeys();
  await openAs(manager, keyPath);

  await tap("Begin with blank questions");
  await fill("Questions", "4");
  await tap("Done");
  await tap("Question 2, C");
  await tap("Save");

  await expectShown("Questions 1, 3–4 have no answer yet.");
});

test("an outcome is set for a range of questions", async () => {
  const { manager, keyPath, outcome, saved } = await examForKeys({ correct: "ABC" });
  await openAs(manager, keyPath);

  await tap("Points and outcomes");
  await fill("From question", "2");
  await choose("Outcome", "M.9.1 · Sets");
  await tap("Apply");
  await saveKey();

  expect(await saved("outcomeId")).toEqual([null, outcome.id, outcome.id]);
});

test("voiding a question says how many scores will change before anything is saved", async () => {
  const { manager, keyPath, mark, saved } = await examForKeys({ correct: "AB", inDays: -1 });
  await mark(0, "AB");
  await mark(1, "AC");
  await openAs(manager, keyPath);

  await tap("Edit question 2, 10 pts");
  await turnOn("Void this question");
  await tap("Done");
  await tap("Save");

  await expectShown("1 score will change, out of 2.");
  expect(await saved("voided")).toEqual([false, false]);
});

test("adding a question warns that printed sheets will go out of date", async () => {
  const { manager, keyPath, sessionPath } = await examForKeys({ correct: "AB" });
  await manager.get(`${sessionPath}/print/answer-sheets`).expect(200);
  await openAs(manager, keyPath);

  await paste("ABC");
  await tap("Save");

  await expectShown(/^3 printed answer sheets will go out of date/);
});

test("another paper takes the classes that leave the first", async () => {
  const { manager, keyPath, ninth, tenth, savedKeys } = await examForKeys({ correct: "AB" });
  await openAs(manager, keyPath);

  await tap("More options");
  await tap("Add another paper");
  await choose("Classes on this paper", ["9A"]);
  await fill("Name of this paper", "Grade 9");
  await tap("Done");
  await tap("Save and next");
  await expectShown("This paper is for 10A.");
  await paste("E");
  await tap("Save");

  await waitFor(async () =>
    expect(await savedKeys()).toMatchObject([{ classIds: [tenth.id] }, { classIds: [ninth.id] }]),
  );
});

test("two people's changes to different questions are both kept", async () => {
  const { manager, marker, key, keyPath, saved } = await examForKeys({ correct: "AB" });
  await openAs(manager, keyPath);
  await tap("Question 1, E");
  const questions = [key.questions[0], { ...key.questions[1], correct: "D" }];
  await marker.put(`/answer-keys/${key.id}`, { ...key, questions }).expect(200);

  await tap("Save");
  await tap("Keep mine");
  await saveKey();

  expect(await saved("correct")).toEqual(["E", "D"]);
});

test("a save that cannot reach the server keeps the edits", async () => {
  const { manager, keyPath } = await examForKeys({ correct: "AB" });
  await openAs(manager, keyPath);
  await tap("Question 1, E");
  server.setFault({ offline: true });

  await tap("Save");

  await expectShown(/What you entered is still here/);
  expect(screen.getByLabelText("Question 1, E")).toBeChecked();
});

test("before their session a supervisor sees no correct answer", async () => {
  const { teacher, keyPath } = await examForKeys({ correct: "D" });

  await openAs(teacher, keyPath);

  await expectShown("The correct answers show once your session starts");
  expect(screen.queryByText("D")).toBeNull();
});

test("once it has started a supervisor reads the key, and cannot change it", async () => {
  const { teacher, keyPath } = await examForKeys({ correct: "D", inDays: -1 });

  await openAs(teacher, keyPath);

  await expectShown("D");
  expect(screen.queryByLabelText("Question 1, A")).toBeNull();
});
