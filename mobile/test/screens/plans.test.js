import { waitFor } from "@testing-library/react-native";
import {
  choose,
  expectGone,
  expectShown,
  fill,
  goTo,
  launch,
  openAs,
  pickMoment,
  screen,
  tap,
} from "../support/app.js";
import { schoolForPlans, writePlan } from "../support/plans.js";
import { server } from "../support/server.js";

async function inEditorOfSets() {
  const school = await schoolForPlans();
  const plan = await school.addPlan({ title: "Sets" });
  const phone = await openAs(school.teacher, "/plans");
  await tap("Sets");
  return { ...school, plan, phone };
}

describe("lesson plans", () => {
  async function at9BNextWeek() {
    const { teacher, addPlan, classB, dateAhead } = await schoolForPlans();
    await addPlan({ title: "For 9A", date: dateAhead(7) });
    await addPlan({ title: "For 9B", date: dateAhead(7), classId: classB.id });
    const phone = await openAs(teacher, "/plans");
    await tap("Next week");
    await choose("Class", "9B");
    return phone;
  }

  test("the list shows the chosen class in the chosen week", async () => {
    await at9BNextWeek();

    expect(await screen.findByText(/For 9/)).toHaveTextContent("For 9B");
  });

  test("the week's PDF holds only what the list shows", async () => {
    const { sharePdf } = (await at9BNextWeek()).documents;

    await tap("Share the week as a PDF");

    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    expect(sharePdf.mock.calls[0][0].html.match(/For 9\w/g)).toEqual(["For 9B"]);
  });

  test("a manager reads a teacher's plan and cannot change it", async () => {
    const { manager, teacher, addPlan } = await schoolForPlans();
    await addPlan({ title: "Sets", objectives: "Draws a Venn diagram" });
    await openAs(manager, "/plans");

    await choose("Teacher", teacher.displayName);
    await tap("Sets");

    await expectShown("Draws a Venn diagram");
    expect(screen.queryByText("Save")).toBeNull();
  });

  test("a plan for a gap opens with its outcome chosen and marked", async () => {
    const { markingBuilders, questionsFrom } = await importInNode(
      "@chalkbell/dev/support/marking-builders.js",
    );
    const { classA, subject, ...school } = await schoolForPlans();
    const { addKey, addResult } = markingBuilders(school);
    const { id: outcomeId } = await school.addOutcome({ subjectId: subject.id, code: "M.9.1" });
    const { id: examId } = await school.addExam({
      classIds: [classA.id],
      subjectIds: [subject.id],
    });
    await addKey({ examId, questions: questionsFrom("ABCDE", { outcomeId }) });
    await addResult({ examId, studentId: classA.studentIds[0], marked: "AB---" });
    await openAs(
      school.teacher,
      `/plan/new?classId=${classA.id}&subjectId=${subject.id}&outcomeId=${outcomeId}`,
    );

    await tap("Outcomes: M.9.1");

    await expectShown("Gap · 40%");
  });

  test("a plan is copied to each chosen class, on that class's date", async () => {
    const { classA, classB, dateAhead, expectOnServer } = await inEditorOfSets();

    await tap("Copy to other classes or dates");
    await choose("Classes", ["9B", "9A"]);
    await pickMoment("Date for 9B", dateAhead(2));
    await tap("Copy");

    await expectOnServer([
      { title: "Sets", classId: classA.id, date: dateAhead(0) },
      { title: "Sets", classId: classB.id, date: dateAhead(2) },
      { title: "Sets", classId: classA.id, date: dateAhead(7) },
    ]);
  });

  test("a plan is deleted after a question", async () => {
    const { expectOnServer } = await inEditorOfSets();

    await tap("Remove");
    await tap("Delete");

    await expectShown("No plans for this week");
    await expectOnServer([]);
  });

  test("half-typed text survives the app being killed", async () => {
    const { phone, expectOnServer } = await inEditorOfSets();
    await fill("Objectives", "Draws a Ve");
    screen.unmount();
    await launch(phone);
    await goTo("/plans");

    await tap("Not saved yet. Carry on writing.");
    await tap("Save");

    await expectOnServer([{ title: "Sets", objectives: "Draws a Ve" }]);
    await expectGone("Not saved yet. Carry on writing.");
  });

  test("text that the user discards is not offered again", async () => {
    await inEditorOfSets();
    await fill("Objectives", "Draws a Ve");

    await tap("Back");
    await tap("Discard");

    await expectShown("9A · Mathematics");
    expect(screen.queryByText("Not saved yet. Carry on writing.")).toBeNull();
  });

  test("a sent plan stays in its list although the list cannot be fetched again", async () => {
    const { teacher, expectOnServer } = await schoolForPlans();
    await openAs(teacher, "/plans");
    await expectShown("No plans for this week");
    server.setFault({ status: 500, method: "GET", path: "/api/plans" });

    await writePlan("Sets");

    await expectOnServer([{ title: "Sets" }]);
    await expectGone("Waiting");
    await expectShown("Sets");
  });
});

describe("a plan that another phone changes during an edit", () => {
  async function atConflict() {
    const school = await inEditorOfSets();
    await fill("Objectives", "My aim");
    await school.teacher.put(`/plans/${school.plan.id}`, {
      ...school.plan,
      objectives: "Their aim",
    });
    await tap("Save");
    await tap("1 change needs your attention");
    await expectShown("My aim");
    await expectShown("Their aim");
    return school;
  }

  test.each([
    ["My aim", ["Keep mine"]],
    ["Their aim", ["Keep the server's", "Discard"]],
  ])("ends as %s after %p", async (objectives, buttons) => {
    const { expectOnServer } = await atConflict();

    for (const button of buttons) await tap(button);

    await expectShown("Everything has been sent");
    await expectOnServer([{ objectives }]);
  });

  test("can be merged by hand in the editor", async () => {
    const { expectOnServer } = await atConflict();

    await tap("Edit");
    await fill("Objectives", "Both aims");
    await tap("Save");

    await expectOnServer([{ objectives: "Both aims" }]);
  });
});
