import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { choose, expectGone, expectShown, fill, openAs, screen, tap } from "../support/app.js";
import { newSchool, server } from "../support/server.js";

/** 9A and 10A sit an exam that the teacher supervises. With `correct`, it has that key, at 10 points each. */
async function examSession({ correct, inDays = 1, students = 2 } = {}) {
  const { markingBuilders } = await importInNode("@chalkbell/dev/support/marking-builders.js");
  const school = await newSchool();
  const { addKey, addResult } = markingBuilders(school);
  const ninth = await school.addClass({ name: "9A", students });
  const tenth = await school.addClass({ name: "10A", students: 1 });
  const outcome = await school.addOutcome({ code: "M.9.1", text: "Sets" });
  const room = await school.addRoom({ name: "A101" });
  const marker = await school.addStaff("teacher");
  const { id: examId } = await school.addExam({
    classIds: [ninth.id, tenth.id],
    subjectIds: [outcome.subjectId],
  });
  const session = await school.addSession({
    examId,
    roomIds: [room.id],
    start: school.at("09:00", { inDays }),
    supervisorIds: [school.teacher.id],
    markerIds: [marker.id],
  });
  const savedKeys = () => school.store.answerKeys.all({ examId });

  return {
    ...school,
    ninth,
    tenth,
    outcome,
    marker,
    key: correct && (await addKey({ examId, correct })),
    keyPath: `/exams/${examId}/key`,
    sessionPath: `/sessions/${session.id}`,
    mark: (place, marked) => addResult({ examId, studentId: ninth.studentIds[place], marked }),
    savedKeys,
    saved: async (field) => (await savedKeys())[0].questions.map((question) => question[field]),
  };
}

async function paste(text) {
  await tap("Type or paste answers");
  await fill("Answers", text);
  await tap("Fill in");
}

async function saveKey() {
  await tap("Save");
  await expectShown("Answer key saved");
}

describe("the answer key", () => {
  test("a marker pastes a new key", async () => {
    const { marker, keyPath, saved } = await examSession();
    await openAs(marker, keyPath);

    await paste("1-a 2-b 3-d");
    await saveKey();

    expect(await saved("correct")).toEqual(["A", "B", "D"]);
  });

  test("an unclear paste is explained beside its field", async () => {
    const { manager, keyPath } = await examSession();
    await openAs(manager, keyPath);

    await paste("ab-de");

    await expectShown(/A question may be skipped at “AB-DE”/);
  });

  test("saving names the questions that have no answer", async () => {
    const { manager, keyPath } = await examSession();
    await openAs(manager, keyPath);

    await tap("Begin with blank questions");
    await fill("Questions", "4");
    await tap("Done");
    await tap("Question 2, C");
    await tap("Save");

    await expectShown("Questions 1, 3–4 have no answer yet.");
  });

  test("an outcome is set for a range of questions", async () => {
    const { manager, keyPath, outcome, saved } = await examSession({ correct: "ABC" });
    await openAs(manager, keyPath);

    await tap("Points and outcomes");
    await fill("From question", "2");
    await choose("Outcome", "M.9.1 · Sets");
    await tap("Apply");
    await saveKey();

    expect(await saved("outcomeId")).toEqual([null, outcome.id, outcome.id]);
  });

  test("voiding a question says how many scores will change before anything is saved", async () => {
    const { manager, keyPath, mark, saved } = await examSession({ correct: "AB", inDays: -1 });
    await mark(0, "AB");
    await mark(1, "AC");
    await openAs(manager, keyPath);

    await tap("Edit question 2, 10 pts");
    const voiding = await screen.findByLabelText("Void this question");
    await act(async () => fireEvent(voiding, "valueChange", true));
    await tap("Done");
    await tap("Save");

    await expectShown("1 score will change, out of 2.");
    expect(await saved("voided")).toEqual([false, false]);
  });

  test("adding a question warns that printed sheets will go out of date", async () => {
    const { manager, keyPath, sessionPath } = await examSession({ correct: "AB" });
    await manager.get(`${sessionPath}/print/answer-sheets`).expect(200);
    await openAs(manager, keyPath);

    await paste("ABC");
    await tap("Save");

    await expectShown(/^3 printed answer sheets will go out of date/);
  });

  test("another paper takes the classes that leave the first", async () => {
    const { manager, keyPath, ninth, tenth, savedKeys } = await examSession({ correct: "AB" });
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
    const { manager, marker, key, keyPath, saved } = await examSession({ correct: "AB" });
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
    const { manager, keyPath } = await examSession({ correct: "AB" });
    await openAs(manager, keyPath);
    await tap("Question 1, E");
    server.setFault({ offline: true });

    await tap("Save");

    await expectShown(/What you entered is still here/);
    expect(screen.getByLabelText("Question 1, E")).toBeChecked();
  });

  test("before their session a supervisor sees no correct answer", async () => {
    const { teacher, keyPath } = await examSession({ correct: "D" });

    await openAs(teacher, keyPath);

    await expectShown("The correct answers show once your session starts");
    expect(screen.queryByText("D")).toBeNull();
  });

  test("once it has started a supervisor reads the key, and cannot change it", async () => {
    const { teacher, keyPath } = await examSession({ correct: "D", inDays: -1 });

    await openAs(teacher, keyPath);

    await expectShown("D");
    expect(screen.queryByLabelText("Question 1, A")).toBeNull();
  });
});

describe("the answer sheets", () => {
  async function studentsShared({ documents }) {
    await expectShown("PDF made");
    const [{ html }] = documents.sharePdf.mock.lastCall;
    return new Set(html.match(/Student \d+/g)).size;
  }

  test("one tap shares a room's sheets", async () => {
    const { manager, teacher, sessionPath } = await examSession({ correct: "AB" });
    const { seats } = (await manager.post(`${sessionPath}/seating/auto`)).body;
    await manager.put(`${sessionPath}/seating`, { version: 0, seats }).expect(200);
    const phone = await openAs(teacher, `${sessionPath}/answer-sheets`);

    await tap("A101");

    expect(await studentsShared(phone)).toBe(3);
  });

  test("more than 60 sheets are shared in parts", async () => {
    const { manager, sessionPath } = await examSession({ correct: "AB", students: 62 });
    const phone = await openAs(manager, `${sessionPath}/answer-sheets`);

    await tap("9A");
    await tap("Sheets 61–62");

    expect(await studentsShared(phone)).toBe(2);
  });

  test("a missing key is written on the way to printing", async () => {
    const { manager, sessionPath } = await examSession();
    await openAs(manager, `${sessionPath}/answer-sheets`);

    await tap("Write the answer key");
    await paste("AB");
    await saveKey();

    await expectShown("By class");
    await expectGone("No key");
  });
});
