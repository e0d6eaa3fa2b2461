import { waitFor } from "@testing-library/react-native";
import { choose, fill, tap } from "./app.js";
import { newSchool } from "./server.js";

/** A school whose teacher has 9A and 9B, with Mathematics. */
export async function schoolForPlans() {
  const { dateIn } = await importInNode("@chalkbell/shared/time.js");
  const school = await newSchool();
  const { teacher, addClass, store } = school;
  const classA = await addClass({ name: "9A", teacherIds: [teacher.id], students: 1 });
  const classB = await addClass({ name: "9B", teacherIds: [teacher.id] });
  const subject = await school.addSubject({ name: "Mathematics" });

  const dateAhead = (inDays) => dateIn(school.at("12:00", { inDays }), school.institution.timeZone);
  const usual = { classId: classA.id, subjectId: subject.id, date: dateAhead(0) };
  const addPlan = async (fields) => (await teacher.post("/plans", { ...usual, ...fields })).body;
  const expectOnServer = (plans) =>
    waitFor(async () => expect(await store.plans.all({})).toMatchObject(plans));

  return { ...school, classA, classB, subject, dateAhead, addPlan, expectOnServer };
}

export async function writePlan(title) {
  await tap("New plan");
  await fill("Title", title);
  await choose("Class", "9A");
  await choose("Subject", "Mathematics");
  await tap("Save");
}
