import { act, fireEvent, waitFor } from "@testing-library/react-native";
import {
  expectGone,
  expectShown,
  fill,
  goTo,
  launch,
  openAs,
  screen,
  tap,
} from "../support/app.js";
import { satExam } from "../support/sat-exam.js";
import { server } from "../support/server.js";

describe("scanning", () => {
  async function settleDoubt() {
    const { teacher, ada, hrefOf, photoOf, expectSaved } = await satExam({ correct: "AB" });
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.inView.push(await photoOf(ada, ["A", "BD"]));
    await tap("Take photo");
    await expectShown("10 / 20");
    await tap("Question 2, B");
    return { ada, expectSaved };
  }

  test("settling a doubt changes the live score", async () => {
    await settleDoubt();

    await expectShown("20 / 20");
  });

  test("a doubt is saved as it was settled", async () => {
    const { ada, expectSaved } = await settleDoubt();

    await tap("Save and next");

    await expectSaved(ada, { answers: ["A", "B"] });
  });

  test("'Save and next' opens the camera again", async () => {
    const { teacher, ada, berk, hrefOf, photoOf } = await satExam();
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.inView.push(await photoOf(ada, ["A"]), await photoOf(berk, ["B"]));
    await tap("Take photo");

    await tap("Save and next");

    await expectShown("Berk Tan");
    await expectShown("Sheet 2 of 3 · 9A");
  });

  test("a photo is deleted once its result is saved", async () => {
    const { teacher, ada, hrefOf, photoOf } = await satExam();
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.inView.push(await photoOf(ada, ["A"]));
    await tap("Take photo");

    await tap("Save and next");

    await waitFor(() => expect(camera.kept.size).toBe(0));
  });

  test("a deleted exam is not scanned from its saved list", async () => {
    const { manager, teacher, session, hrefOf } = await satExam();
    await openAs(teacher, hrefOf("results"));
    await expectShown("Ada Kaya");
    await manager.delete(`/exams/${session.examId}`).expect(204);

    await goTo(hrefOf("scan"));

    await expectShown(/^Not found/);
    expect(screen.queryByLabelText("Take photo")).toBeNull();
  });

  test("another exam's sheet among picked photos is refused and does not stop the rest", async () => {
    const { teacher, ada, hrefOf, photoOf, expectSaved } = await satExam();
    const other = await satExam();
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.library.push(await other.photoOf(other.ada, []), await photoOf(ada, ["A"]));

    await tap("Pick photos");
    await tap("Save and next");

    await expectSaved(ada, { score: 10 });
    await expectShown("Sheet belongs to another exam");
  });

  test("a rescan that replaces a result keeps its written marks", async () => {
    const { teacher, ada, hrefOf, photoOf, mark, expectSaved } = await satExam({ correct: "AWW" });
    await mark(ada, { answers: ["B", "7.5", ""] });
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.inView.push(await photoOf(ada, ["A"]));
    await tap("Take photo");

    await fill("Question 3", "4");
    await tap("Save and next");
    await tap("Replace");

    await expectSaved(ada, { answers: ["A", "7.5", "4"], score: 21.5 });
  });

  test("a photo taken offline outlives a restart, is read on return and awaits a check", async () => {
    const { teacher, ada, hrefOf, photoOf, store } = await satExam();
    const phone = await openAs(teacher, hrefOf("scan"));
    phone.camera.inView.push(await photoOf(ada, ["A"]));
    await expectShown("Take photo");
    server.setFault({ offline: true });
    await tap("Take photo");
    await expectShown("Waiting to be read");

    screen.unmount();
    await launch(phone);
    await goTo(hrefOf("results"));
    server.setFault();

    await tap("1 sheet to check");
    await expectShown("10 / 50");
    expect(await store.results.count()).toBe(0);
  });

  test("a denied camera leads to manual entry", async () => {
    const { teacher, ada, hrefOf, expectSaved } = await satExam();
    const { camera } = await openAs(teacher, hrefOf("scan"));
    camera.isDenied = true;

    await tap("Take photo");

    await expectShown("Chalkbell may not use the camera");
    await tap("Question 1, A");
    await tap("Save and next");
    await expectSaved(ada, { score: 10, source: "manual" });
  });
});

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

  test("a result entered offline shows as waiting, and is sent on return", async () => {
    const { teacher, berk, hrefOf, expectSaved } = await satExam();
    await openAs(teacher, hrefOf("results"));
    await expectShown("Berk Tan");
    server.setFault({ offline: true });

    await tap("Berk Tan");
    await tap("Question 2, B");
    await tap("Save and next");
    await expectShown("Saved: Berk Tan");
    await tap("Back");
    await expectShown("Waiting");
    server.setFault();

    await expectSaved(berk, { score: 10 });
    await expectGone("Waiting");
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
