import { act, fireEvent } from "@testing-library/react-native";
import { expectGone, expectShown, fill, openAs, screen, tap } from "../support/app.js";
import { satExam } from "../support/sat-exam.js";
import { server } from "../support/server.js";

describe("manual entry", () => {
  test("a comma serves as a decimal point", async () => {
    const { teacher, ada, hrefOf, expectSaved } = await satExam({ correct: "W" });
    await openAs(teacher, hrefOf("enter"));

    await fill("Question 1", "7,5");
    await tap("Save and next");

    await expectSaved(ada, { score: 7.5 });
  });

  test("totals are entered one student after another", async () => {
    const { teacher, ada, berk, hrefOf, expectSaved } = await satExam();
    await openAs(teacher, hrefOf("enter"));
    await tap("Total only");

    await fill("Total score", "42");
    await tap("Save and next");
    await expectShown("Berk Tan");
    await fill("Total score", "0");
    await tap("Save and next");

    await expectSaved(ada, { score: 42, answers: [] });
    await expectSaved(berk, { score: 0, answers: [] });
  });

  test("holding a second letter enters a double mark", async () => {
    const { teacher, ada, hrefOf, expectSaved } = await satExam({ correct: "AB" });
    await openAs(teacher, hrefOf("enter"));
    await tap("Question 1, A");

    await act(async () => fireEvent(screen.getByLabelText("Question 1, C"), "longPress"));
    await tap("Save and next");

    await expectSaved(ada, { answers: ["*", ""], score: 0 });
  });

  test("a written mark above its question's points is refused beside its field", async () => {
    const { teacher, hrefOf } = await satExam({ correct: "WW" });
    await openAs(teacher, hrefOf("enter"));

    await fill("Question 2", "11");

    await expectShown("Enter 0 to 10");
    expect(screen.getByLabelText("Save and next")).toBeDisabled();
  });

  test("a student with nothing entered is not given 0 without a question", async () => {
    const { teacher, hrefOf } = await satExam();
    await openAs(teacher, hrefOf("enter"));

    await tap("Save and next");

    await expectShown("Nothing is entered for Ada Kaya");
    expect(server.requests).not.toContain("POST /api/results");
  });
});

describe("a result entered offline", () => {
  async function backAtList() {
    const exam = await satExam();
    await openAs(exam.teacher, exam.hrefOf("results"));
    await expectShown("Berk Tan");
    server.setFault({ offline: true });
    await tap("Berk Tan");
    await tap("Question 2, B");
    await tap("Save and next");
    await expectShown("Saved: Berk Tan");
    await tap("Back");
    return exam;
  }

  test("shows as waiting until the server is back", async () => {
    await backAtList();
    await expectShown("Waiting");

    server.setFault();

    await expectGone("Waiting");
  });

  test("is sent when the server is back", async () => {
    const { berk, expectSaved } = await backAtList();

    server.setFault();

    await expectSaved(berk, { score: 10 });
  });
});

describe("a saved result", () => {
  test("its history names the earlier author and the answer that changed", async () => {
    const { teacher, ada, hrefOf, mark } = await satExam({ correct: "AB" });
    await mark(ada, { marked: "A*" });
    await openAs(teacher, hrefOf("results"));
    await tap("Ada Kaya");
    await tap("Question 2, B");
    await tap("Save");
    await tap("Replace");
    await expectShown("Berk Tan");

    await tap("Ada Kaya");
    await tap("History");

    await expectShown("Question 2: 2 marks → B");
    await expectShown("Entered by Murat Kaya");
  });

  test("it is removed after a question", async () => {
    const { teacher, ada, hrefOf, mark, store } = await satExam();
    await mark(ada, { score: 30 });
    await openAs(teacher, hrefOf("results"));
    await tap("Ada Kaya");

    await tap("Remove result");
    await tap("Remove");

    await expectGone("30 / 50");
    expect(await store.results.count()).toBe(0);
  });

  test("a class's teacher with no duty can only read it", async () => {
    const { admin, addStaff, classGroup, ada, session, mark } = await satExam();
    const classTeacher = await addStaff("teacher");
    const { body } = await admin.get(`/classes/${classGroup.id}`);
    await admin.put(`/classes/${classGroup.id}`, { ...body, teacherIds: [classTeacher.id] });
    await mark(ada, { marked: "ABC--" });
    await openAs(classTeacher, `/sessions/${session.id}`);

    await tap("Results");
    await tap("Ada Kaya");

    await expectShown("Entered by Murat Kaya");
    expect(screen.queryByLabelText(/^(Save|Remove result)/)).toBeNull();
  });
});
