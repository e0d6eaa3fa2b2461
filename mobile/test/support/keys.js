import { expectShown, fill, tap } from "./app.js";
import { newSchool } from "./server.js";

/** 9A and 10A sit an exam that the teacher supervises. With `correct`, it has that key, at 10 points each. */
export async function examForKeys({ correct, inDays = 1, students = 2 } = {}) {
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

export async function paste(text) {
  await tap("Type or paste answers");
  await fill("Answers", text);
  await tap("Fill in");
}

export async function saveKey() {
  await tap("Save");
  await expectShown("Answer key saved");
}
