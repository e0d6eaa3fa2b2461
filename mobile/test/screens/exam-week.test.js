import { waitFor } from "@testing-library/react-native";
import { choose, expectShown, openAs, pickMoment, tap } from "../support/app.js";
import { newSchool, server } from "../support/server.js";

/** The review screen, for two exams of one class in one room. */
async function proposedWeek({ students = 4 } = {}) {
  const school = await newSchool();
  const { id } = await school.addClass({ students });
  await school.addRoom({ name: "A101", rows: 2, cols: 2 });
  for (const title of ["Physics", "History"]) await school.addExam({ title, classIds: [id] });
  await openAs(school.manager);

  await tap("Plan an exam week");
  await choose("Exams", ["Physics", "History"]);
  await choose("Rooms", ["A101"]);
  await choose("Supervisors", [school.teacher.displayName]);
  await tap("Propose a timetable");
  await expectShown("Proposed week");
  return school;
}

async function saveWeek({ store }) {
  await tap("Save and seat 2 exams");
  await expectShown("Plan an exam week");
  return store.sessions.all();
}

test("a proposed week is saved with its seating done", async () => {
  const sessions = await saveWeek(await proposedWeek());

  expect(sessions.map((session) => session.seatingStatus)).toEqual(["ready", "ready"]);
});

test("a week whose reply was lost is found saved at the next try", async () => {
  const school = await proposedWeek();
  server.setFault({ loseReplies: true, path: "/api/exam-weeks", times: 1 });
  await tap("Save and seat 2 exams");
  await expectShown(/^Cannot reach server/);

  expect(await saveWeek(school)).toHaveLength(2);
});

test("an exam that does not fit is named", async () => {
  await proposedWeek({ students: 5 });

  await expectShown("Physics does not fit");
});

test("a manager moves one exam before saving", async () => {
  const school = await proposedWeek();
  await tap("Physics");
  await pickMoment("Date", "2031-03-12");
  await pickMoment("Start", "10:00");

  await tap("Move the exam");
  await expectShown("Wednesday 12 March");

  expect((await saveWeek(school)).at(-1)).toMatchObject({
    examTitle: "Physics",
    start: "2031-03-12T07:00:00.000Z",
  });
});

test("a manager swaps a supervisor before saving", async () => {
  const school = await proposedWeek();
  await tap("Physics");

  await choose("Supervisor", school.admin.displayName);
  await tap("Close");

  expect(await saveWeek(school)).toContainEqual(
    expect.objectContaining({ examTitle: "Physics", supervisorIds: [school.admin.id] }),
  );
});

test("the duty roster is shared as a PDF", async () => {
  const { teacher, addSession } = await newSchool();
  await addSession({ supervisorIds: [teacher.id] });
  const { documents } = await openAs(teacher);

  await tap("Timetable and duties");
  await tap("Duty roster");

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  expect(documents.sharePdf.mock.calls[0][0].html).toContain(teacher.displayName);
});
