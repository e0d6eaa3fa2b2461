import { waitFor } from "@testing-library/react-native";
import { expectShown, fill, goTo, launch, openAs, screen, tap } from "../support/app.js";
import { satExam } from "../support/sat-exam.js";
import { server } from "../support/server.js";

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

test("a sheet that is left unchecked is counted on other screens, as no failure", async () => {
  const { teacher, ada, hrefOf, photoOf } = await satExam();
  const { camera } = await openAs(teacher, hrefOf("scan"));
  camera.inView.push(await photoOf(ada, ["A"]));
  await tap("Take photo");
  await expectShown("Check answers");

  await tap("Back");

  await expectShown("1 sheet to check");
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

describe("another exam's sheet", () => {
  async function lyingFirstInLibrary() {
    const exam = await satExam();
    const other = await satExam();
    const { camera } = await openAs(exam.teacher, exam.hrefOf("scan"));
    camera.library.push(await other.photoOf(other.ada, []));
    return { ...exam, camera };
  }

  test("is refused", async () => {
    await lyingFirstInLibrary();

    await tap("Pick photos");

    await expectShown("Sheet belongs to another exam");
  });

  test("does not stop the photos picked with it", async () => {
    const { camera, ada, photoOf, expectSaved } = await lyingFirstInLibrary();
    camera.library.push(await photoOf(ada, ["A"]));

    await tap("Pick photos");
    await tap("Save and next");

    await expectSaved(ada, { score: 10 });
  });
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

test("a sheet can still be saved after a late warning has replaced its question", async () => {
  const { teacher, ada, hrefOf, photoOf, mark, expectSaved } = await satExam();
  await mark(ada, { score: 30 });
  const { camera } = await openAs(teacher, hrefOf("scan"));
  const { keep } = camera;
  let failToOpen;
  camera.keep = (shot, id) =>
    shot === "damaged" ? new Promise((_resolve, reject) => (failToOpen = reject)) : keep(shot, id);
  camera.library.push(await photoOf(ada, ["A"]), "damaged");
  await tap("Pick photos");
  await tap("Save and next");
  await expectShown("Replace");

  failToOpen();
  await tap("OK");

  await tap("Save and next");
  await tap("Replace");
  await expectSaved(ada, { score: 10 });
});

describe("a photo taken offline", () => {
  async function waitingToBeRead() {
    const exam = await satExam();
    const phone = await openAs(exam.teacher, exam.hrefOf("scan"));
    phone.camera.inView.push(await exam.photoOf(exam.ada, ["A"]));
    await expectShown("Take photo");
    server.setFault({ offline: true });
    await tap("Take photo");
    await expectShown("Waiting to be read");
    return { ...exam, phone };
  }

  test("outlives a restart", async () => {
    const { phone, hrefOf } = await waitingToBeRead();
    screen.unmount();

    await launch(phone);
    await goTo(hrefOf("results"));
    server.setFault();

    await expectShown("1 sheet to check");
    await tap("Photos on this phone");
    await expectShown("10 / 50");
  });

  test("is not saved before the teacher has checked it", async () => {
    const { store } = await waitingToBeRead();

    server.setFault();

    await expectShown("10 / 50");
    expect(await store.results.count()).toBe(0);
  });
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
