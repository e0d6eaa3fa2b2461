import { expectGone, expectShown, openAs, screen, tap } from "../support/app.js";
import { satExam } from "../support/sat-exam.js";

test("the opening screen counts the sheets that a supervisor has left", async () => {
  const { teacher, ada, mark } = await satExam();
  await mark(ada, { score: 30 });

  await openAs(teacher);

  await expectShown("2 sheets to mark");
});

test("a marker who did not supervise is told too", async () => {
  const { teacher, manager, session } = await satExam({ supervisorIds: [] });
  await manager.put(`/sessions/${session.id}`, { ...session, markerIds: [teacher.id] }).expect(200);

  await openAs(teacher);

  await expectShown("3 sheets to mark");
});

test("the first sheet is photographed in two taps", async () => {
  const { teacher, ada, photoOf } = await satExam();
  const { camera } = await openAs(teacher);
  camera.inView.push(await photoOf(ada, ["A"]));

  await tap("3 sheets to mark");
  await tap("Take photo");

  await expectShown("Ada Kaya");
});

test("the card goes when the last sheet is marked", async () => {
  const { teacher, ada, berk, mark, photoOf, store } = await satExam();
  await Promise.all([ada, berk].map((student) => mark(student, { score: 30 })));
  const { camera } = await openAs(teacher);
  camera.inView.push(await photoOf(await store.students.findFirst({ fullName: "Can Öz" }), ["A"]));
  await tap("1 sheet to mark");
  await tap("Take photo");

  await tap(/^Save/);
  await screen.findByText("Take photo");
  await tap("Back");

  await expectShown("Month");
  await expectGone(/to mark$/);
});
